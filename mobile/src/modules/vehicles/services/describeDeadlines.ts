import {
  countDaysBetween,
  formatDate,
  formatDayAndMonth,
  getDueStatus,
  type IsoDate,
} from '@tickover/contracts/common';
import {
  getTaxDueStatus,
  isPossiblyMotExempt,
  type Vehicle,
  type VehicleLookup,
} from '@tickover/contracts/vehicles';

import type { IconName } from '../../../components/ui';
import type { Tone } from '../../../constants/theme';
import { i18n } from '../../../i18n/i18n';
import { formatDateInterval } from '../../../utils/formatDuration';

const DAYS_PER_TERM = 365;
/** Keeps the bar visible on the last days of a term. */
const MIN_REMAINING_FRACTION = 0.05;

const t = i18n.getFixedT(null, 'vehicles', 'deadlines');

export interface DeadlineDescription {
  icon: IconName;
  label: string;
  /** `label` where there is less room: "First MOT". */
  shortLabel?: string;
  tone: Tone;
  /** The answer in a word or two: "20 days", "Taxed", "Expired". */
  status: string;
  /** `status` where there is more room: "20 days left". */
  longStatus?: string;
  /** `status` where there is less room: "No date". */
  shortStatus?: string;
  detail?: string;
  /** `detail` where there is more room: "Due 28 Jan 2027". */
  longDetail?: string;
  /** `detail` where there is less room: "Due 1 Aug". */
  shortDetail?: string;
  /** How much of a year's term remains. */
  remainingFraction?: number;
}

function describeUnknownDate() {
  return { tone: 'neutral', status: t('unknown'), shortStatus: t('unknownShort') } as const;
}

function describeCountdown(dueDate: IsoDate, today: IsoDate) {
  const isDueSoon = getDueStatus(dueDate, today) === 'dueSoon';
  const duration = formatDateInterval(today, dueDate);
  return {
    tone: isDueSoon ? 'warning' : 'success',
    status: dueDate === today ? t('today') : duration,
    longStatus: isDueSoon && dueDate !== today ? t('remaining', { duration }) : undefined,
    remainingFraction: Math.max(countDaysBetween(today, dueDate) / DAYS_PER_TERM, MIN_REMAINING_FRACTION),
  } as const;
}

export function describeMot(vehicle: VehicleLookup, today: IsoDate): DeadlineDescription {
  const { motDue, motDueSource } = vehicle;
  const heading = { icon: 'construct-outline', label: t('mot') } as const;
  if (motDue === null) {
    const detail = isPossiblyMotExempt(vehicle, today) ? t('possiblyExempt') : undefined;
    return { ...heading, ...describeUnknownDate(), detail };
  }

  const date = formatDate(motDue);
  const detail = motDueSource === 'firstTestEstimate' ? t('estimatedDate', { date }) : date;
  if (motDue < today) return { ...heading, tone: 'error', status: t('expired'), detail };
  if (vehicle.lastMotResult === 'fail') {
    return { ...heading, tone: 'error', status: t('failed'), detail: t('due', { date }) };
  }

  const labels =
    motDueSource === 'certificate' ? {} : { label: t('firstMot'), shortLabel: t('firstMotShort') };
  const longDetail = motDueSource === 'firstTestEstimate' ? undefined : t('due', { date });
  return { ...heading, ...describeCountdown(motDue, today), ...labels, detail, longDetail };
}

export function describeTax(vehicle: VehicleLookup, today: IsoDate): DeadlineDescription {
  const { taxDue, taxStatus } = vehicle;
  const heading = { icon: 'receipt-outline', label: t('tax') } as const;
  const dueStatus = getTaxDueStatus(vehicle, today);

  if (dueStatus === 'sorn') {
    return { ...heading, tone: 'neutral', status: t('sorn'), detail: t('sornDetail') };
  }
  if (dueStatus === 'unknown') return { ...heading, ...describeUnknownDate() };
  if (taxStatus === 'untaxed') {
    const untaxed = { ...heading, tone: 'error', status: t('untaxed') } as const;
    if (taxDue === null || taxDue > today) return untaxed;
    const date = formatDate(taxDue);
    return { ...untaxed, detail: t('since', { date }), shortDetail: date };
  }
  if (taxDue === null) return { ...heading, tone: 'success', status: t('taxed') };

  const details = {
    detail: t('due', { date: formatDate(taxDue) }),
    shortDetail: t('due', { date: formatDayAndMonth(taxDue) }),
  };
  if (dueStatus === 'overdue') return { ...heading, ...details, tone: 'error', status: t('taxDueNow') };

  const countdown = describeCountdown(taxDue, today);
  const status = dueStatus === 'valid' ? t('taxed') : countdown.status;
  return { ...heading, ...countdown, ...details, status };
}

export function describeInsurance({ insuranceRenewal }: Vehicle, today: IsoDate): DeadlineDescription {
  const heading = { icon: 'shield-outline', label: t('insurance') } as const;
  if (insuranceRenewal === null) {
    return {
      ...heading,
      tone: 'neutral',
      status: t('insuranceUnset'),
      detail: t('insuranceUnsetDetail'),
      shortDetail: t('insuranceUnsetShortDetail'),
    };
  }

  const detail = formatDate(insuranceRenewal);
  if (insuranceRenewal < today) return { ...heading, tone: 'warning', status: t('insurancePassed'), detail };
  return { ...heading, ...describeCountdown(insuranceRenewal, today), detail };
}
