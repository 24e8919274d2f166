import ipaddr from 'ipaddr.js';

/** The subject of a per-IP limit. An IPv6 client controls every address of its /64 network, so they share a limit. */
export function getClientNetwork(ipAddress: string): string {
  if (!ipaddr.IPv6.isValid(ipAddress) || ipaddr.IPv6.parse(ipAddress).isIPv4MappedAddress()) return ipAddress;
  return ipaddr.IPv6.networkAddressFromCIDR(`${ipAddress}/64`).toString();
}
