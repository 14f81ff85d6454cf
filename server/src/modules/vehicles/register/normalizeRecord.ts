import { addMonthsToDate, type IsoDate } from '@tickover/contracts/common';
import type { FuelType, VehicleLookup } from '@tickover/contracts/vehicles';

import type { RegisterRecord } from '../../../services/vehicleRegister';
import type { MotTestValues } from '../tables';
import { toDisplayCase } from './displayCase';
import { normalizeMotTests } from './normalizeMotTests';

const FIRST_MOT_AGE_MONTHS = 36;
/** This long after a calculated first MOT date, an empty history means "no details held", not "expired". */
const FIRST_MOT_OVERDUE_MONTHS = 12;

const FUEL_TYPE_BY_REGISTER_FUEL = new Map<string, FuelType>([
  ['PETROL', 'petrol'],
  ['DIESEL', 'diesel'],
  ['HEAVY OIL', 'diesel'],
  ['ELECTRIC', 'electric'],
  ['ELECTRICITY', 'electric'],
  ['HYBRID ELECTRIC', 'hybrid'],
  ['HYBRID ELECTRIC (CLEAN)', 'hybrid'],
  ['ELECTRIC DIESEL', 'hybrid'],
]);

/** A register record in the application's own terms. `motTests` is newest first. */
export interface NormalizedRecord {
  vehicle: VehicleLookup;
  motTests: MotTestValues[];
}

function hasOnlyRegistrationMonth(record: RegisterRecord): boolean {
  return record.firstRegistered?.length === 'YYYY-MM'.length;
}

function getFirstRegistered(record: RegisterRecord): IsoDate | null {
  return hasOnlyRegistrationMonth(record) ? `${record.firstRegistered}-01` : (record.firstRegistered ?? null);
}

function getMotDue(
  record: RegisterRecord,
  motTests: MotTestValues[],
  today: IsoDate,
): Pick<VehicleLookup, 'motDue' | 'motDueSource'> {
  const expiryDates = motTests.flatMap((test) => test.expiryDate ?? []);
  const latestExpiryDate = expiryDates.sort().at(-1);
  if (latestExpiryDate) return { motDue: record.motDue ?? latestExpiryDate, motDueSource: 'certificate' };
  if (record.motDue) return { motDue: record.motDue, motDueSource: 'firstTest' };

  const firstRegistered = getFirstRegistered(record);
  const firstMotDue = firstRegistered && addMonthsToDate(firstRegistered, FIRST_MOT_AGE_MONTHS);
  if (!firstMotDue || addMonthsToDate(firstMotDue, FIRST_MOT_OVERDUE_MONTHS) < today) {
    return { motDue: null, motDueSource: null };
  }
  return {
    motDue: firstMotDue,
    motDueSource: hasOnlyRegistrationMonth(record) ? 'firstTestEstimate' : 'firstTest',
  };
}

export function normalizeRecord(
  registration: string,
  record: RegisterRecord,
  today: IsoDate,
): NormalizedRecord {
  const motTests = normalizeMotTests(record.motTests);
  const fuelType = FUEL_TYPE_BY_REGISTER_FUEL.get(record.fuel?.toUpperCase() ?? '') ?? 'other';
  const euroStandardDigit = record.euroStatus?.match(/\d/)?.[0];

  const vehicle: VehicleLookup = {
    registration,
    make: toDisplayCase(record.make),
    model: toDisplayCase(record.model ?? ''),
    colour: toDisplayCase(record.colour ?? ''),
    year: record.year,
    fuelType,
    isPlugIn: fuelType === 'electric' || record.isPlugIn === true,
    bodyStyle: record.bodyStyle ?? null,
    engineCapacityCc: record.engineCapacityCc ?? null,
    euroStandard: euroStandardDigit ? Number(euroStandardDigit) : null,
    firstRegistered: getFirstRegistered(record),
    ...getMotDue(record, motTests, today),
    lastMotResult: motTests[0]?.result ?? null,
    taxStatus: record.taxStatus,
    taxDue: record.taxDue ?? null,
  };
  return { vehicle, motTests };
}
