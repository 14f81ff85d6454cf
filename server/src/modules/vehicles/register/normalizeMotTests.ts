import { convertKilometresToMiles } from '@tickover/contracts/common';
import { DEFECT_SEVERITIES, type DefectSeverity } from '@tickover/contracts/vehicles';

import type { RegisterMotTest } from '../../../services/vehicleRegister';
import { toUkDate } from '../../../utils/ukTime';
import type { MotTestValues } from '../tables';

function toDefectSeverity(type: string): DefectSeverity {
  return DEFECT_SEVERITIES.find((severity) => severity === type.toLowerCase()) ?? 'other';
}

function getOdometerMiles({ odometer }: RegisterMotTest): number | null {
  if (!odometer) return null;
  return odometer.unit === 'km' ? Math.round(convertKilometresToMiles(odometer.value)) : odometer.value;
}

function normalizeMotTest(test: RegisterMotTest): MotTestValues {
  const completedAt = new Date(test.completedAt);
  return {
    completedAt,
    date: toUkDate(completedAt),
    result: test.result,
    expiryDate: test.result === 'pass' ? (test.expiryDate ?? null) : null,
    odometer: getOdometerMiles(test),
    odometerKilometres: test.odometer?.unit === 'km' ? test.odometer.value : null,
    defects: (test.defects ?? []).map(({ type, text }) => ({ severity: toDefectSeverity(type), text })),
  };
}

/** Returns the tests newest first, with one test per `completedAt`. */
export function normalizeMotTests(registerTests: RegisterMotTest[]): MotTestValues[] {
  const testByTimestamp = new Map(registerTests.map((test) => [Date.parse(test.completedAt), test]));
  return [...testByTimestamp.values()]
    .map(normalizeMotTest)
    .sort((a, b) => b.completedAt.getTime() - a.completedAt.getTime());
}
