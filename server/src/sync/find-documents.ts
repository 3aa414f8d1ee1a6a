import type { SyncedDocument } from '@journal/domain/sync/envelope';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database.ts';

/** By id, tombstones included. */
export async function findDocuments(db: Db, familyId: string, ids: string[]): Promise<Map<string, SyncedDocument>> {
  const { rows } = await sql<{ body: SyncedDocument }>`select body from ${documentsWithIds(familyId, ids)}`.execute(db);
  return new Map(rows.map(({ body }) => [body.id, body]));
}

/** The stored size of these documents. An id that is given twice counts twice. */
export function storedBytesOf(familyId: string, ids: string[]): RawBuilder<number> {
  return sql`(select coalesce(sum(size_bytes), 0) from ${documentsWithIds(familyId, ids)})`;
}

/**
 * For a FROM clause. It makes PostgreSQL look each id up: given `id = any(…)`, it takes a large family for an average
 * one and reads all of its rows for every batch.
 */
function documentsWithIds(familyId: string, ids: string[]): RawBuilder<unknown> {
  return sql`unnest(${ids}::text[]) as wanted_id cross join lateral (
    select * from documents where id = wanted_id and family_id = ${familyId} limit 1
  ) as documents`;
}
