import { expect, it } from 'vitest';
import { z } from 'zod';

import { decodeCursor, toPage } from './paging';

const OPTIONS = {
  pageSize: 2,
  toItem: (id) => ({ id }),
  getSortValues: (id) => [new Date('2027-01-08T12:00:00Z'), id],
};
const sortValuesSchema = z.tuple([z.iso.datetime(), z.coerce.number()]);

it('gives a full last page no cursor', () => {
  expect(toPage([1, 2], OPTIONS)).toEqual({ items: [{ id: 1 }, { id: 2 }], nextCursor: null });
});

it("encodes the sort values of a page's last item in its cursor", () => {
  const { nextCursor } = toPage([1, 2, 3], OPTIONS);

  expect(decodeCursor(nextCursor, sortValuesSchema)).toEqual(['2027-01-08T12:00:00.000Z', 2]);
});
