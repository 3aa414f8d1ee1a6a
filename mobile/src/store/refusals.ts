import type { SyncedDocument } from '@journal/domain/sync/envelope';
import { parseDocument } from './documents.ts';
import type { Store } from './store.ts';
import type { Database } from './tables.ts';

export type Refusal = { document: SyncedDocument; reason: string; serverCopy: SyncedDocument | null };

export async function listRefusals(db: Database): Promise<Refusal[]> {
  const rows = await db
    .selectFrom('outbox')
    .innerJoin('documents', 'documents.id', 'outbox.id')
    .select(['body', 'refusal', 'serverCopy'])
    .where('refusal', 'is not', null)
    .$narrowType<{ refusal: string }>()
    .execute();

  return rows.map(({ body, refusal, serverCopy }) => ({
    document: parseDocument(body),
    reason: refusal,
    serverCopy: serverCopy === null ? null : parseDocument(serverCopy),
  }));
}

/** Goes back to the server's copy. What the server never had leaves no trace, since a tombstone could be refused too. */
export function discardRefused(store: Store, id: string): Promise<void> {
  return store.transact('local', async ({ db, forgetDocument, storeDocuments }) => {
    const refusal = (await listRefusals(db)).find(({ document }) => document.id === id);
    if (!refusal) return;

    if (refusal.serverCopy) await storeDocuments([refusal.serverCopy], new Map([[id, refusal.document]]));
    else await forgetDocument(refusal.document);
    await db.deleteFrom('outbox').where('id', '=', id).execute();
  });
}
