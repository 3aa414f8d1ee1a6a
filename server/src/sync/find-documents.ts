import type { SyncedDocument } from '@journal/domain/sync/envelope';
import type { Db } from '../db/database.ts';

/** By id, tombstones included. */
export async function findDocuments(db: Db, familyId: string, ids: string[]): Promise<Map<string, SyncedDocument>> {
  const rows = await db
    .selectFrom('documents')
    .select('body')
    .where('familyId', '=', familyId)
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(ids))))
    .execute();
  return new Map(rows.map(({ body }) => [body.id, body]));
}
