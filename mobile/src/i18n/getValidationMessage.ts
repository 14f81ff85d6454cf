import { formatInteger } from '@tickover/contracts/common';
import type { z } from 'zod';

import { i18n } from './i18n';

function getFormatMessage(format: unknown): string {
  return i18n.t(`validation.formats.${String(format)}`, { defaultValue: i18n.t('validation.invalid') });
}

/** A zod error map that returns user-facing text. A message set on the schema itself takes precedence. */
export function getValidationMessage(issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case 'too_small':
      return i18n.t(issue.origin === 'number' ? 'validation.tooLow' : 'validation.required');
    case 'too_big':
      return issue.origin === 'string'
        ? i18n.t('validation.tooLong', { maximum: formatInteger(Number(issue.maximum)) })
        : i18n.t('validation.tooHigh');
    case 'invalid_type':
      return i18n.t(issue.expected === 'int' ? 'validation.wholeNumber' : 'validation.required');
    case 'invalid_format':
      return getFormatMessage(issue.format);
    case 'custom':
      return getFormatMessage(issue.params?.format);
    default:
      return i18n.t('validation.invalid');
  }
}
