import {z} from 'zod';

const IPV6_GROUP_COUNT = 8;
const ipv6Schema = z.ipv6();

/**
 * Returns what a limit for each client counts by: an IPv4 address, or the /64 of an IPv6 address. One
 * subscriber holds a whole /64, and could otherwise use a new address for every request.
 */
export function getClientNetwork(address: string): string {
  // An address with dots is an IPv4 address, possibly in IPv6 notation.
  if (address.includes('.') || !ipv6Schema.safeParse(address).success) {
    return address;
  }
  const [head = [], tail = []] = address.split('::').map(part => (part ? part.split(':') : []));
  const zeros = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  const groups = [...head, ...zeros, ...tail].slice(0, IPV6_GROUP_COUNT / 2);
  return `${groups.map(group => Number.parseInt(group, 16).toString(16)).join(':')}::/64`;
}
