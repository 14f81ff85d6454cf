import { addDaysToDate, addMonthsToDate, type IsoDate } from '@tickover/contracts/common';
import type { RegisterMotTest } from '@tickover/server/services/vehicleRegister';

type Defects = NonNullable<RegisterMotTest['defects']>;

export const DEFECTS = {
  wornTyre: { type: 'ADVISORY', text: 'Nearside front tyre worn close to the legal limit (5.2.3 (e))' },
  corrodedBrakePipe: { type: 'ADVISORY', text: 'Rear brake pipe slightly corroded (1.1.11 (c))' },
  wornBrakeDiscs: {
    type: 'ADVISORY',
    text: 'Front brake discs worn, but not seriously weakened (1.1.14 (a) (ii))',
  },
  oilLeak: { type: 'ADVISORY', text: 'Oil leak, but not excessive (8.4.1 (a) (i))' },
  plateLamp: { type: 'MINOR', text: 'One rear registration plate lamp not working (4.7.1 (b) (i))' },
  brokenSpring: { type: 'MAJOR', text: 'Offside front coil spring fractured (5.3.1 (b) (i))' },
  headlampAim: { type: 'MAJOR', text: 'Nearside headlamp aim too high (4.1.2 (a))' },
  exposedCords: { type: 'DANGEROUS', text: 'Offside rear tyre has cords exposed (5.2.3 (d) (ii))' },
  undertray: { type: 'USER ENTERED', text: 'Undertrays fitted, obscuring some components' },
};

interface MotYear {
  odometer: number;
  defects?: Defects;
  /** Adds a failed test with these defects on the morning of the pass. */
  failureDefects?: Defects;
}

/** Builds one pass a year, the newest expiring on `motDue`. `years` is newest first. */
export function buildMotHistory(
  motDue: IsoDate,
  years: MotYear[],
  unit: 'mi' | 'km' = 'mi',
): RegisterMotTest[] {
  return years.flatMap(({ odometer: value, defects = [], failureDefects }, index) => {
    const expiryDate = addMonthsToDate(motDue, -12 * index);
    const testDate = addDaysToDate(addMonthsToDate(expiryDate, -12), -(3 + (index % 3) * 4));
    const odometer = { value, unit };

    const pass: RegisterMotTest = {
      completedAt: `${testDate}T15:20:00Z`,
      result: 'pass',
      expiryDate,
      odometer,
      defects,
    };
    if (!failureDefects) return [pass];
    return [
      pass,
      {
        completedAt: `${testDate}T09:40:00Z`,
        result: 'fail',
        odometer,
        defects: [...failureDefects, ...defects],
      },
    ];
  });
}
