import { aCheckIn, aMember, dad, evenings, gruffalo, leo, mia, onShelf } from '../../../../test/journal.ts';
import { syncedStore } from '../../../../test/open-test-store.ts';
import { readBookDetail } from './book-detail.ts';

const book = gruffalo;

async function miasDetailWith(checkIns) {
  const { db } = await syncedStore([mia, leo, dad, book, onShelf(mia, book), ...checkIns]);
  return readBookDetail(db, { memberId: mia.id, bookId: book.id });
}

test('ratings of 5 with two co-readers, none and 3 average 4', async () => {
  const detail = await miasDetailWith([
    aCheckIn({ book, rating: 5, readers: [mia, leo, dad] }),
    aCheckIn({ book }),
    aCheckIn({ book, rating: 3 }),
  ]);

  expect(detail.averageRating).toBe(4);
});

test('a book that nobody rated has no average', async () => {
  expect((await miasDetailWith([aCheckIn({ book })])).averageRating).toBeNull();
});

test('a sibling’s rating counts, and a deleted member’s does not', async () => {
  const detail = await miasDetailWith([
    aCheckIn({ book, rating: 5, readers: [leo] }),
    aCheckIn({ book, rating: 1, readers: [aMember('Gone')] }),
  ]);

  expect(detail.averageRating).toBe(5);
});

test('the total time is the member’s own', async () => {
  const detail = await miasDetailWith([
    aCheckIn({ book, minutes: 20, readers: [mia, dad] }),
    aCheckIn({ book, minutes: 7, readers: [leo] }),
  ]);

  expect(detail.totalMin).toBe(20);
});

test('only a check-in that reached the end counts as a time read', async () => {
  const detail = await miasDetailWith([...evenings({ count: 40, book, readToEnd: true }), aCheckIn({ book })]);

  expect(detail.timesRead).toBe(40);
});

test('the page progress is from the latest check-in that noted a page', async () => {
  const detail = await miasDetailWith([
    aCheckIn({ book, start: '2027-02-01T19:00', pageTo: 30 }),
    aCheckIn({ book, start: '2027-02-02T19:00', pageTo: 12 }),
    aCheckIn({ book, start: '2027-02-03T19:00' }),
  ]);

  expect(detail.stoppedPage).toBe(12);
});

test('a book that is only on a sibling’s shelf has no detail', async () => {
  const { db } = await syncedStore([book, onShelf(leo, book)]);

  expect(await readBookDetail(db, { memberId: mia.id, bookId: book.id })).toBeNull();
});
