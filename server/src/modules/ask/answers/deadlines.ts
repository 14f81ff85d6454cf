import { formatMonth } from '@tickover/contracts/common';
import { getTaxDueStatus, isPossiblyMotExempt, isSyncStale } from '@tickover/contracts/vehicles';

import type { VehicleData } from '../../../services/answerService';
import { formatUkDate } from '../../../utils/ukTime';
import { formatRelativeDate, joinSentences } from './wording';

export function describeMotDeadline({ vehicle, today }: VehicleData): string {
  const { motDue, motDueSource } = vehicle;
  const exemption = isPossiblyMotExempt(vehicle, today) && 'At over 40 years old, it may be exempt.';
  if (motDue === null) return joinSentences('The register holds no MOT date for this car.', exemption);

  const date = formatRelativeDate(motDue, today);
  const verb = motDue < today ? 'was' : 'is';
  if (motDueSource === 'firstTest') return `Its first MOT ${verb} due on ${date}.`;
  if (motDueSource === 'firstTestEstimate') {
    return `Its first MOT ${verb} due around ${formatMonth(motDue)}, going by the month it was registered.`;
  }
  return motDue < today
    ? joinSentences(`The MOT expired on ${date}.`, exemption)
    : `The MOT is due on ${date}.`;
}

export function describeTaxDeadline({ vehicle, today }: VehicleData): string {
  const date = vehicle.taxDue && formatRelativeDate(vehicle.taxDue, today);
  switch (getTaxDueStatus(vehicle, today)) {
    case 'sorn':
      return 'It is declared off the road (SORN), so it must be taxed before it is driven.';
    case 'unknown':
      return 'The register holds no tax details for this car.';
    case 'overdue':
      return joinSentences(
        vehicle.taxStatus === 'untaxed' && 'It is not taxed.',
        date && `The tax was due on ${date}.`,
      );
    case 'dueSoon':
    case 'valid':
      return joinSentences(
        vehicle.taxStatus === 'taxed' && 'It is taxed.',
        date && `The tax is due on ${date}.`,
      );
  }
}

/** Undefined while the register's data is current. */
export function describeStaleRegister({ vehicle, today }: VehicleData): string | undefined {
  if (vehicle.hasRegisterMismatch) {
    return 'The register now lists a different car under this registration, so this may be out of date.';
  }
  if (!isSyncStale(vehicle.lastSyncedAt, new Date(today))) return undefined;
  return `The register was last read on ${formatUkDate(vehicle.lastSyncedAt)}, so this may be out of date.`;
}
