import { createPersistedStore } from '../../store/createPersistedStore';

export const useDiagnosticsStore = createPersistedStore({
  name: 'diagnostics',
  version: 1,
  initialState: {},
});
