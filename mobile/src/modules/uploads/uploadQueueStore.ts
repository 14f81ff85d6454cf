import { createPersistedStore } from '../../store/createPersistedStore';

export const useUploadQueueStore = createPersistedStore({
  name: 'uploadQueue',
  version: 1,
  initialState: {},
});
