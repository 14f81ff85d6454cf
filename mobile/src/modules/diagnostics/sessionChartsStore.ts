import { createPersistedStore } from '../../store/createPersistedStore';
import type { SessionChart } from './services/buildSessionCharts';

/** A session's charts hold at most 360 points, which is about 15 KB of JSON. */
const MAX_STORED_SESSIONS = 20;

interface SessionChartsState {
  /** The most recently saved first. */
  entries: { sessionId: string; charts: SessionChart[] }[];
}

export const useSessionChartsStore = createPersistedStore<SessionChartsState>({
  name: 'sessionCharts',
  version: 1,
  initialState: { entries: [] },
});

function listOtherEntries(sessionId: string) {
  return useSessionChartsStore.getState().entries.filter((entry) => entry.sessionId !== sessionId);
}

export function saveSessionCharts(sessionId: string, charts: SessionChart[]): void {
  const entries = [{ sessionId, charts }, ...listOtherEntries(sessionId)];
  useSessionChartsStore.setState({ entries: entries.slice(0, MAX_STORED_SESSIONS) });
}

export function deleteSessionCharts(sessionId: string): void {
  useSessionChartsStore.setState({ entries: listOtherEntries(sessionId) });
}
