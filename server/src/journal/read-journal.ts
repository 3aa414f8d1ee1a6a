import { isLive, type DocumentOf, type DocumentType } from '@journal/domain/documents';
import type { SyncedDocument } from '@journal/domain/sync/envelope';
import { chunk } from 'es-toolkit';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Db } from '../db/database.ts';
import type { Tables } from '../db/tables.ts';
import { findDocuments } from '../sync/find-documents.ts';

/** A document can be 64,000 characters long, and each download under way holds one batch. */
const BATCH_SIZE = 100;

type DocumentQuery<Row> = SelectQueryBuilder<Tables, 'documents', Row>;

export function selectDeletedMemberIds(db: Db, familyId: string): DocumentQuery<{ id: string }> {
  return db
    .selectFrom('documents')
    .select('id')
    .where((eb) => eb.and({ familyId, type: 'member', isDeleted: true }));
}

/** What a backup and an export hold: every live document, but for feedback and what only deleted members own. */
export function selectJournal(db: Db, familyId: string): DocumentQuery<object> {
  return db
    .selectFrom('documents')
    .where((eb) => eb.and({ familyId, isDeleted: false }))
    .where('type', '!=', 'feedback')
    .where(sql<boolean>`(owner_ids is null or not owner_ids <@ array(${selectDeletedMemberIds(db, familyId)}))`);
}

export async function photoKeysInJournal(db: Db, familyId: string): Promise<string[]> {
  const rows = await selectJournal(db, familyId)
    .select(sql<string>`unnest(photo_keys)`.as('key'))
    .distinct()
    .execute();
  return rows.map((row) => row.key);
}

export async function* journalInBatches(db: Db, familyId: string): AsyncGenerator<SyncedDocument[]> {
  const listed = await selectJournal(db, familyId).select('id').orderBy('type').orderBy('seq').execute();
  yield* readInBatches(db, familyId, listed);
}

/** The journal's documents of one type, the oldest first. A check-in is as old as its start. */
export async function* typeInBatches<T extends DocumentType>(
  db: Db,
  familyId: string,
  type: T,
): AsyncGenerator<(SyncedDocument & DocumentOf<T>)[]> {
  const listed = await selectJournal(db, familyId)
    .select('id')
    .where('type', '=', type)
    .orderBy(sql`coalesce(body ->> 'startAt', body ->> 'createdAt') collate "C"`)
    .orderBy('seq')
    .execute();

  for await (const batch of readInBatches(db, familyId, listed)) {
    yield batch.filter((document) => isLive(document, type));
  }
}

/** A query for each batch and no cursor, so that a slow download holds no connection. */
export async function* readInBatches(
  db: Db,
  familyId: string,
  listed: { id: string }[],
): AsyncGenerator<SyncedDocument[]> {
  const allIds = listed.map((row) => row.id);

  for (const ids of chunk(allIds, BATCH_SIZE)) {
    const found = await findDocuments(db, familyId, ids);
    yield ids.flatMap((id) => found.get(id) ?? []).filter((document) => !document.deleted);
  }
}
