import { HOUR_MS } from '@journal/domain/days';
import ipaddr from 'ipaddr.js';
import type { Context } from '../context.ts';

/** One allowance for asking for sign-in codes, trying them and trying join codes, whatever the account. */
export function limitIp({ config, rateLimits }: Context, ip: string): Promise<void> {
  return rateLimits.spend({ name: 'ip', tries: config.TRIES_PER_IP_PER_HOUR, periodMs: HOUR_MS }, networkOf(ip));
}

/** One home has a whole /64 of IPv6 addresses, so they count as one client. */
function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;

  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
