import { shelfEntryId } from '@journal/domain/documents';
import { stampOf } from '@journal/domain/sync/envelope';
import { findDocument } from './documents.ts';
import type { Database } from './tables.ts';

/** The page on which a member stopped. Null if they noted none, or have finished the book since. */
export async function stoppedPageOf(db: Database, memberId: string, bookId: string): Promise<number | null> {
  const last = await db
    .selectFrom('readings')
    .select(['pageTo', 'readToEnd', 'startMs'])
    .where('bookId', '=', bookId)
    .where('memberId', '=', memberId)
    .where((row) => row('pageTo', 'is not', null).or('readToEnd', '=', 1))
    .orderBy('startMs', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!last?.pageTo || last.readToEnd) return null;

  // A book that was finished before that reading is being read again, and has a page to remember.
  const entry = await findDocument(db, 'shelfEntry', shelfEntryId(memberId, bookId));
  const isFinishedSince = entry?.status === 'finished' && stampOf(entry, 'status') > last.startMs;
  return isFinishedSince ? null : last.pageTo;
}
