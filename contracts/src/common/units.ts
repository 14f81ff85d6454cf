const KILOMETRES_PER_MILE = 1.609344;

export function convertKilometresToMiles(kilometres: number): number {
  return kilometres / KILOMETRES_PER_MILE;
}
