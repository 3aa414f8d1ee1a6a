import { newValues, savedValues } from '@journal/domain/check-in/defaults';
import { thoughtsHolder } from '@journal/domain/check-in/sitting';
import type { CheckInValues, ChosenBook } from '@journal/domain/check-in/values';
import type { CheckIn, Member } from '@journal/domain/documents';
import { readerIdsOf } from '@journal/domain/readers';
import { sortBy, uniqBy } from 'es-toolkit/array';
import { findDocument } from '../../../store/documents.ts';
import { listMembers } from '../../../store/members.ts';
import { listReadings } from '../../../store/readings.ts';
import { listShelf, type BookSummary, type ShelfBook } from '../../../store/shelf.ts';
import { sittingOf } from '../../../store/sittings.ts';
import type { Database } from '../../../store/tables.ts';
import { chosenBook } from './chosen-books.ts';

const RECENT_BOOKS = 12;

/** A saved check-in, and every one of its sitting, itself included. */
export type Edited = { checkIn: CheckIn; sitting: CheckIn[] };

export type Opening = {
  member: Member;
  values: CheckInValues;
  /** The books that it opens with come first. */
  recentBooks: BookSummary[];
  edited?: Edited;
};

/** `bookId` is a book to read again, in place of the last sitting's. */
export async function openNew(db: Database, member: Member, nowMs: number, bookId?: string): Promise<Opening> {
  const members = await listMembers(db);
  const recentBooks = await listShelf(db, member.id, { limit: RECENT_BOOKS });
  const [latest] = await listReadings(db, member.id, { limit: 1 });
  const lastSitting = latest ? await sittingOf(db, member.id, latest.checkIn) : [];

  const books = await booksOnShelf(db, member.id, bookId ? [bookId] : suggestedBookIds(lastSitting, recentBooks));
  const bookChoice = bookId ? 'several' : 'suggested';
  return openingOf(member, newValues({ member, members, lastSitting, books, bookChoice, nowMs }), recentBooks);
}

function suggestedBookIds(lastSitting: CheckIn[], recentBooks: ShelfBook[]): string[] {
  if (lastSitting.length > 0) return lastSitting.flatMap(({ bookId }) => bookId ?? []);

  const candidates = recentBooks.length === 1 ? recentBooks : recentBooks.filter(({ status }) => status === 'reading');
  // Among several, a guess would as likely be wrong.
  return candidates.length === 1 ? candidates.map(({ id }) => id) : [];
}

/** As the viewer sees it, or another reader if the viewer is not one. Null if it, or its every reader, is deleted. */
export async function openSaved(db: Database, viewer: Member, id: string): Promise<Opening | null> {
  const checkIn = await findDocument(db, 'checkin', id);
  const members = await listMembers(db);
  const readerIds = readerIdsOf(checkIn ?? {});
  const member = [viewer, ...members].find((candidate) => readerIds.includes(candidate.id));
  if (!checkIn || !member) return null;

  const recentBooks = await listShelf(db, member.id, { limit: RECENT_BOOKS });
  const sitting = await sittingOf(db, member.id, checkIn);
  const [book] = await booksOnShelf(db, member.id, checkIn.bookId ? [checkIn.bookId] : []);
  const { thoughts } = thoughtsHolder(checkIn, sitting);

  const values = savedValues(checkIn, { member, members, book, thoughts });
  return { ...openingOf(member, values, recentBooks), edited: { checkIn, sitting } };
}

function openingOf(member: Member, values: CheckInValues, recentBooks: BookSummary[]): Opening {
  return { member, values, recentBooks: uniqBy([...values.books, ...recentBooks], ({ id }) => id) };
}

/** In the order given. */
async function booksOnShelf(db: Database, memberId: string, bookIds: string[]): Promise<ChosenBook[]> {
  const books = sortBy(await listShelf(db, memberId, { bookIds }), [({ id }) => bookIds.indexOf(id)]);
  return Promise.all(books.map((book) => chosenBook(db, memberId, book)));
}
