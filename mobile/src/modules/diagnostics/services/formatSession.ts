import type { ObdSessionSummary } from '@tickover/contracts/diagnostics';

import { i18n } from '../../../i18n/i18n';

/** `04:12`, or `1:04:12` from one hour. */
export function formatElapsedTime(totalSeconds: number): string {
  const hourCount = Math.floor(totalSeconds / 3_600);
  const minutesAndSeconds = [Math.floor(totalSeconds / 60) % 60, Math.floor(totalSeconds) % 60]
    .map((count) => String(count).padStart(2, '0'))
    .join(':');
  return hourCount > 0 ? `${hourCount}:${minutesAndSeconds}` : minutesAndSeconds;
}

export function formatSessionLength({ startedAt, endedAt }: ObdSessionSummary): string {
  const count = Math.floor((Date.parse(endedAt) - Date.parse(startedAt)) / 60_000);
  return count === 0
    ? i18n.t('diagnostics:recordings.underOneMinute')
    : i18n.t('diagnostics:recordings.minutes', { count });
}

export function formatFaultCount(count: number): string {
  return count === 0 ? i18n.t('diagnostics:faults.none') : i18n.t('diagnostics:faults.count', { count });
}
