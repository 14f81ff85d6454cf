import { expect, it } from 'vitest';
import { z } from 'zod';

import { createPageSchema, instantSchema } from './api';

it.each([
  ['2027-06-01T08:00:00.000Z', true],
  ['2027-06-01T09:00:00+01:00', false],
  ['2027-06-01T09:00:00', false],
  ['2027-06-01', false],
])('instantSchema validates %s as %s', (text, expected) => {
  expect(instantSchema.safeParse(text).success).toBe(expected);
});

it('createPageSchema removes the item fields that itemSchema does not list', () => {
  const pageSchema = createPageSchema(z.object({ id: z.int() }));

  const page = pageSchema.parse({ items: [{ id: 1, tokenHash: 'secret' }], nextCursor: null });

  expect(page).toEqual({ items: [{ id: 1 }], nextCursor: null });
});
