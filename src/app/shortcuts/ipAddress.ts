import { z } from 'zod';

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

export const isIpv4 = (address: string) => z.regexes.ipv4.test(address);

export const isIpv6 = (address: string) => z.regexes.ipv6.test(address);

function parseIpv4(address: string): number {
  return address.split('.').reduce((value, octet) => value * 256 + Number(octet), 0);
}

/** Returns the number of leading one bits of an IPv4 mask. */
export function getPrefixLength(subnetMask: string): number {
  return Math.clz32(~parseIpv4(subnetMask));
}

export function isSameIpv4Subnet(first: string, second: string, prefixLength: number): boolean {
  return Math.clz32(parseIpv4(first) ^ parseIpv4(second)) >= prefixLength;
}

/** Returns the first 64 bits, which the devices of one network have in common. */
export function getIpv6Prefix(address: string): string {
  const [head = [], tail = []] = address.split('::').map((part) => (part ? part.split(':') : []));
  const zeroGroups = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return [...head, ...zeroGroups, ...tail]
    .slice(0, IPV6_PREFIX_GROUP_COUNT)
    .map((group) => parseInt(group, 16).toString(16))
    .join(':');
}

/** True for loopback, private and carrier-grade NAT addresses. */
export function isPrivateIpv4(address: string): boolean {
  const ranges = [
    ['127.0.0.0', 8],
    ['10.0.0.0', 8],
    ['172.16.0.0', 12],
    ['192.168.0.0', 16],
    ['100.64.0.0', 10],
  ] as const;
  return (
    isIpv4(address) && ranges.some(([start, length]) => isSameIpv4Subnet(address, start, length))
  );
}
