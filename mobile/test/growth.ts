import { addDays, type Day } from '@journal/domain/days';
import type { Member } from '@journal/domain/documents';
import type { SyncedDocument } from '@journal/domain/sync/envelope';
import { LAST_SYNCED_MS } from '../src/store/replica-state.ts';
import type { Store } from '../src/store/store.ts';
import { aCheckIn } from './journal.ts';
import { openTestStore } from './open-test-store.ts';

type Evenings = { count: number; until?: Day; minutes?: number; readers?: Member[] };

/** A check-in at 19:00 on each of `count` days in a row. By default the last is yesterday. */
export function evenings({ count, until = '2027-03-01', ...options }: Evenings) {
  return Array.from({ length: count }, (_, index) =>
    aCheckIn({ start: `${addDays(until, index + 1 - count)}T19:00`, ...options }),
  );
}

/** Stores new documents as sync stores a pulled page. */
export function pullPage(store: Store, documents: SyncedDocument[], { isLast = true } = {}) {
  return store.transact('server', async ({ storeDocuments, saveSetting }) => {
    await storeDocuments(documents, new Map());
    if (isLast) await saveSetting(LAST_SYNCED_MS, 1);
  });
}

export async function syncedStore(journal: SyncedDocument[]) {
  const { store } = await openTestStore();
  await pullPage(store, journal);
  return store;
}
