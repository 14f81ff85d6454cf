import { AccidentCameraScreen } from './AccidentCameraScreen';
import { AccidentChecklistScreen } from './AccidentChecklistScreen';
import { AccidentStepScreen } from './AccidentStepScreen';
import { AmendIncidentScreen } from './AmendIncidentScreen';
import { BreakdownCoverScreen } from './BreakdownCoverScreen';
import { GetSafeScreen } from './GetSafeScreen';
import { HelpNowLockedScreen } from './HelpNowLockedScreen';
import { IncidentReportScreen } from './IncidentReportScreen';
import { IncidentReportsScreen } from './IncidentReportsScreen';
import { NotifyContactsScreen } from './NotifyContactsScreen';
import { RecoveryScreen } from './RecoveryScreen';
import { SafetyAdviceScreen } from './SafetyAdviceScreen';

export const helpNowScreens = {
  SafetyAdvice: SafetyAdviceScreen,
  GetSafe: GetSafeScreen,
  HelpNowLocked: HelpNowLockedScreen,
  Recovery: RecoveryScreen,
  BreakdownCover: BreakdownCoverScreen,
  AccidentChecklist: AccidentChecklistScreen,
  AccidentStep: AccidentStepScreen,
  AccidentCamera: AccidentCameraScreen,
  NotifyContacts: NotifyContactsScreen,
  IncidentReports: IncidentReportsScreen,
  IncidentReport: IncidentReportScreen,
  AmendIncident: AmendIncidentScreen,
};
