/** `Ford Fiesta`, or the make alone when the register holds no model. */
export function getVehicleName(vehicle: { make: string; model: string }): string {
  return `${vehicle.make} ${vehicle.model}`.trim();
}

/** `Fiesta`, or the make when the register holds no model. */
export function getShortVehicleName(vehicle: { make: string; model: string }): string {
  return vehicle.model || vehicle.make;
}
