import type { ScheduleItem } from '@tickover/contracts/schedule';
import type { Vehicle } from '@tickover/contracts/vehicles';

export type SchedulePreset = Pick<ScheduleItem, 'task' | 'intervalMonths' | 'intervalMiles'>;

const COMMON_PRESETS: SchedulePreset[] = [
  { task: 'service', intervalMonths: 12, intervalMiles: 12_000 },
  { task: 'brakeFluid', intervalMonths: 24, intervalMiles: null },
];

const ENGINE_PRESETS: SchedulePreset[] = [{ task: 'timingBelt', intervalMonths: 60, intervalMiles: 60_000 }];

/** Typical intervals, which the owner confirms or changes in the form. */
export function listPresets(vehicle: Vehicle): SchedulePreset[] {
  return vehicle.fuelType === 'electric' ? COMMON_PRESETS : [...COMMON_PRESETS, ...ENGINE_PRESETS];
}
