import { UploadsNotice } from '../../uploads/components/UploadsNotice';
import { useUnsentUploads } from '../../uploads/hooks/usePendingChanges';

/** Ignores waiting uploads, whose notice would shift the list below it for a moment after every save. */
export function RejectedUploadsNotice() {
  const hasRejectedUpload = useUnsentUploads().some(({ state }) => state === 'rejected');
  return hasRejectedUpload ? <UploadsNotice /> : null;
}
