import { toIso } from '@journal/domain/days';
import type { DocumentType, FieldsOf } from '@journal/domain/documents';
import { deleteDocument, editDocument, putDocument, YIELDING_STAMP } from '@journal/domain/sync/changes';
import type { SyncedDocument } from '@journal/domain/sync/envelope';
import { readDocuments } from './documents.ts';
import { markPending } from './outbox.ts';
import { CLOCK_OFFSET_MS } from './replica-state.ts';
import { readSetting } from './settings.ts';
import type { Transaction } from './transaction.ts';

/** A document to write: its id and its fields. */
export type Entry<T extends DocumentType> = { id: string; fields: FieldsOf<T> };

/** Changes the journal within one transaction. Read through its `db`: the store's own would wait for ever. */
export type Writer = Pick<Transaction, 'db' | 'saveSetting'> & {
  nowIso: string;
  newId: () => string;
  /**
   * Creates each document, or sets these fields on it, or writes it afresh if it was deleted. An `automatic` write
   * yields to whatever a person chose meanwhile on another phone.
   */
  put: <T extends DocumentType>(type: T, entries: Entry<T>[], options?: { automatic: boolean }) => Promise<void>;
  /** `null` clears a field. A deleted document stays deleted. */
  edit: <T extends DocumentType>(type: T, ids: string[], changes: Partial<FieldsOf<T>>) => Promise<void>;
  remove: (ids: string[]) => Promise<void>;
};

type WriterContext = { familyId: string; nowMs: number; newId: () => string };

export async function writerIn(transaction: Transaction, { familyId, nowMs, newId }: WriterContext): Promise<Writer> {
  const { db, saveSetting, storeDocuments } = transaction;
  // A flat battery can put the clock back to 1970, and the server refuses a negative stamp.
  const serverNowMs = Math.max(1, nowMs + (await readSetting(db, CLOCK_OFFSET_MS)));

  async function rewrite<Item extends { id: string }>(
    items: Item[],
    next: (current: SyncedDocument | undefined, item: Item) => SyncedDocument | undefined,
  ): Promise<void> {
    const ids = items.map(({ id }) => id);
    const stored = await readDocuments(db, ids);

    const changed = new Map<string, SyncedDocument>();
    for (const item of items) {
      const current = changed.get(item.id) ?? stored.get(item.id);
      const document = next(current, item);
      if (document && document !== current) changed.set(item.id, document);
    }

    await storeDocuments([...changed.values()], stored);
    await markPending(db, [...changed.keys()]);
  }

  return {
    db,
    saveSetting,
    newId,
    nowIso: toIso(nowMs),
    put(type, entries, options) {
      const stampMs = options?.automatic ? YIELDING_STAMP : serverNowMs;
      return rewrite(entries, (current, { id, fields }) =>
        putDocument(current, { id, type, familyId }, fields, stampMs),
      );
    },
    edit(type, ids, changes) {
      const items = ids.map((id) => ({ id }));
      return rewrite(items, (current) =>
        current?.type === type ? editDocument(current, changes, serverNowMs) : current,
      );
    },
    remove(ids) {
      const items = ids.map((id) => ({ id }));
      return rewrite(items, (current) => current && deleteDocument(current, serverNowMs));
    },
  };
}
