import { difference } from 'es-toolkit/array';
import { MINUTE_MS, type Zone } from '../days.ts';
import type { CheckIn, FieldsOf } from '../documents.ts';
import { addingReaders, readerIdsOf, removingReaders } from '../readers.ts';
import { changedFields } from '../sync/changes.ts';
import type { SittingBook, Sitting } from './form.ts';
import { lengthMinOf, spanOf, timeFieldsOf, type Span } from './span.ts';

type CheckInFields = FieldsOf<'checkin'>;
type ReadingFields = Omit<CheckInFields, 'createdAt' | 'sittingId' | 'thoughts'>;
type BookFields = Pick<CheckInFields, 'bookId' | 'readToEnd' | 'pageFrom' | 'pageTo' | 'rating'>;

type Logging = { zone: Zone; sittingId: string; createdAt: string };

/** One check-in a book, back to back. The first holds the thoughts. */
export function checkInsOf(sitting: Sitting, { zone, sittingId, createdAt }: Logging): CheckInFields[] {
  const { span, books, thoughts } = sitting;
  if (books.length <= 1) return [{ ...readingFieldsOf(sitting, zone), thoughts, createdAt }];

  return books.map((book, index) => ({
    ...readingFieldsOf({ ...sitting, books: [book], span: shareOf(span, index, books.length) }, zone),
    thoughts: index === 0 ? thoughts : null,
    sittingId,
    createdAt,
  }));
}

/** Whole minutes that add up, with the spare ones going to the first books: 20 are 7 + 7 + 6. */
function shareOf(span: Span, index: number, count: number): Span {
  const eachMin = Math.floor(lengthMinOf(span) / count);
  const spareMin = lengthMinOf(span) % count;
  const startOf = (place: number): number => span.startMs + (place * eachMin + Math.min(place, spareMin)) * MINUTE_MS;

  return { startMs: startOf(index), endMs: startOf(index + 1) };
}

function readingFieldsOf(sitting: Sitting, zone: Zone): ReadingFields {
  const { span, readerIds, mode } = sitting;
  return { ...timeFieldsOf(span, zone), ...addingReaders(readerIds), ...bookFieldsOf(sitting), mode };
}

function bookFieldsOf({ books, pageFrom, pageTo, rating }: Sitting): BookFields {
  const book: SittingBook | undefined = books[0];
  return { bookId: book?.id ?? null, readToEnd: book?.readToEnd ?? null, pageFrom, pageTo, rating };
}

/** What an edit changed in its one check-in. The thoughts are apart, since they belong to the whole sitting. */
export function editedFields(opened: Sitting, saved: Sitting, zone: Zone): Partial<CheckInFields> {
  const savedFields = { ...removingReaders(opened.readerIds), ...readingFieldsOf(saved, zone) };
  const changes = changedFields(readingFieldsOf(opened, zone), savedFields);

  // The editor showed nothing of an unknown book, so its pages and mark would otherwise pass to the new one unseen.
  return 'bookId' in changes ? { ...changes, ...bookFieldsOf(saved) } : changes;
}

/** What the same edit changes in another book of the sitting: who read, how, and when. */
export function sharedChanges(other: CheckIn, opened: Sitting, saved: Sitting, zone: Zone): Partial<CheckInFields> {
  // The books stay back to back: earlier ones follow the edited one's start, and later ones its end.
  const { startMs, endMs } = spanOf(other);
  const followed = startMs < opened.span.startMs ? 'startMs' : 'endMs';
  const movedMs = saved.span[followed] - opened.span[followed];
  const times = movedMs === 0 ? {} : timeFieldsOf({ startMs: startMs + movedMs, endMs: endMs + movedMs }, zone);

  return {
    ...times,
    ...addingReaders(difference(saved.readerIds, opened.readerIds)),
    ...removingReaders(difference(opened.readerIds, saved.readerIds)),
    ...changedFields({ mode: opened.mode }, { mode: saved.mode }),
  };
}

/** The clock that a check-in was logged by. The phone's own is preferred, since it knows when clocks change. */
export function zoneOf({ startAt, utcOffsetMin }: CheckIn, phoneZone: Zone): Zone {
  return phoneZone(Date.parse(startAt)) === utcOffsetMin ? phoneZone : () => utcOffsetMin;
}

/** Where the thoughts of a check-in's sitting are, or will be once there are any. */
export function thoughtsHolder(checkIn: CheckIn, sitting: CheckIn[]): CheckIn {
  return [checkIn, ...sitting].find(({ thoughts }) => thoughts) ?? checkIn;
}

/** Where the thoughts go when the check-in that holds them is deleted, so that these readers still see them. */
export function thoughtsHeir(checkIn: CheckIn, sitting: CheckIn[], readerIds: string[]): CheckIn | undefined {
  if (!checkIn.thoughts) return undefined;
  return sitting.find((other) => !other.thoughts && readerIds.every((id) => readerIdsOf(other).includes(id)));
}
