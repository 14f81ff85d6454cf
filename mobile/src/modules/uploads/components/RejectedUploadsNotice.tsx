import { useUnsentUploads } from '../hooks/usePendingChanges';
import { UploadsNotice } from './UploadsNotice';

/** Ignores waiting uploads, whose notice would shift the list below it for a moment after every save. */
export function RejectedUploadsNotice() {
  const hasRejectedUpload = useUnsentUploads().some(({ state }) => state === 'rejected');
  return hasRejectedUpload ? <UploadsNotice /> : null;
}
