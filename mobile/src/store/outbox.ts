import type { Verdict } from '@journal/domain/api/sync';
import { LIMITS } from '@journal/domain/limits';
import type { SyncedDocument } from '@journal/domain/sync/envelope';
import { chunk, intersectionBy, takeWhile } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { sql } from 'kysely';
import { parseDocument, readDocuments, ROWS_PER_STATEMENT } from './documents.ts';
import type { Database } from './tables.ts';

const CHARS_PER_PUSH = 1_000_000;

/** A refused document that changes gets another try. */
export async function markPending(db: Database, ids: readonly string[]): Promise<void> {
  for (const someIds of chunk(ids, ROWS_PER_STATEMENT)) {
    await db
      .insertInto('outbox')
      .values(someIds.map((id) => ({ id })))
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ refusal: null, serverCopy: null }))
      .execute();
  }
}

export async function markAllPending(db: Database): Promise<void> {
  await db.replaceInto('outbox').columns(['id']).expression(db.selectFrom('documents').select('id')).execute();
}

/** News of a refused document may have mended it, and has outdated the server's copy that we kept. */
export async function retryRefused(db: Database, documents: readonly SyncedDocument[]): Promise<void> {
  const refused = await db.selectFrom('outbox').select('id').where('refusal', 'is not', null).execute();
  const refusedIds = intersectionBy(documents, refused, ({ id }) => id).map(({ id }) => id);
  await markPending(db, refusedIds);
}

/** The oldest pending documents that fit in one push. */
export async function nextToPush(db: Database): Promise<SyncedDocument[]> {
  const rows = await db
    .selectFrom('outbox')
    .innerJoin('documents', 'documents.id', 'outbox.id')
    .select('body')
    .where('refusal', 'is', null)
    .orderBy(sql`outbox.rowid`)
    .limit(LIMITS.documentsPerPush)
    .execute();

  let chars = 0;
  const fitting = takeWhile(rows, ({ body }) => {
    const hasRoom = chars < CHARS_PER_PUSH;
    chars += body.length;
    return hasRoom;
  });
  return fitting.map(({ body }) => parseDocument(body));
}

/** A verdict counts only if the document is still as it was pushed. An edit made meanwhile stays pending. */
export async function recordVerdicts(db: Database, pushed: SyncedDocument[], verdicts: Verdict[]): Promise<void> {
  const pushedIds = pushed.map(({ id }) => id);
  const stored = await readDocuments(db, pushedIds);
  const acceptedIds: string[] = [];

  for (const [index, document] of pushed.entries()) {
    const verdict = verdicts[index];
    if (!verdict || !isEqual(document, stored.get(document.id))) continue;

    if (verdict.status === 'accepted') {
      acceptedIds.push(document.id);
    } else {
      const serverCopy = verdict.serverCopy && JSON.stringify(verdict.serverCopy);
      await db
        .updateTable('outbox')
        .set({ refusal: verdict.reason, serverCopy })
        .where('id', '=', document.id)
        .execute();
    }
  }
  await db.deleteFrom('outbox').where('id', 'in', acceptedIds).execute();
}

/** Documents and photos that exist only on this phone, refused ones included. */
export async function countUnsent(db: Database): Promise<number> {
  const documents = sql`(select count(*) from outbox)`;
  const photos = sql`(select count(distinct key) from photoUploads cross join photoUses using (key))`;
  const { count } = await db.selectNoFrom(sql<number>`${documents} + ${photos}`.as('count')).executeTakeFirstOrThrow();
  return count;
}
