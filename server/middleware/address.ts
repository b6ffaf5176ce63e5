import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** The caller's address, as limits count it. One subscriber has a whole IPv6 /64, so that is one address. */
export function addressOf({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return (address.kind() === 'ipv6' ? ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`) : address).toString();
}
