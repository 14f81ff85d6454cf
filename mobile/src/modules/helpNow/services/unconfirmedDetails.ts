import type { Incident } from '@tickover/contracts/helpNow';

// An accident can be recorded later and elsewhere, so the phone's time and position may not be the accident's.

export function isTimeUnconfirmed({ kind, isTimeConfirmed }: Incident): boolean {
  return kind === 'accident' && !isTimeConfirmed;
}

export function isLocationUnconfirmed({ kind, lat, postcode, isLocationConfirmed }: Incident): boolean {
  const hasLocation = lat !== null || postcode !== null;
  return kind === 'accident' && hasLocation && !isLocationConfirmed;
}

export function getUnconfirmedDetails(incident: Incident): 'time' | 'location' | 'timeAndLocation' | null {
  if (isLocationUnconfirmed(incident)) return isTimeUnconfirmed(incident) ? 'timeAndLocation' : 'location';
  return isTimeUnconfirmed(incident) ? 'time' : null;
}
