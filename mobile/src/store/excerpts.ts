import type { Excerpt } from '@journal/domain/documents';
import { searchKey } from '@journal/domain/search-key';
import { compact, uniq } from 'es-toolkit/array';
import { sql } from 'kysely';
import { findDocuments } from './documents.ts';
import { listShelf, type ShelfBook } from './shelf.ts';
import type { Database } from './tables.ts';

/** `book` is null when the excerpt names none, or one that is not on the member's shelf. */
export type ExcerptEntry = { excerpt: Excerpt; book: ShelfBook | null };

type ExcerptFilter = { id?: string; bookId?: string; search?: string; limit?: number };

/** A member's excerpts, the newest first. A search looks at the text, the note and the book. */
export async function listExcerpts(
  db: Database,
  memberId: string,
  filter: ExcerptFilter = {},
): Promise<ExcerptEntry[]> {
  const excerpts = await findDocuments(db, 'excerpt', await findExcerptIds(db, memberId, filter));

  const bookIds = uniq(compact(excerpts.map(({ bookId }) => bookId)));
  const books = new Map((await listShelf(db, memberId, { bookIds })).map((book) => [book.id, book]));
  return excerpts.map((excerpt) => ({ excerpt, book: books.get(excerpt.bookId ?? '') ?? null }));
}

async function findExcerptIds(db: Database, memberId: string, filter: ExcerptFilter): Promise<string[]> {
  let query = db.selectFrom('excerpts').select('id').where('memberId', '=', memberId).orderBy('createdMs', 'desc');

  if (filter.id) query = query.where('id', '=', filter.id);
  if (filter.bookId) query = query.where('bookId', '=', filter.bookId);
  if (filter.limit) query = query.limit(filter.limit);
  if (filter.search) {
    const key = searchKey(filter.search);
    const matchingBookIds = db
      .selectFrom('shelfEntries')
      .innerJoin('books', 'books.id', 'shelfEntries.bookId')
      .select('books.id')
      .where('shelfEntries.memberId', '=', memberId)
      .where(sql<boolean>`instr(books.searchKey, ${key})`);
    query = query.where((row) =>
      row.or([sql<boolean>`instr(excerpts.searchKey, ${key})`, row('bookId', 'in', matchingBookIds)]),
    );
  }

  return (await query.execute()).map(({ id }) => id);
}
