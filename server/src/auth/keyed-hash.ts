import { createHmac } from 'node:crypto';
import type { Config } from '../config.ts';

/** Keyed, because whoever read the database could try every short code against a plain hash. */
export function keyedHash(config: Config, ...parts: string[]): string {
  return createHmac('sha256', config.HASH_SECRET).update(JSON.stringify(parts)).digest('base64url');
}
