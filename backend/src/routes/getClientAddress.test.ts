import { expect, it } from 'vitest';
import { getClientAddress } from './getClientAddress';

it.each([
  { name: 'the last entry', input: '198.51.100.1, 203.0.113.7', expected: '203.0.113.7' },
  { name: 'the /64 network of an IPv6 address', input: '2001:db8:1:2:3:4:5:6', expected: '2001:db8:1:2::' },
  { name: 'the IPv4 form of a mapped address', input: '::ffff:203.0.113.7', expected: '203.0.113.7' },
])('identifies a client by $name', ({ input, expected }) => {
  expect(getClientAddress(input)).toBe(expected);
});
