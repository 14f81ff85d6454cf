import { expect, it } from 'vitest';

import { toE164 } from './phoneNumbers';

it.each([
  ['07700 900123', '+447700900123'],
  ['(07700) 900-123', '+447700900123'],
  ['+44 (0)7700 900123', '+447700900123'],
  ['0044 7700 900123', '+447700900123'],
  ['+353 85 012 3456', '+353850123456'],
])('converts %s to %s', (phoneNumber, expected) => {
  expect(toE164(phoneNumber)).toBe(expected);
});
