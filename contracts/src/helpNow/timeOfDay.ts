import { format } from 'date-fns/format';

const TIME_PATTERN = /^([01]?\d|2[0-3])[:. ]?([0-5]\d)$/;

/** `14:05`, in the process's time zone. */
export function formatTime(instant: string): string {
  return format(instant, 'HH:mm');
}

/** Parses a 24-hour time such as `14:05`, `9.30` or `0930` into `HH:mm`. Returns null for other text. */
export function parseTime(text: string): string | null {
  const [, hours, minutes] = TIME_PATTERN.exec(text.trim()) ?? [];
  return hours === undefined ? null : `${hours.padStart(2, '0')}:${minutes}`;
}
