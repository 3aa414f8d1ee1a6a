import { MINUTE_MS, toIso } from '../src/days.ts';
import type { FieldsOf } from '../src/documents.ts';
import { addingReaders } from '../src/readers.ts';
import { putDocument } from '../src/sync/changes.ts';
import type { Fields, SyncedDocument } from '../src/sync/envelope.ts';

/** A valid UUID that is easy to tell from the others in a failure. */
export function idNumbered(number: number): string {
  return `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
}

export const FAMILY_ID = idNumbered(1);
export const MIA = idNumbered(11);
export const LEO = idNumbered(12);
export const DAD = idNumbered(13);
export const BOOK_ID = idNumbered(21);

const createdAt = '2027-03-02T20:00:00.000Z';

export function bookFields(fields: Partial<FieldsOf<'book'>> = {}): FieldsOf<'book'> {
  return { title: 'The Snowy Day', tags: [], createdAt, ...fields };
}

/** The fields of a check-in that are valid only together. */
export function timeFields(startAt: string, durationMin: number) {
  const startMs = Date.parse(startAt);
  return { startAt: toIso(startMs), endAt: toIso(startMs + durationMin * MINUTE_MS), utcOffsetMin: 0, durationMin };
}

/** Mia reads for 20 minutes. */
export function checkInFields(fields: Fields = {}): FieldsOf<'checkin'> {
  return { ...timeFields('2027-03-02T19:00Z', 20), ...addingReaders([MIA]), createdAt, ...fields };
}

export function shelfEntryFields(fields: Partial<FieldsOf<'shelfEntry'>> = {}): FieldsOf<'shelfEntry'> {
  return { memberId: MIA, bookId: BOOK_ID, status: 'want', createdAt, ...fields };
}

export function newDocument(type: string, fields: Fields, nowMs = 1_000, id = idNumbered(99)): SyncedDocument {
  return putDocument(undefined, { id, type, familyId: FAMILY_ID }, fields, nowMs);
}
