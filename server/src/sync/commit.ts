import { randomUUID } from 'node:crypto';
import { ownerIdsOf } from '@journal/domain/backup/owners';
import { LIMITS } from '@journal/domain/limits';
import { photoKeysOf } from '@journal/domain/photo-key';
import type { SyncedDocument } from '@journal/domain/sync/envelope';
import { chunk, sumBy } from 'es-toolkit';
import { sql, type Insertable, type RawBuilder } from 'kysely';
import type { DbTransaction } from '../db/database.ts';
import type { Tables } from '../db/tables.ts';
import type { FamilyRow } from '../families/family.ts';
import { storedBytesOf } from './find-documents.ts';
import { announce } from './news.ts';

type DocumentRow = Insertable<Tables['documents']>;

/**
 * Stores and numbers the documents, wakes the family's phones, and returns the new commit's token. `family` is the row
 * that this transaction locked. A commit without documents, for a change of tier or adults, takes a number too.
 */
export async function commit(trx: DbTransaction, family: FamilyRow, documents: SyncedDocument[]): Promise<string> {
  const token = randomUUID();
  const rows = documents.map((document, index) => toRow(document, family.headSeq + index + 1));
  const headSeq = family.headSeq + Math.max(1, rows.length);

  await trx
    .with('newCommit', (db) => db.insertInto('commits').values({ familyId: family.id, token }))
    .updateTable('families')
    .set({ headSeq, headCommit: token, journalBytes: journalBytesAfter(family, rows) })
    .where('id', '=', family.id)
    .execute();

  // A restore can bring more documents than one statement has parameters for.
  for (const batch of chunk(rows, LIMITS.documentsPerPush)) await storeRows(trx, batch);

  await announce(trx, family.id, headSeq);
  return token;
}

/** Must run before the rows are stored, while those that they replace are still there. */
function journalBytesAfter(family: FamilyRow, rows: DocumentRow[]): RawBuilder<number> {
  const ids = rows.map((row) => row.id);
  return sql`${family.journalBytes + sumBy(rows, (row) => row.sizeBytes)} - ${storedBytesOf(family.id, ids)}`;
}

function toRow(document: SyncedDocument, seq: number): DocumentRow {
  const body = JSON.stringify(document);
  return {
    familyId: document.familyId,
    id: document.id,
    seq,
    body,
    type: document.type,
    isDeleted: document.deleted === true,
    sizeBytes: Buffer.byteLength(body),
    ownerIds: ownerIdsOf(document) ?? null,
    photoKeys: photoKeysOf(document),
  };
}

async function storeRows(trx: DbTransaction, rows: DocumentRow[]): Promise<void> {
  await trx
    .insertInto('documents')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['id', 'familyId']).doUpdateSet((eb) => ({
        seq: eb.ref('excluded.seq'),
        body: eb.ref('excluded.body'),
        isDeleted: eb.ref('excluded.isDeleted'),
        sizeBytes: eb.ref('excluded.sizeBytes'),
        ownerIds: eb.ref('excluded.ownerIds'),
        photoKeys: eb.ref('excluded.photoKeys'),
      })),
    )
    .execute();
}
