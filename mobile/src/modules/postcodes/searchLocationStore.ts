import { createPersistedStore } from '../../store/createPersistedStore';

export const useSearchLocationStore = createPersistedStore({
  name: 'searchLocation',
  version: 1,
  initialState: {},
});
