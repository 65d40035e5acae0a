import ipaddr from 'ipaddr.js';

/** The rate-limit key of a client: its IPv4 address, or the /64 network that one IPv6 host controls. */
export function getClientNetwork(ipAddress: string): string {
  if (!ipaddr.IPv6.isValid(ipAddress)) return ipAddress;
  const address = ipaddr.IPv6.parse(ipAddress);
  if (address.isIPv4MappedAddress()) return address.toIPv4Address().toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${ipAddress}/64`).toString();
}
