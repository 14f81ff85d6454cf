import { expect, it } from 'vitest';

import { formatListingPrice } from './listings';

it.each([
  [799_500, '£7,995'],
  [999_999, '£9,999.99'],
])('formats a listing price of %i pence as %s', (priceGbpPence, expectedText) => {
  expect(formatListingPrice({ priceGbpPence })).toBe(expectedText);
});
