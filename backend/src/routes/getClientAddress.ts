import ipaddr from 'ipaddr.js';

/**
 * Google's front end appends the caller's address to X-Forwarded-For; earlier entries are the caller's own claims.
 * An IPv6 client can use any address of its /64 network, so that network identifies it.
 */
export function getClientAddress(forwardedFor: string | undefined): string {
  const address = forwardedFor?.split(',').at(-1)?.trim() ?? 'direct';
  if (!ipaddr.IPv6.isValid(address)) return address;
  const parsedAddress = ipaddr.process(address);
  if (parsedAddress.kind() === 'ipv4') return parsedAddress.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString();
}
