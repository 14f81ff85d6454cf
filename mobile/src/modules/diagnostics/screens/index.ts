import { FaultCodeScreen } from './FaultCodeScreen';
import { ObdSessionScreen } from './ObdSessionScreen';
import { ObdSessionsScreen } from './ObdSessionsScreen';

export const diagnosticsScreens = {
  FaultCode: FaultCodeScreen,
  ObdSession: ObdSessionScreen,
  ObdSessions: ObdSessionsScreen,
};
