import { NOT_RECORDED } from '@tickover/contracts/checks';
import { formatDate, type IsoDate } from '@tickover/contracts/common';
import type { Finding } from '@tickover/contracts/passports';
import { getTaxDueStatus, isPossiblyMotExempt } from '@tickover/contracts/vehicles';

import type { PassportVehicle } from '../queries';

type Status = Omit<Finding, 'label'>;

/** `syncDate` is when the register was last read: a later date could report a renewed MOT as expired. */
export function describeMotStatus(vehicle: PassportVehicle, syncDate: IsoDate): Status {
  const { motDue, motDueSource, lastMotResult } = vehicle;
  const isCurrent = motDue !== null && motDue >= syncDate;

  if (lastMotResult === 'fail') return { tone: 'error', value: 'Failed last test' };
  if (!isCurrent && isPossiblyMotExempt(vehicle, syncDate)) {
    return { tone: 'neutral', value: 'May be exempt' };
  }
  if (motDue === null) return { tone: 'neutral', value: NOT_RECORDED };
  if (motDueSource !== 'certificate') {
    return isCurrent
      ? { tone: 'success', value: 'Not due yet' }
      : { tone: 'warning', value: 'First test due' };
  }
  return isCurrent
    ? { tone: 'success', value: `To ${formatDate(motDue)}` }
    : { tone: 'error', value: 'Expired' };
}

export function describeTaxStatus(vehicle: PassportVehicle, syncDate: IsoDate): Status {
  switch (getTaxDueStatus(vehicle, syncDate)) {
    case 'valid':
    case 'dueSoon':
      return { tone: 'success', value: 'Taxed' };
    case 'overdue':
      return { tone: 'warning', value: 'Not taxed' };
    case 'sorn':
      return { tone: 'warning', value: 'Off road (SORN)' };
    case 'unknown':
      return { tone: 'neutral', value: NOT_RECORDED };
  }
}
