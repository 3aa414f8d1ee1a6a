import { aBook, aCheckIn, dad, evenings, gruffalo, leo, mia, onShelf } from '../../test/journal.ts';
import { syncedStore } from '../../test/open-test-store.ts';
import { readAnnualReport } from './annual-report.ts';

const matilda = aBook('Matilda');
const FAMILY = [mia, leo, dad, gruffalo, matilda, onShelf(mia, gruffalo), onShelf(mia, matilda)];

async function reportOf(checkIns, family = FAMILY) {
  const { db } = await syncedStore([...family, ...checkIns]);
  return readAnnualReport(db, mia.id, 2027);
}

function readToEnd(book, times) {
  return Array.from({ length: times }, () => aCheckIn({ book, readToEnd: true }));
}

test('a year with no check-ins has no report', async () => {
  expect(await reportOf([aCheckIn({ start: '2026-12-31T23:50' })])).toBeNull();
});

test('a tie for the most-read book goes to the one with more check-ins', async () => {
  const twice = [10, 10].map((minutes) => aCheckIn({ book: gruffalo, minutes }));

  const report = await reportOf([aCheckIn({ book: matilda, minutes: 20 }), ...twice]);

  expect(report.mostReadBook.title).toBe('The Gruffalo');
});

test('an unknown book is never the most-read', async () => {
  const report = await reportOf([aCheckIn({ minutes: 90 }), aCheckIn({ book: matilda, minutes: 5 })]);

  expect(report.mostReadBook.title).toBe('Matilda');
});

test('a book that is only on a brother’s shelf adds minutes, but is not counted as a book', async () => {
  const report = await reportOf([aCheckIn({ book: matilda, minutes: 20 })], [mia, matilda, onShelf(leo, matilda)]);

  expect(report).toMatchObject({ totalMin: 20, bookCount: 0, mostReadBook: null });
});

test('a book read many times counts as one book', async () => {
  expect((await reportOf(readToEnd(gruffalo, 3))).bookCount).toBe(1);
});

test('the most re-read book is the one most often read to the end', async () => {
  const longRead = aCheckIn({ book: matilda, minutes: 300 });

  const report = await reportOf([longRead, ...readToEnd(matilda, 2), ...readToEnd(gruffalo, 3)]);

  expect(report.mostRereadBook).toMatchObject({ title: 'The Gruffalo', timesReadToEnd: 3 });
});

test('a book finished once was not re-read', async () => {
  expect((await reportOf(readToEnd(gruffalo, 1))).mostRereadBook).toBeNull();
});

test('a streak across New Year counts only this year’s days', async () => {
  const report = await reportOf(evenings({ count: 10, until: '2027-01-04' }));

  expect(report.longestStreak).toEqual({ from: '2027-01-01', to: '2027-01-04', dayCount: 4 });
});

test('the best month is the one with the most minutes, not the most check-ins', async () => {
  const january = evenings({ count: 3, until: '2027-01-10', minutes: 10 });

  const report = await reportOf([...january, aCheckIn({ start: '2027-02-28T19:00', minutes: 31 })]);

  expect(report.bestMonth).toMatchObject({ from: '2027-02-01', minutes: 31 });
});

describe('whom they read with most', () => {
  const checkIns = [aCheckIn({ readers: [mia, leo, dad], minutes: 20 }), aCheckIn({ readers: [mia, dad], minutes: 5 })];

  test('is whoever shared the most minutes', async () => {
    expect((await reportOf(checkIns)).companion).toEqual({ member: dad, minutes: 25 });
  });

  test('is never a deleted member', async () => {
    const report = await reportOf(checkIns, [mia, leo, { ...dad, deleted: true }]);

    expect(report.companion).toEqual({ member: leo, minutes: 20 });
  });
});
