import { expect, test } from 'vitest';
import { findLanAddress } from '../server/network';

const loopback = [{ address: '127.0.0.1' }, { address: '::1' }];

test('findLanAddress prefers Wi-Fi to a container bridge and a VPN', () => {
  const interfaces = {
    lo: loopback,
    docker0: [{ address: '172.17.0.1' }],
    tun0: [{ address: '10.8.0.2' }],
    wlan0: [{ address: '192.168.1.20' }],
  };

  expect(findLanAddress(interfaces)).toBe('192.168.1.20');
});

test('findLanAddress refuses a machine that has only a public address', () => {
  const interfaces = { lo: loopback, eth0: [{ address: '203.0.113.7' }] };

  expect(() => findLanAddress(interfaces)).toThrow(/no private IPv4 address/);
});
