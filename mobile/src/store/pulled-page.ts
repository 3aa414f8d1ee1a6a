import type { PullReply } from '@journal/domain/api/sync';
import type { SyncedDocument } from '@journal/domain/sync/envelope';
import { mergeDocuments } from '@journal/domain/sync/merge';
import { isEqual } from 'es-toolkit/predicate';
import { readDocuments } from './documents.ts';
import { retryRefused } from './outbox.ts';
import { CLOCK_OFFSET_MS, CURSOR, FAMILY, LAST_SYNCED_MS } from './replica-state.ts';
import { readSetting } from './settings.ts';
import type { Transaction } from './transaction.ts';

export type PulledPage = PullReply & {
  receivedMs: number;
  /** False if it lay unread while the app was suspended, and so no longer tells the time. */
  isFresh: boolean;
};

export async function storePage(transaction: Transaction, page: PulledPage): Promise<void> {
  const { db, saveSetting } = transaction;
  if (page.documents.length > 0) await mergeIn(transaction, page.documents);

  await saveSetting(CURSOR, { ...(await readSetting(db, CURSOR)), seq: page.seq, pulledCommit: page.commit });
  await saveSetting(FAMILY, page.family);
  if (page.isFresh) await saveSetting(CLOCK_OFFSET_MS, page.serverTimeMs - page.receivedMs);
  if (page.seq === page.headSeq) await saveSetting(LAST_SYNCED_MS, page.receivedMs);
}

async function mergeIn({ db, storeDocuments }: Transaction, pulled: SyncedDocument[]): Promise<void> {
  const ids = pulled.map(({ id }) => id);
  const stored = await readDocuments(db, ids);

  const changed = pulled.flatMap((theirs) => {
    const ours = stored.get(theirs.id);
    if (!ours) return [theirs];
    // After starting over nearly all are the same, and comparing is far quicker than merging.
    if (isEqual(ours, theirs)) return [];

    const merged = mergeDocuments(ours, theirs);
    return isEqual(merged, ours) ? [] : [merged];
  });
  await storeDocuments(changed, stored);
  await retryRefused(db, pulled);
}
