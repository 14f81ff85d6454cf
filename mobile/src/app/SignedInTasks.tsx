import { usePurchaseRecovery } from '../modules/billing/hooks/usePurchaseRecovery';
import { useCheckpointRecovery } from '../modules/diagnostics/hooks/useCheckpointRecovery';
import { useHelpNowPrefetch } from '../modules/helpNow/hooks/useHelpNowPrefetch';
import { useIncidentDraftUploads } from '../modules/helpNow/hooks/useIncidentDraftUploads';
import { useResumeIncidentFlow } from '../modules/helpNow/hooks/useIncidentFlow';
import { useNotificationPrompt } from '../modules/reminders/hooks/useNotificationPrompt';
import { useNotificationTaps } from '../modules/reminders/hooks/useNotificationTaps';
import { useReminderNotifications } from '../modules/reminders/hooks/useReminderNotifications';
import { useUploadRunner } from '../modules/uploads/hooks/useUploadRunner';

/** Runs the work that belongs to no screen, for as long as an account is signed in. */
export function SignedInTasks() {
  useReminderNotifications();
  useNotificationPrompt();
  useNotificationTaps();
  usePurchaseRecovery();
  useHelpNowPrefetch();
  useIncidentDraftUploads();
  useResumeIncidentFlow();
  useUploadRunner();
  useCheckpointRecovery();
  return null;
}
