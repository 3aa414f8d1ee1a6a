import { isLive, type DocumentOf, type DocumentType } from '@journal/domain/documents';
import type { SyncedDocument } from '@journal/domain/sync/envelope';
import { chunk } from 'es-toolkit/array';
import { INDEX_TABLES, indexRowsOf } from './index-rows.ts';
import type { Database } from './tables.ts';

/** Each statement crosses to native code, so rows go many at a time, within SQLite's 32,766 parameters. */
export const ROWS_PER_STATEMENT = 1_000;

export function parseDocument(body: string): SyncedDocument {
  return JSON.parse(body) as SyncedDocument;
}

/** By id, tombstones included. */
export async function readDocuments(db: Database, ids: readonly string[]): Promise<Map<string, SyncedDocument>> {
  const found = new Map<string, SyncedDocument>();
  for (const someIds of chunk(ids, ROWS_PER_STATEMENT)) {
    const rows = await db.selectFrom('documents').select(['id', 'body']).where('id', 'in', someIds).execute();
    for (const { id, body } of rows) found.set(id, parseDocument(body));
  }
  return found;
}

/** Those of `ids` that exist and are not deleted, in the order given. */
export async function findDocuments<T extends DocumentType>(
  db: Database,
  type: T,
  ids: readonly string[],
): Promise<DocumentOf<T>[]> {
  const found = await readDocuments(db, ids);
  return ids.map((id) => found.get(id)).filter((document) => isLive(document, type));
}

export async function findDocument<T extends DocumentType>(
  db: Database,
  type: T,
  id: string,
): Promise<DocumentOf<T> | null> {
  const [document] = await findDocuments(db, type, [id]);
  return document ?? null;
}

/** For the types of which a family has few. The others have an index table. */
export async function listDocuments<T extends 'member' | 'badge' | 'plan' | 'feedback' | 'background'>(
  db: Database,
  type: T,
): Promise<DocumentOf<T>[]> {
  const typeName: string = type;
  const rows = await db.selectFrom('documents').select('body').where('type', '=', typeName).execute();
  return rows.map(({ body }) => parseDocument(body)).filter((document) => isLive(document, type));
}

/** Stores documents with their index rows. `stored` holds the copies that they replace, if any. */
export async function storeDocuments(
  db: Database,
  documents: readonly SyncedDocument[],
  stored: ReadonlyMap<string, SyncedDocument>,
): Promise<void> {
  const replacedIds = documents.map(({ id }) => id).filter((id) => stored.has(id));
  await forgetDocuments(db, replacedIds);

  // A batch at a time, so that no stretch of JavaScript is long enough to freeze the screen.
  for (const batch of chunk(documents, ROWS_PER_STATEMENT)) await insertDocuments(db, batch);
}

async function insertDocuments(db: Database, documents: SyncedDocument[]): Promise<void> {
  await db
    .insertInto('documents')
    .values(documents.map((document) => ({ id: document.id, type: document.type, body: JSON.stringify(document) })))
    .execute();

  const indexRows = indexRowsOf(documents);
  for (const table of INDEX_TABLES) {
    for (const rows of chunk<{ id: string }>(indexRows[table], ROWS_PER_STATEMENT)) {
      await db.insertInto(table).values(rows).execute();
    }
  }
}

/** Drops this phone's copies and leaves no tombstone, so no other phone hears of it. */
export async function forgetDocuments(db: Database, ids: readonly string[]): Promise<void> {
  for (const someIds of chunk(ids, ROWS_PER_STATEMENT)) {
    for (const table of ['documents', ...INDEX_TABLES] as const) {
      await db.deleteFrom(table).where('id', 'in', someIds).execute();
    }
  }
}
