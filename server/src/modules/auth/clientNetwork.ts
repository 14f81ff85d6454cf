import ipaddr from 'ipaddr.js';

/** One IPv6 subscriber can use every address of a /64, so that network identifies the client. */
export function getClientNetwork(address: string): string {
  const isIpv6 = ipaddr.isValid(address) && ipaddr.process(address).kind() === 'ipv6';
  return isIpv6 ? ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString() : address;
}
