import type { Intent } from '../intent';
import { ageIntent } from './age';
import { annualMileageIntent } from './annualMileage';
import { bookingsIntent } from './bookings';
import { colourIntent } from './colour';
import { dangerIntent } from './danger';
import { evRangeCheckIntent } from './evRangeCheck';
import { faultCodesIntent } from './faultCodes';
import { fuelEconomyIntent } from './fuelEconomy';
import { fuelTypeIntent } from './fuelType';
import { historyCheckIntent } from './historyCheck';
import { identityIntent } from './identity';
import { insurancePolicyIntent } from './insurancePolicy';
import { insuranceRenewalIntent } from './insuranceRenewal';
import { lastServiceIntent } from './lastService';
import { legalToDriveIntent } from './legalToDrive';
import { mileageIntent } from './mileage';
import { motIntent } from './mot';
import { motAdvisoriesIntent } from './motAdvisories';
import { motFailuresIntent } from './motFailures';
import { motPreparationIntent } from './motPreparation';
import { nextServiceIntent } from './nextService';
import { partLastChangedIntent } from './partLastChanged';
import { recallCheckIntent } from './recallCheck';
import { remindersIntent } from './reminders';
import { runningCostCheckIntent } from './runningCostCheck';
import { serviceHistoryCheckIntent } from './serviceHistoryCheck';
import { specCheckIntent } from './specCheck';
import { spendingIntent } from './spending';
import { taxIntent } from './tax';
import { ulezIntent } from './ulez';
import { valuationCheckIntent } from './valuationCheck';

export const INTENTS: Intent[] = [
  ageIntent,
  annualMileageIntent,
  bookingsIntent,
  colourIntent,
  dangerIntent,
  evRangeCheckIntent,
  faultCodesIntent,
  fuelEconomyIntent,
  fuelTypeIntent,
  historyCheckIntent,
  identityIntent,
  insurancePolicyIntent,
  insuranceRenewalIntent,
  lastServiceIntent,
  legalToDriveIntent,
  mileageIntent,
  motIntent,
  motAdvisoriesIntent,
  motFailuresIntent,
  motPreparationIntent,
  nextServiceIntent,
  partLastChangedIntent,
  recallCheckIntent,
  remindersIntent,
  runningCostCheckIntent,
  serviceHistoryCheckIntent,
  specCheckIntent,
  spendingIntent,
  taxIntent,
  ulezIntent,
  valuationCheckIntent,
];
