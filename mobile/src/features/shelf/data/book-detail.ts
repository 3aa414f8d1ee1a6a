import { sql } from 'kysely';
import { stoppedPageOf } from '../../../store/bookmark.ts';
import { listMembers } from '../../../store/members.ts';
import { findSameBook, type BookSummary } from '../../../store/shelf.ts';
import type { Database } from '../../../store/tables.ts';
import { idsNaming } from './ids-naming.ts';
import { findShelvedBook, type Place, type ShelvedBook } from './shelved-book.ts';

/** What one member has done with a book. */
export type BookTotals = { totalMin: number; checkInCount: number; timesRead: number; excerptCount: number };

export type BookDetail = BookTotals & {
  book: ShelvedBook;
  stoppedPage: number | null;
  /** Over the whole family's rated check-ins. */
  averageRating: number | null;
  /** The members whose shelves hold it. */
  holderIds: string[];
  /** A second copy of the same book, which two phones make by each adding it offline. */
  twin: BookSummary | null;
};

/** Null if the book is not on this member's shelf. */
export async function readBookDetail(db: Database, place: Place): Promise<BookDetail | null> {
  const book = await findShelvedBook(db, place);
  if (!book) return null;

  const holders = await db.selectFrom('shelfEntries').select('memberId').where('bookId', '=', book.id).execute();
  return {
    book,
    ...(await totalsOf(db, place)),
    stoppedPage: await stoppedPageOf(db, place.memberId, book.id),
    averageRating: await averageRatingOf(db, book.id),
    holderIds: holders.map(({ memberId }) => memberId),
    twin: await findSameBook(db, book, book.id),
  };
}

async function totalsOf(db: Database, { memberId, bookId }: Place): Promise<BookTotals> {
  const reading = await db
    .selectFrom('readings')
    .select([
      sql<number>`total(durationMin)`.as('totalMin'),
      sql<number>`total(readToEnd)`.as('timesRead'),
      db.fn.countAll<number>().as('checkInCount'),
    ])
    .where('bookId', '=', bookId)
    .where('memberId', '=', memberId)
    .executeTakeFirstOrThrow();
  const excerptIds = await idsNaming(db, 'excerpts', { memberId, bookId });

  return { ...reading, excerptCount: excerptIds.length };
}

/** A shared check-in counts once, and one that only a deleted member read does not count. */
async function averageRatingOf(db: Database, bookId: string): Promise<number | null> {
  const memberIds = (await listMembers(db)).map(({ id }) => id);
  const checkIns = db
    .selectFrom('readings')
    .select(['id', 'rating'])
    .distinct()
    .where('bookId', '=', bookId)
    .where('memberId', 'in', memberIds)
    .where('rating', 'is not', null);

  const { average } = await db
    .selectFrom(checkIns.as('checkIns'))
    .select(({ fn }) => fn.avg<number | null>('rating').as('average'))
    .executeTakeFirstOrThrow();
  return average;
}
