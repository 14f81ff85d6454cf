import {
  addDaysToDate,
  countDaysBetween,
  formatDate,
  formatMiles,
  type IsoDate,
} from '@tickover/contracts/common';
import type { ReminderKind } from '@tickover/contracts/reminders';
import { SCHEDULE_TASK_LABELS, type ServiceDeadline } from '@tickover/contracts/schedule';
import { formatRegistration, getEarliestMotDate, getVehicleName } from '@tickover/contracts/vehicles';

import type { EmailContent } from '../../rendering/renderEmail';
import type { VehicleRow } from '../vehicles/tables';
import { OVERDUE_LEAD_DAYS, type ReminderRow } from './tables';

const MOT_ACTION = { label: 'Getting an MOT on GOV.UK', url: 'https://www.gov.uk/getting-an-mot' };
const TAX_ACTION = { label: 'Tax your car on GOV.UK', url: 'https://www.gov.uk/vehicle-tax' };
const DIRECT_DEBIT_ADVICE = 'If you pay by Direct Debit it renews by itself, so don’t pay twice.';

const listFormat = new Intl.ListFormat('en-GB');

/** What a reminder says, apart from the vehicle's name. */
export interface ReminderWording {
  headline: string;
  summary: string;
  advice: string;
  action?: EmailContent['action'];
}

interface WordingInput {
  dueDate: IsoDate;
  deliveryDate: IsoDate;
  isOverdueNotice: boolean;
  serviceDeadlines: ServiceDeadline[];
}

/** The past tense is for a delivery that was delayed beyond the due date. */
function describeDueDate({ dueDate, deliveryDate }: WordingInput): string {
  const remainingDays = countDaysBetween(deliveryDate, dueDate);
  if (remainingDays < 0) return `was due on ${formatDate(dueDate)}`;
  if (remainingDays === 0) return 'due today';
  if (remainingDays === 1) return 'due tomorrow';
  return `due in ${remainingDays} days`;
}

function getMotWording(input: WordingInput): ReminderWording {
  if (input.isOverdueNotice) {
    return {
      headline: 'MOT overdue',
      summary: `The MOT was due on ${formatDate(input.dueDate)}, and no new pass is recorded.`,
      advice: 'Unless the car is exempt, drive it only to a booked test or repair.',
      action: MOT_ACTION,
    };
  }

  const earliestTestDate = getEarliestMotDate(input.dueDate);
  return {
    headline: `MOT ${describeDueDate(input)}`,
    summary: `The MOT due date is ${formatDate(input.dueDate)}.`,
    advice:
      input.deliveryDate < earliestTestDate
        ? `Book a test for ${formatDate(earliestTestDate)} or later to keep the same renewal date.`
        : 'Book a test now if you haven’t already.',
    action: MOT_ACTION,
  };
}

function getTaxWording(input: WordingInput): ReminderWording {
  const dueDate = formatDate(input.dueDate);
  const lastCoveredDate = formatDate(addDaysToDate(input.dueDate, -1));
  return {
    headline: input.isOverdueNotice ? 'Tax overdue' : `Tax ${describeDueDate(input)}`,
    summary: input.isOverdueNotice
      ? `The tax was due on ${dueDate}, and no renewal is recorded.`
      : `The tax due date is ${dueDate}, so the last day covered is ${lastCoveredDate}.`,
    advice: DIRECT_DEBIT_ADVICE,
    action: TAX_ACTION,
  };
}

function getInsuranceWording(input: WordingInput): ReminderWording {
  if (input.isOverdueNotice) {
    return {
      headline: 'Insurance renewed?',
      summary: `The insurance was due for renewal on ${formatDate(input.dueDate)}.`,
      advice: 'If you’ve renewed, open the car in Tickover and move the date on a year with one tap.',
    };
  }
  return {
    headline: `Insurance ${describeDueDate(input)}`,
    summary: `The insurance renewal date is ${formatDate(input.dueDate)}.`,
    advice: 'Compare quotes, and check whether your policy renews automatically.',
  };
}

/** `Service and brake fluid` */
function describeTasks(deadlines: ServiceDeadline[]): string {
  const [firstLabel = SCHEDULE_TASK_LABELS.service, ...otherLabels] = deadlines.map(
    ({ task }) => SCHEDULE_TASK_LABELS[task],
  );
  return listFormat.format([firstLabel, ...otherLabels.map((label) => label.toLowerCase())]);
}

function getServiceWording(input: WordingInput): ReminderWording {
  const deadlines = input.serviceDeadlines.filter(({ dueDate }) => dueDate === input.dueDate);
  const dueMileage = deadlines.find((deadline) => deadline.isDueByMileage)?.dueMileage;
  const dueDate = formatDate(input.dueDate);
  const duePoint = dueMileage ? `at ${formatMiles(dueMileage)}, around ${dueDate}` : `on ${dueDate}`;

  if (input.isOverdueNotice) {
    return {
      headline: `${describeTasks(deadlines)} overdue`,
      summary: `The work was due ${duePoint}.`,
      advice: 'If it’s been done, add it to the car’s records in Tickover to set the next date.',
    };
  }
  return {
    headline: `${describeTasks(deadlines)} ${describeDueDate(input)}`,
    summary: `The work is due ${duePoint}.`,
    advice: 'Book a garage in Tickover, and add a record once it’s done.',
  };
}

const WORDING_BY_KIND: Record<ReminderKind, (input: WordingInput) => ReminderWording> = {
  mot: getMotWording,
  tax: getTaxWording,
  insurance: getInsuranceWording,
  service: getServiceWording,
};

/** `deliveryDate` is the UK date on which the owner receives the reminder. */
export function getReminderWording(
  { kind, dueDate, leadDays }: Pick<ReminderRow, 'kind' | 'dueDate' | 'leadDays'>,
  deliveryDate: IsoDate,
  serviceDeadlines: ServiceDeadline[] = [],
): ReminderWording {
  const isOverdueNotice = leadDays === OVERDUE_LEAD_DAYS;
  return WORDING_BY_KIND[kind]({ dueDate, deliveryDate, isOverdueNotice, serviceDeadlines });
}

/** `Ford Fiesta (AB12 CDE)` */
export function describeVehicle(vehicle: Pick<VehicleRow, 'registration' | 'make' | 'model'>): string {
  return `${getVehicleName(vehicle)} (${formatRegistration(vehicle.registration)})`;
}
