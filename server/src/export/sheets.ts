import { basename } from 'node:path';
import { localStartOf, wallTimeAt } from '@journal/domain/days';
import type { CheckIn, Excerpt, ReadingMode, ShelfEntry, ShelfStatus } from '@journal/domain/documents';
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
export const BOOK_COLUMNS: Columns<ShelfEntry & Names> = {
  Title: ({ book }) => book?.title,
  Author: ({ book }) => book?.author,
  Publisher: ({ book }) => book?.publisher,
  // Without a hyphen, a spreadsheet takes it for a number and saves it as 9.78E+12.
  ISBN: ({ book }) => book?.isbn?.replace(/^\d{3}/, '$&-'),
  Pages: ({ book }) => book?.totalPages,
  Tags: ({ book }) => book?.tags.join(', '),
  Status: (entry) => STATUS_WORDS[entry.status],
  Reader: (entry) => entry.readers,
};

/** A shared check-in is one row, so the minutes add up to the family's total. */
export const CHECK_IN_COLUMNS: Columns<CheckIn & Names> = {
  Date: (checkIn) => localStartOf(checkIn).day,
  Started: (checkIn) => clockTime(checkIn.startAt, checkIn.utcOffsetMin),
  Finished: (checkIn) => clockTime(checkIn.endAt, checkIn.utcOffsetMin),
  Minutes: (checkIn) => checkIn.durationMin,
  Readers: (checkIn) => checkIn.readers,
  Title: (checkIn) => checkIn.book?.title ?? UNKNOWN_BOOK,
  Author: (checkIn) => checkIn.book?.author,
  'How they read': (checkIn) => checkIn.mode && MODE_WORDS[checkIn.mode],
  'Read to the end': (checkIn) => (checkIn.readToEnd ? 'Yes' : 'No'),
  'From page': (checkIn) => checkIn.pageFrom,
  'To page': (checkIn) => checkIn.pageTo,
  Rating: (checkIn) => checkIn.rating,
  Thoughts: (checkIn) => checkIn.thoughts,
};

export const EXCERPT_COLUMNS: Columns<Excerpt & Names> = {
  'Saved (UTC)': (excerpt) => excerpt.createdAt.slice(0, 16).replace('T', ' '),
  Reader: (excerpt) => excerpt.readers,
  Title: (excerpt) => excerpt.bookId && (excerpt.book?.title ?? UNKNOWN_BOOK),
  Author: (excerpt) => excerpt.book?.author,
  Page: (excerpt) => excerpt.page,
  Excerpt: (excerpt) => excerpt.text,
  Note: (excerpt) => excerpt.note,
  Photo: (excerpt) => excerpt.photoKey && photoPathInZip(excerpt.photoKey),
};

function clockTime(instant: string, utcOffsetMin: number): string {
  return wallTimeAt(Date.parse(instant), () => utcOffsetMin).slice(11);
}
