import { expect, it } from 'vitest';

import { getClientNetwork } from './clientNetwork';

it.each([
  ['203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '::ffff:203.0.113.7'],
  ['2001:db8:1:2:a:b:c:d', '2001:db8:1:2::'],
  ['fe80::1%eth0', 'fe80::'],
])('identifies the client at %s as %s', (address, expectedNetwork) => {
  expect(getClientNetwork(address)).toBe(expectedNetwork);
});
