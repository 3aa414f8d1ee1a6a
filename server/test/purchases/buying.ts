import { DAY_MS } from '@journal/domain/days';
import { bodyOf } from '../client.ts';
import type { Parent } from '../sign-in.ts';
import type { TestServer } from '../test-server.ts';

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

/** Deletes the account of a family's only adult. */
export async function eraseFamilyOf(server: TestServer, parent: Parent) {
  await bodyOf(parent.send('POST', '/account/deletion-code'));
  await bodyOf(parent.send('POST', '/account/delete', { code: server.mailer.codeFor(parent.account.email) }));
}
