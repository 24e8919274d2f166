import { expect, test } from 'vitest';
import { getClientNetwork } from './client-network';

test('groups the addresses of one IPv6 /64 network', () => {
  expect(getClientNetwork('2001:db8:0:1::1')).toBe(getClientNetwork('2001:DB8:0:1:ffff::2'));
});

test.each([
  ['IPv6 networks', '2001:db8:0:1::1', '2001:db8:0:2::1'],
  ['IPv4 addresses', '198.51.100.1', '198.51.100.2'],
  ['IPv4-mapped addresses', '::ffff:198.51.100.1', '::ffff:198.51.100.2'],
])('distinguishes two %s', (_description, firstAddress, secondAddress) => {
  expect(getClientNetwork(firstAddress)).not.toBe(getClientNetwork(secondAddress));
});
