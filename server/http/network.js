import ipaddr from 'ipaddr.js';

/** What a caller is counted under. One IPv6 subscriber has a whole /64 of addresses. */
export function networkOf(ip) {
  if (!ipaddr.IPv6.isValid(ip ?? '')) return ip;
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString();
}
