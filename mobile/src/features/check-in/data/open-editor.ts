import { newValues, savedValues } from '@journal/domain/check-in/defaults';
import { thoughtsHolder } from '@journal/domain/check-in/sitting';
import type { CheckInValues, ChosenBook } from '@journal/domain/check-in/values';
import type { CheckIn, Member } from '@journal/domain/documents';
import { sortBy, uniqBy } from 'es-toolkit/array';
import { findDocument } from '../../../store/documents.ts';
import { listMembers } from '../../../store/members.ts';
import { listShelf, type BookSummary, type ShelfBook } from '../../../store/shelf.ts';
import type { Database } from '../../../store/tables.ts';
import { chosenBook } from './chosen-books.ts';
import { lastSittingOf, sittingOf } from './sittings.ts';

const RECENT_BOOKS = 12;

export type Opening = {
  values: CheckInValues;
  /** The books that it opens with come first. */
  recentBooks: BookSummary[];
  /** When a saved check-in is edited: that one, and how many its sitting has. */
  edited?: { checkIn: CheckIn; sittingSize: number };
};

/** `bookId` is a book to read again, in place of the last sitting's. */
export async function openNew(db: Database, member: Member, nowMs: number, bookId?: string): Promise<Opening> {
  const members = await listMembers(db);
  const recentBooks = await listShelf(db, member.id, { limit: RECENT_BOOKS });
  const lastSitting = await lastSittingOf(db, member.id);

  const books = await booksOnShelf(db, member.id, bookId ? [bookId] : suggestedBookIds(lastSitting, recentBooks));
  const bookChoice = bookId ? 'several' : 'suggested';
  return openingOf(newValues({ member, members, lastSitting, books, bookChoice, nowMs }), recentBooks);
}

function suggestedBookIds(lastSitting: CheckIn[], recentBooks: ShelfBook[]): string[] {
  if (lastSitting.length > 0) return lastSitting.flatMap(({ bookId }) => bookId ?? []);

  const candidates = recentBooks.length === 1 ? recentBooks : recentBooks.filter(({ status }) => status === 'reading');
  // Among several, a guess would as likely be wrong.
  return candidates.length === 1 ? candidates.map(({ id }) => id) : [];
}

/** Null if the check-in has been deleted. */
export async function openSaved(db: Database, member: Member, id: string): Promise<Opening | null> {
  const checkIn = await findDocument(db, 'checkin', id);
  if (!checkIn) return null;

  const members = await listMembers(db);
  const recentBooks = await listShelf(db, member.id, { limit: RECENT_BOOKS });
  const sitting = await sittingOf(db, member.id, checkIn);
  const [book] = await booksOnShelf(db, member.id, checkIn.bookId ? [checkIn.bookId] : []);
  const { thoughts } = thoughtsHolder(checkIn, sitting);

  const values = savedValues(checkIn, { member, members, book, thoughts });
  return { ...openingOf(values, recentBooks), edited: { checkIn, sittingSize: sitting.length } };
}

function openingOf(values: CheckInValues, recentBooks: BookSummary[]): Opening {
  return { values, recentBooks: uniqBy([...values.books, ...recentBooks], ({ id }) => id) };
}

/** In the order given. */
async function booksOnShelf(db: Database, memberId: string, bookIds: string[]): Promise<ChosenBook[]> {
  const books = sortBy(await listShelf(db, memberId, { bookIds }), [({ id }) => bookIds.indexOf(id)]);
  return Promise.all(books.map((book) => chosenBook(db, memberId, book)));
}
