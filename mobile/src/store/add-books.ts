import { withGapsFilled, type BookToShelve } from '@journal/domain/book-details';
import { shelfEntryId, type FieldsOf } from '@journal/domain/documents';
import { indexBooks, type BookIdentity } from '@journal/domain/same-book';
import type { SqlBool } from 'kysely';
import { findDocuments } from './documents.ts';
import { IS_ON_A_SHELF } from './shelf.ts';
import type { Database } from './tables.ts';
import type { Entry, Writer } from './writer.ts';

/** What adding a book comes to. `id` is that of the family's copy, unless the book is new. */
export type Addition = { id: string; book: BookToShelve; outcome: 'new' | 'from-family' | 'already-here' };

/**
 * Puts books on a member's shelf. Where the family has a copy, that one is used and gains only what it lacked. A book
 * that is on this shelf already keeps its status.
 */
export async function addBooks(writer: Writer, memberId: string, books: readonly BookToShelve[]): Promise<Addition[]> {
  const plan = await createAdditionPlanner(writer, memberId);
  const additions = books.map(plan);
  await writeAdditions(writer, memberId, additions);
  return additions;
}

/** Gives a function that says what adding each next book would come to, after those before it. It writes nothing. */
export async function createAdditionPlanner(
  { db, newId }: Pick<Writer, 'db' | 'newId'>,
  memberId: string,
): Promise<(book: BookToShelve) => Addition> {
  const familyBooks = await listFamilyBooks(db, memberId);
  const index = indexBooks<BookIdentity & { id: string }>(familyBooks);
  const shelvedIds = new Set(familyBooks.filter(({ isHere }) => isHere).map(({ id }) => id));

  return (book) => {
    const known = index.find(book);
    if (known && shelvedIds.has(known.id)) return { id: known.id, book, outcome: 'already-here' };

    const copy = known ?? { ...book, id: newId() };
    index.add(copy, book);
    shelvedIds.add(copy.id);
    return { id: copy.id, book, outcome: known ? 'from-family' : 'new' };
  };
}

/** Two offline phones can each make a copy of one book, so the copies that are in use come first. */
function listFamilyBooks(db: Database, memberId: string): Promise<(BookIdentity & { id: string; isHere: SqlBool })[]> {
  const shelf = db.selectFrom('shelfEntries').select('bookId').where('memberId', '=', memberId);

  return db
    .selectFrom('books')
    .select((book) => ['id', 'title', 'author', 'isbn', book('id', 'in', shelf).as('isHere')])
    .orderBy('isHere', 'desc')
    .orderBy(IS_ON_A_SHELF, 'desc')
    .execute();
}

export async function writeAdditions(writer: Writer, memberId: string, additions: readonly Addition[]): Promise<void> {
  const createdAt = writer.nowIso;
  const knownIds = additions.filter(({ outcome }) => outcome !== 'new').map(({ id }) => id);
  const knownBooks = await findDocuments(writer.db, 'book', knownIds);

  const fieldsById = new Map<string, FieldsOf<'book'>>(knownBooks.map((book) => [book.id, book]));
  const entries: Entry<'shelfEntry'>[] = [];
  for (const { id, book, outcome } of additions) {
    const { status, ...details } = book;
    const known = fieldsById.get(id);
    fieldsById.set(id, known ? withGapsFilled(known, details) : { ...details, createdAt });

    if (outcome === 'already-here') continue;
    entries.push({ id: shelfEntryId(memberId, id), fields: { memberId, bookId: id, status, createdAt } });
  }

  const books = Array.from(fieldsById, ([id, fields]) => ({ id, fields }));
  await writer.put('book', books);
  await writer.put('shelfEntry', entries);
}
