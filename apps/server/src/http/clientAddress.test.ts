import { expect, it } from 'vitest';

import { getClientAddress } from './clientAddress';

it.each([
  ['192.0.2.7', '192.0.2.7'],
  ['::ffff:192.0.2.7', '192.0.2.7'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::'],
])('getClientAddress maps %s to %s', (ip, expected) => {
  expect(getClientAddress({ ip })).toBe(expected);
});
