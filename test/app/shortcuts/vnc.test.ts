import { buildVncUrl, isOnOtherNetwork } from '../../../src/app/shortcuts/vnc';

const MACHINE = {
  wanIp: '203.0.113.24',
  wanIpv6: '2001:db8:0:2::20',
  wanIsPrivate: false,
  lanIp: '192.168.1.20',
  lanPrefixLength: 24,
};
const WIFI = {
  isConnected: true,
  isCellular: false,
  ipAddress: '192.168.1.77',
  subnetMask: '255.255.255.0',
};
const HOME = { ip: '203.0.113.24', isPublic: true };

test.each([
  null,
  '',
  'Studio.local',
  '192.168.1.256',
  '192.168.1.20:5900',
  '192.168.1.20/../x',
  '192.168.1.20\n',
  '::1]@example.com/[',
  'fe80::1%en0',
])('buildVncUrl refuses %j', (address) => {
  expect(buildVncUrl(address)).toBeNull();
});

test.each([
  ['the same subnet and WAN address', WIFI, HOME],
  ['the same subnet without a WAN address', WIFI, undefined],
  ['a private address at the server', WIFI, { ip: '192.168.1.77', isPublic: false }],
  ['a wider subnet', { ...WIFI, ipAddress: '192.168.3.9', subnetMask: '255.255.252.0' }, HOME],
  ['an unknown phone address', { ...WIFI, ipAddress: null, subnetMask: null }, HOME],
  ['the same IPv6 /64', WIFI, { ip: '2001:0DB8::2:a:b:c:d', isPublic: true }],
])('the phone is on the network with %s', (_description, network, phoneAddress) => {
  expect(isOnOtherNetwork(MACHINE, network, phoneAddress)).toBe(false);
});

test.each([
  ['no network', { ...WIFI, isConnected: false }, undefined],
  ['cellular data', { ...WIFI, isCellular: true, ipAddress: null }, undefined],
  ['another subnet behind the same router', { ...WIFI, ipAddress: '192.168.2.77' }, HOME],
  ['an equal subnet behind another router', WIFI, { ip: '198.51.100.1', isPublic: true }],
  ['another IPv6 /64', WIFI, { ip: '2001:db8:0:3::20', isPublic: true }],
])('the phone is on another network with %s', (_description, network, phoneAddress) => {
  expect(isOnOtherNetwork(MACHINE, network, phoneAddress)).toBe(true);
});

test('a public phone is outside the LAN that the machine shares with the server', () => {
  const machine = { ...MACHINE, wanIp: null, wanIpv6: null, wanIsPrivate: true };

  expect(isOnOtherNetwork(machine, WIFI, HOME)).toBe(true);
});
