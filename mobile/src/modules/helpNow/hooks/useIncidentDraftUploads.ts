import { useEffect } from 'react';

import { useHelpNowStore } from '../helpNowStore';
import { queueDrafts } from '../services/incidentUploads';

const DEBOUNCE_DELAY_MS = 1_000;

/** Queues the drafts once they stop changing, so that typing sends one request and not one per character. */
export function useIncidentDraftUploads(): void {
  const drafts = useHelpNowStore((state) => state.drafts);

  useEffect(() => {
    if (Object.keys(drafts).length === 0) return;
    const timer = setTimeout(queueDrafts, DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [drafts]);
}
