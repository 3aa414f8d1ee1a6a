import { randomUUID } from 'node:crypto';
import { addDays, dayAt, eachDay, instantOf, MINUTE_MS, toIso, type Day, type Zone } from '@journal/domain/days';
import { shelfEntryId, type DocumentType, type FieldsOf, type ShelfStatus } from '@journal/domain/documents';
import { addingReaders } from '@journal/domain/readers';
import { putDocument } from '@journal/domain/sync/changes';
import type { SyncedDocument } from '@journal/domain/sync/envelope';
import { memoize, sortBy, sumBy, uniq } from 'es-toolkit';
import { MIA_WANTS } from './chapter-books.ts';
import { chapterSittings, type SamplePlan } from './chapter-sittings.ts';
import { pictureBookSittings } from './picture-book-sittings.ts';
import type { SampleBook } from './picture-books.ts';
import type { MemberName, Reading, Sitting } from './sitting.ts';
import { EXCERPTS } from './words.ts';

const HISTORY_DAYS = 425;

const MEMBERS = [
  { name: 'Mia', role: 'child', avatarKey: 'fox', age: 8 },
  { name: 'Leo', role: 'child', avatarKey: 'lion', age: 3 },
  { name: 'Mum', role: 'parent', avatarKey: 'owl', age: undefined },
  { name: 'Dad', role: 'parent', avatarKey: 'bear', age: undefined },
] as const;

type Draft = { id: string; type: DocumentType; fields: { createdAt: string } };
type TimedReading = Reading & { sitting: Sitting; sittingId?: string; startMs: number; endMs: number };

/** The same member or book always gets the same id. Ids need only differ within one family. */
const idOf = memoize<(thing: MemberName | SampleBook) => string>(() => randomUUID());

/** Fourteen months of a family's reading, up to `nowMs`. There are no badges: the phone awards them from this. */
export function sampleDocuments(familyId: string, nowMs: number, zone: Zone): SyncedDocument[] {
  const today = dayAt(nowMs, zone);
  const firstDay = addDays(today, -HISTORY_DAYS);
  const days = eachDay(firstDay, today);
  const plans = [
    { dailyTargetMin: 15, startDate: addDays(today, -90), endDate: addDays(today, -70) },
    { dailyTargetMin: 20, startDate: addDays(today, -11), endDate: addDays(today, 18) },
  ];

  const sittings = [...pictureBookSittings(days), ...chapterSittings(days, plans)];
  const timed = sittings.flatMap((sitting) => timeReadings(sitting, zone));
  const readings = sortBy(timed, ['startMs']).filter((reading) => reading.endMs <= nowMs);

  const drafts = [
    ...members(firstDay, today),
    ...booksAndShelves(readings, Date.parse(addDays(today, -20))),
    ...readings.map((reading) => checkIn(reading, zone)),
    ...excerpts(readings),
    ...plans.map(plan),
  ];
  return drafts.map(({ id, type, fields }) =>
    putDocument(undefined, { id, type, familyId }, fields, Date.parse(fields.createdAt)),
  );
}

function draft<Type extends DocumentType>(
  type: Type,
  id: string,
  createdMs: number,
  fields: Omit<FieldsOf<Type>, 'createdAt'>,
): Draft {
  return { id, type, fields: { ...fields, createdAt: toIso(createdMs) } };
}

function timeReadings(sitting: Sitting, zone: Zone): TimedReading[] {
  const midnightMs = instantOf(`${sitting.day}T00:00`, zone);
  const sittingId = sitting.readings.length > 1 ? randomUUID() : undefined;

  return sitting.readings.map((reading, index) => {
    const earlierMin = sumBy(sitting.readings.slice(0, index), (earlier) => earlier.durationMin);
    const startMs = midnightMs + (sitting.startMin + earlierMin) * MINUTE_MS;
    return { ...reading, sitting, sittingId, startMs, endMs: startMs + reading.durationMin * MINUTE_MS };
  });
}

function members(firstDay: Day, today: Day): Draft[] {
  const thisYear = new Date(today).getUTCFullYear();

  return MEMBERS.map(({ age, ...member }, index) =>
    draft('member', idOf(member.name), Date.parse(firstDay) + index * MINUTE_MS, {
      ...member,
      birthYear: age && thisYear - age,
    }),
  );
}

function checkIn({ book, sitting, startMs, endMs, ...details }: TimedReading, zone: Zone): Draft {
  return draft('checkin', randomUUID(), endMs, {
    ...details,
    ...addingReaders(sitting.readers.map(idOf)),
    bookId: book && idOf(book),
    mode: sitting.mode,
    startAt: toIso(startMs),
    endAt: toIso(endMs),
    utcOffsetMin: zone(startMs),
  });
}

function booksAndShelves(readings: TimedReading[], wantedMs: number): Draft[] {
  const drafts = MIA_WANTS.flatMap((book) => [
    draft('book', idOf(book), wantedMs, book),
    shelfEntry('Mia', book, 'want', wantedMs),
  ]);

  for (const [book, ofBook] of Map.groupBy(readings, (reading) => reading.book)) {
    if (!book) continue;

    const addedMs = Math.min(...ofBook.map((reading) => reading.startMs));
    const status = ofBook.some((reading) => reading.readToEnd) ? 'finished' : 'reading';
    const readers = uniq(ofBook.flatMap((reading) => reading.sitting.readers));
    drafts.push(draft('book', idOf(book), addedMs, book));
    drafts.push(...readers.map((reader) => shelfEntry(reader, book, status, addedMs)));
  }
  return drafts;
}

function shelfEntry(reader: MemberName, book: SampleBook, status: ShelfStatus, addedMs: number): Draft {
  const [memberId, bookId] = [idOf(reader), idOf(book)];
  return draft('shelfEntry', shelfEntryId(memberId, bookId), addedMs, { memberId, bookId, status });
}

/** Each is saved by the child who first reached its page. */
function excerpts(readings: TimedReading[]): Draft[] {
  return EXCERPTS.flatMap(({ book, ...excerpt }) => {
    const reading = readings.find((each) => each.book === book && (each.pageTo ?? Infinity) >= excerpt.page);
    const child = reading?.sitting.readers[0];
    if (!child) return [];

    return draft('excerpt', randomUUID(), reading.endMs, { ...excerpt, memberId: idOf(child), bookId: idOf(book) });
  });
}

function plan(fields: SamplePlan): Draft {
  return draft('plan', randomUUID(), Date.parse(fields.startDate), { ...fields, memberId: idOf('Mia') });
}
