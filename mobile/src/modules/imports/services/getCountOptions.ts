import { formatInteger } from '@tickover/contracts/common';

/** The i18next options of a plural string whose number can reach thousands. */
export function getCountOptions(count: number) {
  return { count, formattedCount: formatInteger(count) };
}
