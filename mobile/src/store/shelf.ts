import { shelfEntryId, type FieldsOf, type ShelfStatus } from '@journal/domain/documents';
import { indexBooks, titleAuthorKey, type BookIdentity } from '@journal/domain/same-book';
import { searchKey } from '@journal/domain/search-key';
import { sql } from 'kysely';
import { findDocument } from './documents.ts';
import type { Database, IndexTables } from './tables.ts';
import type { Writer } from './writer.ts';

/** What a list needs of a book. */
export type BookSummary = Pick<IndexTables['books'], 'id' | 'title' | 'author' | 'coverImageKey' | 'totalPages'>;
export type ShelfBook = BookSummary & { status: ShelfStatus };

export const BOOK_SUMMARY_COLUMNS = ['books.id', 'title', 'author', 'coverImageKey', 'totalPages'] as const;

/** A condition on `books`. A book on no shelf is shown nowhere. */
export const IS_ON_A_SHELF = sql<boolean>`books.id in (select bookId from shelfEntries)`;

export const FIRST_SHELF_PAGE_SIZE = 90;

export type ShelfFilter = { status?: ShelfStatus; search?: string; bookIds?: readonly string[]; limit?: number };

/** A member's books, the last read first. One that was never read counts from the day it was added. */
export function listShelf(db: Database, memberId: string, filter: ShelfFilter = {}): Promise<ShelfBook[]> {
  let query = db
    .selectFrom('shelfEntries')
    .innerJoin('books', 'books.id', 'shelfEntries.bookId')
    .select([...BOOK_SUMMARY_COLUMNS, 'status'])
    .where('memberId', '=', memberId)
    .orderBy((entry) => {
      const lastReadMs = entry
        .selectFrom('readings')
        .select((reading) => reading.fn.max('startMs').as('lastReadMs'))
        .whereRef('readings.bookId', '=', 'shelfEntries.bookId')
        .where('readings.memberId', '=', memberId);
      return entry.fn.coalesce(lastReadMs, 'addedMs');
    }, 'desc')
    .orderBy('title');

  if (filter.status) query = query.where('status', '=', filter.status);
  if (filter.search) query = query.where(sql<boolean>`instr(searchKey, ${searchKey(filter.search)})`);
  if (filter.bookIds) query = query.where('bookId', 'in', filter.bookIds);
  if (filter.limit) query = query.limit(filter.limit);
  return query.execute();
}

export async function isShelfBare(db: Database, memberId: string): Promise<boolean> {
  const entries = await db
    .selectFrom('shelfEntries')
    .select('bookId')
    .where('memberId', '=', memberId)
    .limit(1)
    .execute();
  return entries.length === 0;
}

/** The family's own copy of a book, whether or not it is on a shelf. */
export async function findSameBook(db: Database, book: BookIdentity, exceptId = ''): Promise<BookSummary | null> {
  const candidates = await db
    .selectFrom('books')
    .select([...BOOK_SUMMARY_COLUMNS, 'isbn'])
    .where((row) => row('titleAuthorKey', '=', titleAuthorKey(book)).or('isbn', '=', book.isbn ?? null))
    .where('id', '!=', exceptId)
    .orderBy(IS_ON_A_SHELF, 'desc')
    .orderBy('id')
    .execute();
  return indexBooks(candidates).find(book) ?? null;
}

/** Puts a book on a shelf with the status that someone chose. */
export async function setShelfStatus(
  writer: Writer,
  { memberId, bookId, status }: Omit<FieldsOf<'shelfEntry'>, 'createdAt'>,
): Promise<void> {
  const id = shelfEntryId(memberId, bookId);
  const createdAt = (await findDocument(writer.db, 'shelfEntry', id))?.createdAt ?? writer.nowIso;
  await writer.put('shelfEntry', [{ id, fields: { memberId, bookId, status, createdAt } }]);
}
