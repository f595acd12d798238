import type { ClientAddress, Machine } from '../../api/generated';
import type { NetworkState } from '../../platform/types';
import { getIpv6Prefix, getPrefixLength, isIpv4, isIpv6, isSameIpv4Subnet } from './ipAddress';

export function canUseVnc(machine: Machine): boolean {
  return machine.role === 'owner' && machine.vncAvailable;
}

/** Returns null unless `address` is an IP address, since it comes from another computer. */
export function buildVncUrl(address: string | null): string | null {
  if (address === null) return null;
  if (isIpv4(address)) return `vnc://${address}`;
  return isIpv6(address) ? `vnc://[${address}]` : null;
}

function isInOtherSubnet(machine: Machine, { ipAddress, subnetMask }: NetworkState): boolean {
  const { lanIp } = machine;
  // iOS reports 0.0.0.0 for an interface without an IPv4 address.
  if (!lanIp || !isIpv4(lanIp) || !ipAddress || ipAddress === '0.0.0.0') return false;
  const prefixLength = subnetMask ? getPrefixLength(subnetMask) : machine.lanPrefixLength;
  return prefixLength !== null && !isSameIpv4Subnet(ipAddress, lanIp, prefixLength);
}

function hasOtherWanAddress(machine: Machine, phoneAddress: ClientAddress | undefined): boolean {
  if (!phoneAddress?.isPublic) return false;
  const { wanIp, wanIpv6 } = machine;
  const { ip } = phoneAddress;
  // The machine is on the server's LAN, and the phone reaches the server from outside it.
  if (machine.wanIsPrivate) return true;
  if (isIpv4(ip)) return wanIp !== null && wanIp !== ip;
  return (
    isIpv6(ip) &&
    wanIpv6 !== null &&
    isIpv6(wanIpv6) &&
    getIpv6Prefix(wanIpv6) !== getIpv6Prefix(ip)
  );
}

/**
 * True when there is evidence that the phone is outside the machine's network. The subnet alone
 * cannot rule that out, because many networks use 192.168.1.0/24. `phoneAddress` is the phone's
 * address as the server sees it.
 */
export function isOnOtherNetwork(
  machine: Machine,
  network: NetworkState,
  phoneAddress: ClientAddress | undefined,
): boolean {
  return (
    !network.isConnected ||
    network.isCellular ||
    isInOtherSubnet(machine, network) ||
    hasOtherWanAddress(machine, phoneAddress)
  );
}
