import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import ipaddr from 'ipaddr.js';

import { ApiError } from './errors';

function getClientAddress(context: Context, trustedProxyCount: number): string {
  const forwardedAddresses = context.req.header('X-Forwarded-For')?.split(',') ?? [];
  const addresses = [...forwardedAddresses, getConnInfo(context).remote.address];
  // The client controls every address to the left of those that trusted proxies appended.
  const address = addresses.at(-1 - trustedProxyCount) ?? addresses[0];
  return address?.trim() ?? '';
}

/** Returns the client's IPv4 address, or its IPv6 /64 prefix, which one client controls whole. */
export function getClientNetwork(context: Context, trustedProxyCount: number): string {
  const address = getClientAddress(context, trustedProxyCount);
  if (!ipaddr.isValid(address)) {
    throw new ApiError('invalidRequest', 'X-Forwarded-For must contain IP addresses');
  }
  const parsedAddress = ipaddr.process(address);
  if (parsedAddress.kind() === 'ipv4') return parsedAddress.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString();
}
