import { randomUUID } from 'node:crypto';
import { addDays, instantOf, MINUTE_MS, toIso, type Day, type WallTime } from '@journal/domain/days';
import {
  shelfEntryId,
  type Book,
  type DocumentOf,
  type DocumentType,
  type FieldsOf,
  type Member,
  type ShelfStatus,
} from '@journal/domain/documents';
import { addingReaders } from '@journal/domain/readers';
import { FAMILY_ID } from '../../domain/test/builders.ts';

// Builders for the documents that a screen's test starts from.

const LONG_AGO_MS = Date.parse('2020-01-01T00:00Z');
let builtCount = 0;

/** Each is created a minute after the one before, so that lists have a known order. */
export function aDocument<T extends DocumentType>(type: T, fields: object, id: string = randomUUID()) {
  builtCount += 1;
  const createdAt = toIso(LONG_AGO_MS + builtCount * MINUTE_MS);
  return { id, type, familyId: FAMILY_ID, generation: 0, stamp: LONG_AGO_MS, createdAt, ...fields } as DocumentOf<T>;
}

export function aMember(name: string, fields: Partial<FieldsOf<'member'>> = {}) {
  return aDocument('member', { name, role: 'child', avatarKey: 'fox', ...fields });
}

export function aBook(title: string, fields: Partial<FieldsOf<'book'>> = {}) {
  return aDocument('book', { title, tags: [], ...fields });
}

export function onShelf(member: Member, book: Book, status: ShelfStatus = 'reading') {
  return aDocument('shelfEntry', { memberId: member.id, bookId: book.id, status }, shelfEntryId(member.id, book.id));
}

type CheckInOptions = Partial<FieldsOf<'checkin'>> & {
  readers?: Member[];
  book?: Book;
  start?: WallTime;
  minutes?: number;
};

/** By default Mia read for 20 minutes last night. `start` is on the clock of `utcOffsetMin`. */
export function aCheckIn(options: CheckInOptions = {}) {
  const { readers = [mia], book, start = '2027-03-01T19:00', minutes = 20, utcOffsetMin = 0, ...fields } = options;
  const startMs = instantOf(start, () => utcOffsetMin);

  return aDocument('checkin', {
    ...addingReaders(readers.map(({ id }) => id)),
    bookId: book?.id ?? null,
    startAt: toIso(startMs),
    endAt: toIso(startMs + minutes * MINUTE_MS),
    durationMin: minutes,
    utcOffsetMin,
    ...fields,
  });
}

type Evenings = Omit<CheckInOptions, 'start'> & { count: number; until?: Day };

/** A check-in at 19:00 on each of `count` days in a row. By default the last is yesterday. */
export function evenings({ count, until = '2027-03-01', ...options }: Evenings) {
  return Array.from({ length: count }, (_, index) =>
    aCheckIn({ start: `${addDays(until, index + 1 - count)}T19:00`, ...options }),
  );
}

export function anExcerpt(text: string, fields: Partial<FieldsOf<'excerpt'>> = {}) {
  return aDocument('excerpt', { memberId: mia.id, text, ...fields });
}

export function aPlan(fields: Partial<FieldsOf<'plan'>> = {}) {
  const dates = { startDate: '2027-03-01', endDate: '2027-03-30' };
  return aDocument('plan', { memberId: mia.id, dailyTargetMin: 20, ...dates, ...fields });
}

export const mia = aMember('Mia');
export const leo = aMember('Leo', { avatarKey: 'lion' });
export const dad = aMember('Dad', { role: 'parent', avatarKey: 'bear' });
export const gruffalo = aBook('The Gruffalo', { author: 'Julia Donaldson', totalPages: 32 });
