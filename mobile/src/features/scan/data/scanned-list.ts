import type { BookToShelve } from '@journal/domain/book-details';
import type { ShelfStatus } from '@journal/domain/documents';
import { addBooks } from '../../../store/add-books.ts';
import { SCANNED_BOOKS, type ScannedBook } from '../../../store/scanned-books.ts';
import { readSetting } from '../../../store/settings.ts';
import { findSameBook, type BookSummary } from '../../../store/shelf.ts';
import type { Database } from '../../../store/tables.ts';
import type { Writer } from '../../../store/writer.ts';

export const MOST_SCANNED_BOOKS = 200;

export async function findScanned(db: Database, isbn: string): Promise<ScannedBook | null> {
  return (await readSetting(db, SCANNED_BOOKS)).find((book) => book.isbn === isbn) ?? null;
}

/** Puts an ISBN on the list. A book that the family has needs no look-up. */
export async function listIsbn({ db, saveSetting }: Writer, isbn: string): Promise<'listed' | 'repeat' | 'full'> {
  const books = await readSetting(db, SCANNED_BOOKS);
  if (books.some((book) => book.isbn === isbn)) return 'repeat';
  if (books.length >= MOST_SCANNED_BOOKS) return 'full';

  const ours = await findSameBook(db, { title: '', isbn });
  const book: ScannedBook = ours ? asOurs(isbn, ours) : { isbn, lookUp: 'waiting', title: null };
  await saveSetting(SCANNED_BOOKS, [book, ...books]);
  return 'listed';
}

export function asOurs(isbn: string, { title, author, coverImageKey }: BookSummary): ScannedBook {
  return { isbn, lookUp: 'ours', title, author, coverImageKey };
}

export async function changeList(writer: Writer, change: (books: ScannedBook[]) => ScannedBook[]): Promise<void> {
  await writer.saveSetting(SCANNED_BOOKS, change(await readSetting(writer.db, SCANNED_BOOKS)));
}

/** Does nothing if the book has left the list. */
export function changeScanned(writer: Writer, isbn: string, changes: Partial<ScannedBook>): Promise<void> {
  return changeList(writer, (books) => books.map((book) => (book.isbn === isbn ? { ...book, ...changes } : book)));
}

export type Shelved = { addedCount: number; alreadyThereCount: number; untitledCount: number };

/** Moves every scanned book that has a title to these members' shelves. The others stay on the list. */
export async function shelveScanned(
  writer: Writer,
  memberIds: readonly string[],
  status: ShelfStatus,
): Promise<Shelved> {
  const scanned = await readSetting(writer.db, SCANNED_BOOKS);
  const untitled = scanned.filter(({ title }) => !title);
  const books = scanned.flatMap(({ isbn, title, author, publisher, totalPages, coverImageKey }): BookToShelve[] =>
    title ? [{ isbn, title, author, publisher, totalPages, coverImageKey, tags: [], status }] : [],
  );

  const added = new Set<BookToShelve>();
  for (const memberId of memberIds) {
    for (const { book, outcome } of await addBooks(writer, memberId, books)) {
      if (outcome !== 'already-here') added.add(book);
    }
  }

  await writer.saveSetting(SCANNED_BOOKS, untitled);
  return { addedCount: added.size, alreadyThereCount: books.length - added.size, untitledCount: untitled.length };
}
