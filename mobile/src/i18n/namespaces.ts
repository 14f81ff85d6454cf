import { accountStrings } from '../modules/account/strings';
import { askStrings } from '../modules/ask/strings';
import { authStrings } from '../modules/auth/strings';
import { billingStrings } from '../modules/billing/strings';
import { bookingStrings } from '../modules/bookings/strings';
import { checkStrings } from '../modules/checks/strings';
import { costStrings } from '../modules/costs/strings';
import { diagnosticsStrings } from '../modules/diagnostics/strings';
import { emergencyContactStrings } from '../modules/emergencyContacts/strings';
import { exportStrings } from '../modules/exports/strings';
import { fileStrings } from '../modules/files/strings';
import { fuelStrings } from '../modules/fuel/strings';
import { helpNowStrings } from '../modules/helpNow/strings';
import { importStrings } from '../modules/imports/strings';
import { marketStrings } from '../modules/market/strings';
import { passportStrings } from '../modules/passports/strings';
import { postcodeStrings } from '../modules/postcodes/strings';
import { providerStrings } from '../modules/providers/strings';
import { recordStrings } from '../modules/records/strings';
import { reminderStrings } from '../modules/reminders/strings';
import { scheduleStrings } from '../modules/schedule/strings';
import { shopStrings } from '../modules/shop/strings';
import { uploadStrings } from '../modules/uploads/strings';
import { vehicleStrings } from '../modules/vehicles/strings';
import { commonStrings } from './commonStrings';

export const namespaces = {
  common: commonStrings,
  account: accountStrings,
  ask: askStrings,
  auth: authStrings,
  billing: billingStrings,
  bookings: bookingStrings,
  checks: checkStrings,
  costs: costStrings,
  diagnostics: diagnosticsStrings,
  emergencyContacts: emergencyContactStrings,
  exports: exportStrings,
  files: fileStrings,
  fuel: fuelStrings,
  helpNow: helpNowStrings,
  imports: importStrings,
  market: marketStrings,
  passports: passportStrings,
  postcodes: postcodeStrings,
  providers: providerStrings,
  records: recordStrings,
  reminders: reminderStrings,
  schedule: scheduleStrings,
  shop: shopStrings,
  uploads: uploadStrings,
  vehicles: vehicleStrings,
};
