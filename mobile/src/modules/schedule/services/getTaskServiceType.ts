import type { ServiceType } from '@tickover/contracts/providers';
import type { ScheduleTask } from '@tickover/contracts/schedule';

/** Every other task is booked as a repair. */
const SERVICE_TYPE_BY_TASK: Partial<Record<ScheduleTask, ServiceType>> = {
  service: 'service',
  oilAndFilter: 'service',
  airFilter: 'service',
  cabinFilter: 'service',
  fuelFilter: 'service',
  sparkPlugs: 'service',
  airConditioning: 'airConditioning',
  brakeFluid: 'brakes',
  brakePads: 'brakes',
  brakeDiscs: 'brakes',
  frontTyres: 'tyres',
  rearTyres: 'tyres',
  wheelAlignment: 'tyres',
  tyreRotation: 'tyres',
};

export function getTaskServiceType(task: ScheduleTask): ServiceType {
  return SERVICE_TYPE_BY_TASK[task] ?? 'repair';
}
