import type { Machine } from '../../../api/generated';

export const ADDRESS_KINDS = {
  wan_ip: { shortLabel: 'WAN', label: 'WAN address' },
  lan_ip: { shortLabel: 'LAN', label: 'LAN address' },
} as const;

export type AddressKind = keyof typeof ADDRESS_KINDS;

/** The WAN address is the IPv6 one for a machine that has no public IPv4 address. */
export function getAddress(machine: Machine, kind: AddressKind): string | null {
  return kind === 'wan_ip' ? (machine.wanIp ?? machine.wanIpv6) : machine.lanIp;
}

export function explainUnknownAddress(machine: Machine, kind: AddressKind): string {
  if (kind === 'lan_ip') return 'The computer has not reported a Wi-Fi or Ethernet address.';
  return machine.wanIsPrivate
    ? 'The server is on the same network as this computer, so it cannot see the public address. To find it anyway, set an echo URL in the agent’s settings.'
    : 'The computer has not reported a public address yet.';
}
