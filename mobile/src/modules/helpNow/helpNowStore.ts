import { createPersistedStore } from '../../store/createPersistedStore';

export const useHelpNowStore = createPersistedStore({ name: 'helpNow', version: 1, initialState: {} });
