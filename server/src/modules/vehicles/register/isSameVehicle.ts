import type { VehicleLookup } from '@tickover/contracts/vehicles';

import type { VehicleRow } from '../tables';

/** Registers add and drop trim levels (`Fiesta`, `Fiesta Zetec`), and may hold no model at all. */
function isSameModel(firstModel: string, secondModel: string): boolean {
  if (firstModel === '' || secondModel === '') return true;
  return `${firstModel} `.startsWith(`${secondModel} `) || secondModel.startsWith(`${firstModel} `);
}

function isSameMonth(firstDate: string | null, secondDate: string | null): boolean {
  return firstDate === null || secondDate === null || firstDate.slice(0, 7) === secondDate.slice(0, 7);
}

/** Detects a plate transfer from the register's own values. Colour is ignored: a respray changes it. */
export function isSameVehicle(stored: VehicleRow, current: VehicleLookup): boolean {
  return (
    stored.registerMake === current.make &&
    stored.year === current.year &&
    isSameModel(stored.registerModel, current.model) &&
    isSameMonth(stored.firstRegistered, current.firstRegistered)
  );
}
