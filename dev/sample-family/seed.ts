import { randomUUID } from 'node:crypto';
import { PRODUCT_IDS } from '@journal/domain/api/purchases';
import type { Zone } from '@journal/domain/days';
import { LIMITS } from '@journal/domain/limits';
import { chunk } from 'es-toolkit';
import { findOrCreateAccount } from '../../server/src/accounts/accounts.ts';
import { signAccessToken } from '../../server/src/auth/access-tokens.ts';
import { backUpIfChanged } from '../../server/src/backups/back-up.ts';
import { findFamilyOf } from '../../server/src/families/family.ts';
import { startFamily } from '../../server/src/families/start-family.ts';
import type { App } from '../../server/src/http/app.ts';
import { sampleDocuments } from './sample-documents.ts';

export const SAMPLE_EMAIL = 'sample@example.com';

/** Posts to a path under the family's own, as one of its adults. */
type PostToFamily = (path: string, body: object) => Promise<unknown>;

const localZone: Zone = (instantMs) => -new Date(instantMs).getTimezoneOffset();

/** Gives the sample address its family, unless it has one from an earlier run. */
export async function seedSampleFamily(app: App): Promise<void> {
  const account = await findOrCreateAccount(app.context, SAMPLE_EMAIL);
  if (await findFamilyOf(app.context.db, account.id)) return;

  const family = await startFamily(app.context, account.id);
  const headers = { authorization: `Bearer ${await signAccessToken(app.context, account.id)}` };

  await fillWithSample(family.id, async (path, body) => {
    const reply = await app.inject({ method: 'POST', url: `/families/${family.id}${path}`, headers, body });
    if (reply.statusCode >= 400) throw new Error(`The server refused the sample family at ${path}: ${reply.body}`);
  });

  // So that there is a backup to restore on the first day.
  await backUpIfChanged(app.context, family.id);
}

/** Does what a phone would: it pushes the journal, and buys a year of Premium from the fake store. */
export async function fillWithSample(familyId: string, post: PostToFamily): Promise<void> {
  const nowMs = Date.now();

  for (const documents of chunk(sampleDocuments(familyId, nowMs, localZone), LIMITS.documentsPerPush)) {
    await post('/sync/push', { documents, seenCommits: [] });
  }

  const purchase = { fake: true, transactionId: randomUUID(), productId: PRODUCT_IDS.yearly, purchasedAtMs: nowMs };
  await post('/purchases', { store: 'apple', proof: JSON.stringify(purchase) });
}
