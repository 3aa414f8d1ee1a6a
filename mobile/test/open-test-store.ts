import { randomUUID } from 'node:crypto';
import type { FieldsOf } from '@journal/domain/documents';
import type { SyncedDocument } from '@journal/domain/sync/envelope';
import { bookFields, checkInFields, FAMILY_ID } from '../../domain/test/builders.ts';
import { readDocuments } from '../src/store/documents.ts';
import { LAST_SYNCED_MS } from '../src/store/replica-state.ts';
import { openStore, type Store } from '../src/store/store.ts';
import { testClock } from './stand-ins/clock.ts';
import { testDatabases } from './stand-ins/databases.ts';

export function testStoreServices() {
  return { databases: testDatabases(), clock: testClock(), newId: (): string => randomUUID() };
}

/** A store with no sync. To open it again, hand its services back. */
export async function openTestStore(services = testStoreServices()) {
  return { ...services, store: await openStore(services, FAMILY_ID) };
}

/** Stores new documents as sync stores a pulled page. */
export function pullPage(store: Store, documents: SyncedDocument[], { isLast = true } = {}) {
  return store.transact('server', async ({ storeDocuments, saveSetting }) => {
    await storeDocuments(documents, new Map());
    if (isLast) await saveSetting(LAST_SYNCED_MS, 1);
  });
}

/** A store that has pulled this whole journal. */
export async function syncedStore(journal: SyncedDocument[]) {
  const { store } = await openTestStore();
  await pullPage(store, journal);
  return store;
}

export async function addBook(store: Store, fields: Partial<FieldsOf<'book'>> = {}): Promise<string> {
  const id = randomUUID();
  await store.write((writer) => writer.put('book', [{ id, fields: bookFields(fields) }]));
  return id;
}

export function editBook(store: Store, id: string, changes: Partial<FieldsOf<'book'>>): Promise<void> {
  return store.write((writer) => writer.edit('book', [id], changes));
}

export async function addCheckIn(store: Store, fields: Partial<FieldsOf<'checkin'>> = {}): Promise<string> {
  const id = randomUUID();
  await store.write((writer) => writer.put('checkin', [{ id, fields: checkInFields(fields) }]));
  return id;
}

export function editCheckIn(store: Store, id: string, changes: Partial<FieldsOf<'checkin'>>): Promise<void> {
  return store.write((writer) => writer.edit('checkin', [id], changes));
}

export function remove(store: Store, id: string): Promise<void> {
  return store.write((writer) => writer.remove([id]));
}

/** Tombstones included. */
export async function stored(store: Store, id: string) {
  return (await readDocuments(store.db, [id])).get(id);
}
