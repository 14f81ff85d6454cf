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

/** Returns the distinct tests newest first, with a pass before a fail that has the same timestamp. */
export function normalizeMotTests(registerTests: RegisterMotTest[]): MotTestValues[] {
  const tests = registerTests.map(normalizeMotTest);
  const testByKey = new Map(tests.map((test) => [`${test.completedAt.getTime()}:${test.result}`, test]));
  return [...testByKey.values()].sort(
    (first, second) =>
      second.completedAt.getTime() - first.completedAt.getTime() || second.result.localeCompare(first.result),
  );
}
