import { ADAPTER_ERROR_PATTERNS, ObdError } from './ObdError';

const PROGRESS_PATTERN = /^(SEARCHING\.*|BUSINIT:?\.*)?(OK)?/;

function normalizeLine(line: string): string {
  return line.replace(/[\s\0]/g, '').toUpperCase();
}

/** Returns the data lines of `response` without spaces, echo or progress. Throws if the adapter reports an error. */
export function parseLines(response: string, command: string): string[] {
  const lines = response.split(/[\r\n]/).map(normalizeLine);
  for (const [code, pattern] of ADAPTER_ERROR_PATTERNS) {
    if (lines.some((line) => pattern.test(line))) throw new ObdError(code);
  }

  const echo = normalizeLine(command);
  return lines
    .map((line) => line.replace(PROGRESS_PATTERN, ''))
    .filter((line) => line !== '' && line !== echo);
}
