import type { z } from 'zod';

import { i18n } from '../../../i18n/i18n';

/** The schema of a choice field that starts as null and must be answered. */
export function requireChoice<Value extends string>(schema: z.ZodType<Value, Value>) {
  return schema
    .nullable()
    .refine((value): boolean => value !== null, i18n.t('chooseOne', { ns: 'market' }))
    .pipe(schema);
}
