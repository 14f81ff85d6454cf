import { findOwnedCheck, listServicesNewestFirst, NOT_RECORDED } from '@tickover/contracts/checks';
import { formatDate, formatMiles, type IsoDate } from '@tickover/contracts/common';
import { buildVehicleSvg } from '@tickover/contracts/drawing';
import {
  formatRegistration,
  getMotReadings,
  getUlezStatus,
  getVehicleName,
  type FuelType,
  type UlezStatus,
} from '@tickover/contracts/vehicles';

import { formatUkDate } from '../../../utils/ukTime';
import type { PassportSource } from '../loadSource';
import { buildCheckSection } from './checkSection';
import type { Figure, Report, Section } from './model';
import { buildMileageSection, buildMotSection } from './motSections';
import { buildRecordsSection } from './recordsSection';
import { buildSummary } from './summary';

const FUEL_LABELS: Record<FuelType, string> = {
  petrol: 'Petrol',
  diesel: 'Diesel',
  electric: 'Electric',
  hybrid: 'Hybrid',
  other: 'Other',
};

const ULEZ_LABELS: Record<UlezStatus, string> = {
  compliant: 'Compliant',
  likelyCompliant: 'Likely compliant',
  likelyNotCompliant: 'Likely charged',
  notCompliant: 'Charged',
  unknown: NOT_RECORDED,
};

function listKeyFigures({ vehicle, checks, motTests }: PassportSource): Figure[] {
  const lastReading = getMotReadings(motTests).at(-1);
  const serviceCheck = findOwnedCheck(checks, 'service');
  const lastService = serviceCheck && listServicesNewestFirst(serviceCheck.result)[0];
  const fuel = FUEL_LABELS[vehicle.fuelType];
  return [
    { label: 'Last MOT reading', value: lastReading ? formatMiles(lastReading.mileage) : NOT_RECORDED },
    { label: 'Last recorded service', value: lastService ? formatDate(lastService.date) : NOT_RECORDED },
    {
      label: 'Fuel',
      value: vehicle.engineCapacityCc ? `${fuel}, ${(vehicle.engineCapacityCc / 1_000).toFixed(1)}L` : fuel,
    },
    { label: 'London ULEZ', value: ULEZ_LABELS[getUlezStatus(vehicle)] },
  ];
}

function listSections(passportSource: PassportSource): Section[] {
  const { vehicle, motTests, records, hasOlderRecords } = passportSource;
  const source = `Checked ${formatUkDate(vehicle.lastSyncedAt)}`;
  return [
    buildCheckSection(passportSource, 'history'),
    buildCheckSection(passportSource, 'recall'),
    { id: 'mileage', title: 'Mileage', source, ...buildMileageSection(vehicle, motTests) },
    { id: 'mot', title: 'MOT history', source, ...buildMotSection(motTests) },
    buildCheckSection(passportSource, 'service'),
    {
      id: 'records',
      title: 'Owner’s records',
      source: 'Supplied by the owner',
      ...buildRecordsSection(records, hasOlderRecords),
    },
    buildCheckSection(passportSource, 'valuation'),
    buildCheckSection(passportSource, 'runningCost'),
    ...(vehicle.isPlugIn ? [buildCheckSection(passportSource, 'evRange')] : []),
    buildCheckSection(passportSource, 'spec'),
  ];
}

export function buildReport(source: PassportSource, today: IsoDate): Report {
  const { registration, registerMake, registerModel, registerColour, bodyStyle, year } = source.vehicle;
  const trim = findOwnedCheck(source.checks, 'spec')?.result.trim;
  return {
    name: getVehicleName({ make: registerMake, model: registerModel }),
    description: [year, registerColour, trim].filter(Boolean).join(' · '),
    plate: formatRegistration(registration),
    drawingSvg: buildVehicleSvg({ bodyStyle, colour: registerColour }),
    figures: listKeyFigures(source),
    summary: buildSummary(source),
    sections: listSections(source),
    compiledOn: formatDate(today),
  };
}
