import { formatDate, formatMiles, getDueStatus, type IsoDate } from '@tickover/contracts/common';
import {
  SCHEDULE_TASK_LABELS,
  type ScheduleItem,
  type ScheduleTask,
  type ServiceDeadline,
} from '@tickover/contracts/schedule';

import type { IconName } from '../../../components/ui';
import type { Tone } from '../../../constants/theme';
import { i18n } from '../../../i18n/i18n';
import { formatDateInterval } from '../../../utils/formatDuration';
import type { SchedulePreset } from './presets';

const t = i18n.getFixedT(null, 'schedule');

const TASK_ICONS: Partial<Record<ScheduleTask, IconName>> = {
  service: 'build-outline',
  brakeFluid: 'flask-outline',
  timingBelt: 'sync-outline',
};

interface StatusDescription {
  label: string;
  tone: Tone;
}

export function getTaskIcon(task: ScheduleTask): IconName {
  return TASK_ICONS[task] ?? 'cog-outline';
}

export function describeDueStatus({ dueDate }: ServiceDeadline, today: IsoDate): StatusDescription {
  const dueStatus = getDueStatus(dueDate, today);
  if (dueStatus === 'overdue') return { label: t('status.overdue'), tone: 'error' };
  if (dueDate === today) return { label: t('status.today'), tone: 'warning' };
  return {
    label: t('status.upcoming', { duration: formatDateInterval(today, dueDate) }),
    tone: dueStatus === 'dueSoon' ? 'warning' : 'success',
  };
}

/** `Brake fluid in 13 days`, for the earliest of `deadlines`. */
export function describeNextService([deadline]: ServiceDeadline[], today: IsoDate): StatusDescription | null {
  if (!deadline) return null;

  const { label, tone } = describeDueStatus(deadline, today);
  return {
    label: `${SCHEDULE_TASK_LABELS[deadline.task]} ${label.toLowerCase()}`,
    tone: tone === 'success' ? 'neutral' : tone,
  };
}

export function describeDuePoint({ dueDate, dueMileage, isDueByMileage }: ServiceDeadline): string {
  const date = formatDate(dueDate);
  if (dueMileage === null) return t('due.byDate', { date });
  return t(isDueByMileage ? 'due.byMileage' : 'due.byDateOrMileage', {
    date,
    miles: formatMiles(dueMileage),
  });
}

/** `year`, `18 months` or `2 years`, to follow "Every". */
function formatMonthCount(monthCount: number): string {
  const yearCount = monthCount / 12;
  if (Number.isInteger(yearCount)) return t('intervalYears', { count: yearCount });
  return t('intervalMonths', { count: monthCount });
}

export function describeInterval({ intervalMonths, intervalMiles }: SchedulePreset): string {
  const months = intervalMonths === null ? null : formatMonthCount(intervalMonths);
  const miles = intervalMiles === null ? null : formatMiles(intervalMiles);
  return months && miles
    ? t('eitherInterval', { months, miles })
    : t('interval', { interval: months ?? miles });
}

export function describeLastDone({ lastDoneSource, lastDoneDate, lastDoneMileage }: ScheduleItem): string {
  if (lastDoneSource === 'registration') return t('lastDone.never');

  const date = formatDate(lastDoneDate);
  if (lastDoneMileage === null) return t('lastDone.date', { date });
  return t('lastDone.dateAndMileage', { date, miles: formatMiles(lastDoneMileage) });
}
