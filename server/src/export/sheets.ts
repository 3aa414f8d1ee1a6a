import { basename } from 'node:path';
import { localStartOf, wallTimeAt } from '@journal/domain/days';
import type { Book, CheckIn, Excerpt, ReadingMode, ShelfEntry, ShelfStatus } from '@journal/domain/documents';
import { readerIdsOf } from '@journal/domain/readers';
import type { Columns } from './csv.ts';
import type { Names } from './names.ts';

const UNKNOWN_BOOK = 'Unknown book';

const STATUS_WORDS: Record<ShelfStatus, string> = {
  reading: 'Reading',
  want: 'Want to read',
  finished: 'Finished',
  paused: 'Paused',
};

const MODE_WORDS: Record<ReadingMode, string> = {
  'read-to': 'Read to',
  together: 'Read together',
  'read-back': 'Read back',
  alone: 'Read alone',
};

export function photoPathInZip(photoKey: string): string {
  return `photos/${basename(photoKey)}`;
}

/** A row for each shelf that a book is on. The headings are ones that the app's import knows. */
export function bookColumns(names: Names): Columns<ShelfEntry> {
  const bookOf = (entry: ShelfEntry): Book | undefined => names.book(entry.bookId, [entry.memberId]);
  return {
    Title: (entry) => bookOf(entry)?.title,
    Author: (entry) => bookOf(entry)?.author,
    Publisher: (entry) => bookOf(entry)?.publisher,
    // Without a hyphen, a spreadsheet takes it for a number and saves it as 9.78E+12.
    ISBN: (entry) => bookOf(entry)?.isbn?.replace(/^\d{3}/, '$&-'),
    Pages: (entry) => bookOf(entry)?.totalPages,
    Tags: (entry) => bookOf(entry)?.tags.join(', '),
    Status: (entry) => STATUS_WORDS[entry.status],
    Reader: (entry) => names.members([entry.memberId]),
  };
}

/** A shared check-in is one row, so the minutes add up to the family's total. */
export function checkInColumns(names: Names): Columns<CheckIn> {
  const bookOf = (checkIn: CheckIn): Book | undefined => names.book(checkIn.bookId, readerIdsOf(checkIn));
  return {
    Date: (checkIn) => localStartOf(checkIn).day,
    Started: (checkIn) => clockTime(checkIn.startAt, checkIn.utcOffsetMin),
    Finished: (checkIn) => clockTime(checkIn.endAt, checkIn.utcOffsetMin),
    Minutes: (checkIn) => checkIn.durationMin,
    Readers: (checkIn) => names.members(readerIdsOf(checkIn)),
    Title: (checkIn) => bookOf(checkIn)?.title ?? UNKNOWN_BOOK,
    Author: (checkIn) => bookOf(checkIn)?.author,
    'How they read': (checkIn) => checkIn.mode && MODE_WORDS[checkIn.mode],
    'Read to the end': (checkIn) => (checkIn.readToEnd ? 'Yes' : 'No'),
    'From page': (checkIn) => checkIn.pageFrom,
    'To page': (checkIn) => checkIn.pageTo,
    Rating: (checkIn) => checkIn.rating,
    Thoughts: (checkIn) => checkIn.thoughts,
  };
}

export function excerptColumns(names: Names): Columns<Excerpt> {
  const bookOf = (excerpt: Excerpt): Book | undefined => names.book(excerpt.bookId, [excerpt.memberId]);
  return {
    'Saved (UTC)': (excerpt) => excerpt.createdAt.slice(0, 16).replace('T', ' '),
    Reader: (excerpt) => names.members([excerpt.memberId]),
    Title: (excerpt) => excerpt.bookId && (bookOf(excerpt)?.title ?? UNKNOWN_BOOK),
    Author: (excerpt) => bookOf(excerpt)?.author,
    Page: (excerpt) => excerpt.page,
    Excerpt: (excerpt) => excerpt.text,
    Note: (excerpt) => excerpt.note,
    Photo: (excerpt) => excerpt.photoKey && photoPathInZip(excerpt.photoKey),
  };
}

function clockTime(instant: string, utcOffsetMin: number): string {
  return wallTimeAt(Date.parse(instant), () => utcOffsetMin).slice(11);
}
