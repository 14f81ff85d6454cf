import { accountStrings } from '../modules/account/strings';
import { authStrings } from '../modules/auth/strings';
import { reminderStrings } from '../modules/reminders/strings';
import { vehicleStrings } from '../modules/vehicles/strings';
import { commonStrings } from './commonStrings';

export const namespaces = {
  common: commonStrings,
  account: accountStrings,
  auth: authStrings,
  reminders: reminderStrings,
  vehicles: vehicleStrings,
};
