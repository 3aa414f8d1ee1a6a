import type { SyncedDocument } from '@journal/domain/sync/envelope';
import { chunk, uniq } from 'es-toolkit/array';
import { parseDocument, ROWS_PER_STATEMENT } from './documents.ts';
import type { Database } from './tables.ts';

/** `document` is one that names the photo. */
export type PhotoRefusal = { key: string; reason: string; document: SyncedDocument };

/** The keys that live documents name, the most recently written first. */
export async function namedPhotoKeys(db: Database): Promise<string[]> {
  const rows = await db.selectFrom('photoUses').select('key').orderBy(db.dynamic.ref('rowid'), 'desc').execute();
  return uniq(rows.map(({ key }) => key));
}

/** Those of `keys` that no document names, and no setting either, such as the draft of a form. */
export async function unusedAmong(db: Database, keys: readonly string[]): Promise<string[]> {
  const named = new Set(await namedPhotoKeys(db));
  const settings = await db.selectFrom('settings').select('value').execute();
  return keys.filter((key) => !named.has(key) && !settings.some(({ value }) => value.includes(key)));
}

export async function documentsNaming(db: Database, key: string): Promise<SyncedDocument[]> {
  const rows = await db
    .selectFrom('photoUses')
    .innerJoin('documents', 'documents.id', 'photoUses.id')
    .select('body')
    .where('key', '=', key)
    .execute();
  return rows.map(({ body }) => parseDocument(body));
}

/** A refused photo gets another try. */
export async function queueUploads(db: Database, keys: readonly string[]): Promise<void> {
  for (const someKeys of chunk(keys, ROWS_PER_STATEMENT)) {
    const rows = someKeys.map((key) => ({ key, failures: 0 }));
    await db.replaceInto('photoUploads').values(rows).execute();
  }
}

/** A photo waits until a document names it, so one from an abandoned form is never sent. */
export async function nextToUpload(db: Database): Promise<string | undefined> {
  const row = await db
    .selectFrom('photoUploads')
    .innerJoin('photoUses', 'photoUses.key', 'photoUploads.key')
    .select('photoUploads.key')
    .where('refusal', 'is', null)
    .orderBy('failures')
    .limit(1)
    .executeTakeFirst();
  return row?.key;
}

/** Sends it to the back of the queue, so that one photo that always fails holds up no other. */
export async function postponeUpload(db: Database, key: string): Promise<void> {
  await db
    .updateTable('photoUploads')
    .set((eb) => ({ failures: eb('failures', '+', 1) }))
    .where('key', '=', key)
    .execute();
}

export async function refuseUpload(db: Database, key: string, refusal: string): Promise<void> {
  await db.updateTable('photoUploads').set({ refusal }).where('key', '=', key).execute();
}

export async function dropUpload(db: Database, key: string): Promise<void> {
  await db.deleteFrom('photoUploads').where('key', '=', key).execute();
}

export async function listPhotoRefusals(db: Database): Promise<PhotoRefusal[]> {
  const rows = await db
    .selectFrom('photoUploads')
    .innerJoin('photoUses', 'photoUses.key', 'photoUploads.key')
    .innerJoin('documents', 'documents.id', 'photoUses.id')
    .select(['photoUploads.key', 'refusal', 'body'])
    .where('refusal', 'is not', null)
    .$narrowType<{ refusal: string }>()
    .groupBy('photoUploads.key')
    .execute();
  return rows.map(({ key, refusal, body }) => ({ key, reason: refusal, document: parseDocument(body) }));
}
