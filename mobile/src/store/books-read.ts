import type { Period } from '@journal/domain/stats/periods';
import { readingsIn } from './readings-in.ts';
import { BOOK_SUMMARY_COLUMNS, type BookSummary } from './shelf.ts';
import type { Database } from './tables.ts';

export type BookRead = BookSummary & { tags: string[]; minutes: number; checkInCount: number; timesReadToEnd: number };

/**
 * The books that a member read in a period, the most-read first: by minutes, and then by check-ins. One that is not on
 * their shelf is unknown to them, and left out.
 */
export async function listBooksRead(db: Database, memberId: string, period: Period): Promise<BookRead[]> {
  const totals = readingsIn(db, [memberId], period)
    .select(({ fn }) => [
      'bookId',
      fn.sum<number>('durationMin').as('minutes'),
      fn.countAll<number>().as('checkInCount'),
      fn.sum<number>('readToEnd').as('timesReadToEnd'),
    ])
    .groupBy('bookId');

  const rows = await db
    .selectFrom(totals.as('totals'))
    .innerJoin('shelfEntries', 'shelfEntries.bookId', 'totals.bookId')
    .innerJoin('books', 'books.id', 'totals.bookId')
    .select([...BOOK_SUMMARY_COLUMNS, 'tags', 'minutes', 'checkInCount', 'timesReadToEnd'])
    .where('shelfEntries.memberId', '=', memberId)
    .orderBy('minutes', 'desc')
    .orderBy('checkInCount', 'desc')
    .orderBy('books.id')
    .execute();

  return rows.map((row) => ({ ...row, tags: JSON.parse(row.tags) as string[] }));
}
