import * as fc from 'fast-check';
import {
  bookFields,
  checkInFields,
  DAD,
  FAMILY_ID,
  LEO,
  MIA,
  newDocument,
  shelfEntryFields,
  timeFields,
} from '../../test/builders.ts';
import { divergedBadges, divergedCheckIns } from '../../test/diverged-copies.ts';
import { addingReaders, readerIdsOf, removingReaders } from '../readers.ts';
import { deleteDocument, editDocument, putDocument, YIELDING_STAMP } from './changes.ts';
import { mergeDocuments } from './merge.ts';
import { problemWithDocument } from './validate.ts';

/** Two phones edit the same document, the second a little later. */
function afterBothEdit(document, earlier, later) {
  return mergeDocuments(editDocument(document, earlier, 2_000), editDocument(document, later, 3_000));
}

describe.each([
  ['check-ins', divergedCheckIns],
  ['badges', divergedBadges],
])('merging any %s', (_, copies) => {
  const always = (check) =>
    fc.assert(
      fc.property(copies, (all) => void check(...all)),
      { numRuns: 500 },
    );

  test('gives the same result in either order', async () => {
    await always((a, b) => expect(mergeDocuments(a, b)).toEqual(mergeDocuments(b, a)));
  });

  test('gives the same result however three copies are paired', async () => {
    await always((a, b, c) =>
      expect(mergeDocuments(mergeDocuments(a, b), c)).toEqual(mergeDocuments(a, mergeDocuments(b, c))),
    );
  });

  test('changes nothing when it is repeated', async () => {
    await always((a, b) => expect(mergeDocuments(mergeDocuments(a, b), b)).toEqual(mergeDocuments(a, b)));
  });

  test('leaves a copy that meets itself as it was', async () => {
    await always((a) => expect(mergeDocuments(a, structuredClone(a))).toEqual(a));
  });
});

describe('fields', () => {
  const book = newDocument('book', bookFields({ author: 'Keats' }));

  test('edits of different fields both survive', () => {
    expect(afterBothEdit(book, { title: 'Snow' }, { totalPages: 32 })).toMatchObject({ title: 'Snow', totalPages: 32 });
  });

  test('the later edit of one field wins', () => {
    expect(afterBothEdit(book, { title: 'A' }, { title: 'B' }).title).toBe('B');
  });

  test('clearing a field is an edit like any other', () => {
    expect(afterBothEdit(book, { author: 'E. J. Keats' }, { author: null }).author).toBeNull();
  });

  test('a field from a newer app survives an edit by an older one', () => {
    expect(afterBothEdit(book, { series: { part: 2 } }, { title: 'Snow' }).series).toEqual({ part: 2 });
  });

  test('a type from a newer app merges field by field too', () => {
    const sticker = newDocument('sticker', { shape: 'star', color: 'red' });

    expect(afterBothEdit(sticker, { shape: 'moon' }, { color: 'blue' })).toMatchObject({
      shape: 'moon',
      color: 'blue',
    });
  });
});

describe('fields that are valid only together', () => {
  test('valid check-ins always merge into a valid one', async () => {
    await fc.assert(fc.property(divergedCheckIns, ([a, b]) => !problemWithDocument(mergeDocuments(a, b), FAMILY_ID)));
  });

  test('the times of a check-in come from one phone', () => {
    const startsLater = timeFields('2027-03-02T19:15Z', 5);
    const endsSooner = timeFields('2027-03-02T19:00Z', 10);

    expect(afterBothEdit(newDocument('checkin', checkInFields()), startsLater, endsSooner)).toMatchObject(endsSooner);
  });

  test('a page range comes from one phone', () => {
    const checkIn = newDocument('checkin', checkInFields({ pageFrom: 1, pageTo: 50 }));

    expect(afterBothEdit(checkIn, { pageFrom: 40 }, { pageTo: 10 })).toMatchObject({ pageFrom: 1, pageTo: 10 });
  });

  test("a plan's dates come from one phone", () => {
    const plan = newDocument('plan', { startDate: '2027-03-01', endDate: '2027-03-31' });

    const merged = afterBothEdit(plan, { startDate: '2027-03-20' }, { endDate: '2027-03-10' });

    expect(merged).toMatchObject({ startDate: '2027-03-01', endDate: '2027-03-10' });
  });
});

describe('readers', () => {
  test('of two phones that each remove a reader, neither is ignored', () => {
    const checkIn = newDocument('checkin', checkInFields(addingReaders([LEO, DAD])));

    expect(readerIdsOf(afterBothEdit(checkIn, removingReaders([LEO]), removingReaders([DAD])))).toEqual([MIA]);
  });

  test('of two phones that each add a reader, neither is ignored', () => {
    const merged = afterBothEdit(newDocument('checkin', checkInFields()), addingReaders([LEO]), addingReaders([DAD]));

    expect(readerIdsOf(merged)).toEqual([MIA, LEO, DAD]);
  });
});

describe('tombstones', () => {
  const book = newDocument('book', bookFields());
  const tombstone = deleteDocument(book, 2_000);
  const addedAgain = putDocument(tombstone, book, bookFields({ title: 'Again' }), 5);

  test('a later edit does not undelete', () => {
    expect(mergeDocuments(editDocument(book, { title: 'Snow' }, 9_000), tombstone)).toEqual(tombstone);
  });

  test('a document written afresh beats its tombstone, whatever the clock says', () => {
    expect(mergeDocuments(tombstone, addedAgain)).toEqual(addedAgain);
  });

  test('a document written afresh takes nothing from before the delete', () => {
    expect(mergeDocuments(editDocument(book, { author: 'Keats' }, 9_000), addedAgain)).toEqual(addedAgain);
  });
});

test('a badge keeps the earlier date, even when that was written first', () => {
  const first = newDocument('badge', { earnedAt: '2027-03-01T19:00:00.000Z' }, 1_000);
  const second = newDocument('badge', { earnedAt: '2027-03-05T19:00:00.000Z' }, 2_000);

  expect(mergeDocuments(second, first).earnedAt).toBe(first.earnedAt);
});

describe('automatic shelving', () => {
  const anyClockMs = fc.integer({ min: 1, max: 5_000 });
  const wanted = newDocument('shelfEntry', shelfEntryFields({ status: 'want' }), 2_500);
  const reading = editDocument(wanted, { status: 'reading' }, YIELDING_STAMP);

  test('replaces the status that it found', () => {
    expect(mergeDocuments(wanted, reading).status).toBe('reading');
  });

  test('never beats the status with which someone shelved the book meanwhile', async () => {
    const automatic = newDocument('shelfEntry', shelfEntryFields({ status: 'reading' }), YIELDING_STAMP);
    const chosenAt = (nowMs) => newDocument('shelfEntry', shelfEntryFields({ status: 'want' }), nowMs);

    await fc.assert(fc.property(anyClockMs, (nowMs) => mergeDocuments(automatic, chosenAt(nowMs)).status === 'want'));
  });

  test('never beats a change of status made meanwhile, even by a slow clock', async () => {
    const automatic = editDocument(reading, { status: 'finished' }, YIELDING_STAMP);
    const chosenAt = (nowMs) => editDocument(wanted, { status: 'paused' }, nowMs);

    await fc.assert(fc.property(anyClockMs, (nowMs) => mergeDocuments(automatic, chosenAt(nowMs)).status === 'paused'));
  });
});
