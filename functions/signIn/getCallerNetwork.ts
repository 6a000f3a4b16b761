import { isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;

/** Reduces an IPv6 address to its /64 prefix, since one subscriber can use every address in it. */
export function getCallerNetwork(callerAddress: string): string {
  if (!isIPv6(callerAddress) || callerAddress.includes('.')) return callerAddress;
  const [head, tail = []] = callerAddress.split('::').map((part) => part.split(':').filter(Boolean));
  const zeroGroups = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return [...head, ...zeroGroups, ...tail].slice(0, IPV6_GROUP_COUNT / 2).join(':');
}
