import { DAY_MS } from '@journal/domain/days';
import type { Parent } from '../sign-in.ts';

const STARTED_MS = Date.now();

export const inDays = (days: number) => STARTED_MS + days * DAY_MS;

export const FREE = { memberTier: 'free' };

export const premiumUntil = (expiresAtMs: number) => ({
  memberTier: 'premium',
  premiumExpiresAt: new Date(expiresAtMs).toISOString(),
});

export function sendProof(parent: Parent, store: string, proof: string) {
  return parent.sendToFamily('POST', '/purchases', { store, proof });
}

/** The family as a phone learns of it. */
export async function familyOf(parent: Parent) {
  return (await parent.pull()).family;
}
