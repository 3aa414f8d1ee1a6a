import type { Clock } from '../ports/clock.ts';
import type { Databases } from '../ports/storage.ts';
import { databaseOver } from './database.ts';
import { migrate } from './migrations.ts';
import type { Database } from './tables.ts';
import { recordingTransaction, type Change, type Transaction } from './transaction.ts';
import { writerIn, type Writer } from './writer.ts';

/** One family's journal on this phone. */
export type Store = {
  familyId: string;
  /** For reading. */
  db: Database;
  /** All of `work` is saved and marked pending, or none of it is. */
  write: <Result>(work: (writer: Writer) => Promise<Result>) => Promise<Result>;
  /** Below `write`: for sync, which stores documents as they come. */
  transact: <Result>(source: Change['source'], work: (transaction: Transaction) => Promise<Result>) => Promise<Result>;
  /** Listeners hear of a change once it is committed. Returns the way to stop listening. */
  subscribe: (listener: (change: Change) => void) => () => void;
  close: () => Promise<void>;
};

export type StoreServices = { databases: Databases; clock: Clock; newId: () => string };

export function databaseFileOf(familyId: string): string {
  return `family-${familyId}.db`;
}

export async function openStore({ databases, clock, newId }: StoreServices, familyId: string): Promise<Store> {
  const db = databaseOver(await databases.open(databaseFileOf(familyId)));
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }

  const listeners = new Set<(change: Change) => void>();

  const transact: Store['transact'] = async (source, work) => {
    const change: Change = { source, documents: [], settingKeys: [], photoKeys: [] };
    const result = await db.transaction().execute((transaction) => work(recordingTransaction(transaction, change)));

    for (const listener of listeners) listener(change);
    return result;
  };

  return {
    familyId,
    db,
    transact,
    write: (work) =>
      transact('local', async (transaction) => {
        return work(await writerIn(transaction, { familyId, nowMs: clock.nowMs(), newId }));
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    // Taking the connection waits for the work that is queued on it.
    close: () => db.connection().execute(() => db.destroy()),
  };
}
