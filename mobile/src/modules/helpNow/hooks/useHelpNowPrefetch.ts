import { useEmergencyContacts } from '../../emergencyContacts/hooks/useEmergencyContacts';
import { useBreakdownCover } from './useBreakdownCover';
import { useIncidentsQuery } from './useIncidents';

/** Keeps Help Now's data in the persisted cache, so that it is there when the tab is first opened offline. */
export function useHelpNowPrefetch(): void {
  useEmergencyContacts();
  useBreakdownCover();
  useIncidentsQuery();
}
