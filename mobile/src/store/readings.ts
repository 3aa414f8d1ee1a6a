import type { CheckIn } from '@journal/domain/documents';
import { uniq } from 'es-toolkit/array';
import { findDocuments } from './documents.ts';
import { listShelf, type ShelfBook } from './shelf.ts';
import type { Database } from './tables.ts';

/** A check-in as one reader sees it: a book that is not on their shelf is unknown to them. */
export type Reading = { checkIn: CheckIn; book: ShelfBook | null };

type ReadingFilter = { bookId?: string; limit?: number };

/** A member's check-ins, the latest first. It parses each one, so a long list is read with a `limit`. */
export async function listReadings(db: Database, memberId: string, filter: ReadingFilter): Promise<Reading[]> {
  let query = db
    .selectFrom('readings')
    .select(['id', 'bookId'])
    .where('memberId', '=', memberId)
    .orderBy('day', 'desc')
    .orderBy('startMs', 'desc');

  if (filter.bookId) query = query.where('bookId', '=', filter.bookId);
  if (filter.limit) query = query.limit(filter.limit);
  const rows = await query.execute();

  const checkInIds = rows.map(({ id }) => id);
  const bookIds = uniq(rows.flatMap(({ bookId }) => bookId ?? []));
  const checkIns = await findDocuments(db, 'checkin', checkInIds);
  const books = new Map((await listShelf(db, memberId, { bookIds })).map((book) => [book.id, book]));

  return checkIns.map((checkIn) => ({ checkIn, book: books.get(checkIn.bookId ?? '') ?? null }));
}
