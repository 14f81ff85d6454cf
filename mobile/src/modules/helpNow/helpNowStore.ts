import type { IncidentKind, IncidentPatch } from '@tickover/contracts/helpNow';

import { createPersistedStore } from '../../store/createPersistedStore';
import type { AccidentStep } from './services/accidentSteps';

interface HelpNowState {
  /** The incident of each kind whose flow the user has not finished. */
  activeIncidentIds: Record<IncidentKind, string | null>;
  /** The step at which the active accident continues. */
  nextAccidentStep: AccidentStep;
  /** Edits that are not in the upload queue yet, keyed by incident ID. */
  drafts: Record<string, { uploadLabel: string; patch: IncidentPatch }>;
}

export const useHelpNowStore = createPersistedStore<HelpNowState>({
  name: 'helpNow',
  version: 1,
  initialState: {
    activeIncidentIds: { breakdown: null, accident: null },
    nextAccidentStep: 'injuries',
    drafts: {},
  },
});

export function setActiveIncident(kind: IncidentKind, incidentId: string | null): void {
  useHelpNowStore.setState(({ activeIncidentIds, nextAccidentStep }) => ({
    activeIncidentIds: { ...activeIncidentIds, [kind]: incidentId },
    nextAccidentStep: kind === 'accident' ? 'injuries' : nextAccidentStep,
  }));
}
