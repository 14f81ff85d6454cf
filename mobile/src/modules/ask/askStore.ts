import type { AskRequest } from '@tickover/contracts/ask';

import { createPersistedStore } from '../../store/createPersistedStore';

export type PendingQuestion = Required<AskRequest>;

/** Both are keyed by vehicle ID. */
interface AskState {
  drafts: Partial<Record<string, string>>;
  /** Sent, with no reply received. */
  pendingQuestions: Partial<Record<string, PendingQuestion>>;
}

export const useAskStore = createPersistedStore<AskState>({
  name: 'ask',
  version: 1,
  initialState: { drafts: {}, pendingQuestions: {} },
});

export function setDraft(vehicleId: string, text: string): void {
  useAskStore.setState(({ drafts }) => ({ drafts: { ...drafts, [vehicleId]: text } }));
}

/** Adds `text` after the existing draft, unless the draft already contains it. */
export function appendToDraft(vehicleId: string, text: string): void {
  const draft = useAskStore.getState().drafts[vehicleId] ?? '';
  if (!draft.includes(text)) setDraft(vehicleId, `${draft} ${text}`.trim());
}

export function setPendingQuestion(vehicleId: string, question: PendingQuestion | undefined): void {
  useAskStore.setState(({ pendingQuestions }) => ({
    pendingQuestions: { ...pendingQuestions, [vehicleId]: question },
  }));
}
