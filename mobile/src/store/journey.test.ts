import { aCheckIn, evenings, gruffalo, leo, mia } from '../../test/journal.ts';
import { syncedStore } from '../../test/open-test-store.ts';
import { readJourney } from './journey.ts';

async function journeyOfMia(journal) {
  return readJourney((await syncedStore(journal)).db, mia.id);
}

async function daysReached(journal) {
  return (await journeyOfMia(journal)).steps.map(({ reachedOn }) => reachedOn);
}

test('each level has the day on which the minutes reached it', async () => {
  const days = await daysReached(evenings({ count: 13, until: '2027-01-13', minutes: 100 }));

  expect(days).toEqual(['2027-01-01', '2027-01-03', '2027-01-12', null, null]);
});

test('before the first check-in no level has a day', async () => {
  expect(await daysReached([])).toEqual([null, null, null, null, null]);
});

test('a level is dated by the clock of the phone that logged it', async () => {
  const inLosAngeles = aCheckIn({ start: '2025-12-31T19:30', utcOffsetMin: -480, minutes: 300 });

  const [, sprout] = await daysReached([inLosAngeles]);

  expect(sprout).toBe('2025-12-31');
});

test('each reading to the end counts as a book, re-reads included', async () => {
  const journal = [true, true, false].map((readToEnd) => aCheckIn({ book: gruffalo, readToEnd }));

  expect((await journeyOfMia(journal)).booksReadToEnd).toBe(2);
});

test('a brother’s books are not counted', async () => {
  const journal = [aCheckIn({ readers: [leo], book: gruffalo, readToEnd: true })];

  expect((await journeyOfMia(journal)).booksReadToEnd).toBe(0);
});
