import { pageAfter } from '@journal/domain/check-in/pages';
import type { ChosenBook } from '@journal/domain/check-in/values';
import { titleAuthorKey } from '@journal/domain/same-book';
import { sql } from 'kysely';
import { stoppedPageOf } from '../../../store/bookmark.ts';
import { BOOK_SUMMARY_COLUMNS, findSameBook, listShelf, type BookSummary } from '../../../store/shelf.ts';
import type { Database } from '../../../store/tables.ts';
import type { Writer } from '../../../store/writer.ts';
import { shelve } from './shelve.ts';

export async function chosenBook(db: Database, memberId: string, book: BookSummary): Promise<ChosenBook> {
  const { id, title, author, coverImageKey, totalPages } = book;
  const stoppedPage = await stoppedPageOf(db, memberId, id);
  const resumePage = stoppedPage === null ? null : pageAfter(stoppedPage, totalPages);

  return { id, title, author, coverImageKey, totalPages, resumePage };
}

/** The family's books of this title, whoever wrote them. */
function booksTitled(db: Database, title: string): Promise<BookSummary[]> {
  return db
    .selectFrom('books')
    .select(BOOK_SUMMARY_COLUMNS)
    .where(sql<boolean>`instr(titleAuthorKey, ${titleAuthorKey({ title })}) = 1`)
    .execute();
}

export async function isTitleOnShelf(db: Database, memberId: string, title: string): Promise<boolean> {
  const bookIds = (await booksTitled(db, title)).map(({ id }) => id);
  return (await listShelf(db, memberId, { bookIds })).length > 0;
}

/** Puts a title on a member's shelf. No author is typed here, so the family's one book of that title is taken for it. */
export async function addTitle(writer: Writer, memberId: string, title: string): Promise<BookSummary> {
  const [known, namesake] = await booksTitled(writer.db, title);
  const book = known && !namesake ? known : await findOrCreateAuthorless(writer, title);

  await shelve(writer, [memberId], [{ id: book.id, readToEnd: false }]);
  return book;
}

async function findOrCreateAuthorless(writer: Writer, title: string): Promise<BookSummary> {
  const existing = await findSameBook(writer.db, { title });
  if (existing) return existing;

  const id = writer.newId();
  await writer.put('book', [{ id, fields: { title, tags: [], createdAt: writer.nowIso } }]);
  return { id, title, author: null, coverImageKey: null, totalPages: null };
}
