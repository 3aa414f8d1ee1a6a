import { aCheckIn, dad, evenings, leo, mia } from '../../../../test/journal.ts';
import { syncedStore } from '../../../../test/open-test-store.ts';
import { compareMembers, minutesByHour, readModesByMonth, readStreakHistory } from './queries.ts';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };

test('a whole check-in counts in the hour that it started', async () => {
  const { db } = await syncedStore([aCheckIn({ start: '2027-03-01T19:50', minutes: 30 })]);

  expect((await minutesByHour(db, mia.id, MARCH)).slice(19, 21)).toEqual([30, 0]);
});

test('a shared check-in counts in full for each of its readers', async () => {
  const { db } = await syncedStore([mia, leo, dad, aCheckIn({ readers: [mia, dad], minutes: 20 })]);

  const { members } = await compareMembers(db, MARCH);

  expect(members.map(({ minutes }) => minutes)).toEqual([20, 0, 20]);
});

test('a shared check-in counts once for the family', async () => {
  const { db } = await syncedStore([
    mia,
    dad,
    aCheckIn({ readers: [mia, dad], minutes: 20 }),
    aCheckIn({ minutes: 20 }),
  ]);

  expect((await compareMembers(db, MARCH)).familyMin).toBe(40);
});

test('what a deleted member read alone is not in the family’s total', async () => {
  const { db } = await syncedStore([mia, { ...leo, deleted: true }, aCheckIn({ readers: [leo] })]);

  expect((await compareMembers(db, MARCH)).familyMin).toBe(0);
});

test('streak history lists the three longest streaks', async () => {
  const streaks = [2, 5, 3, 4].flatMap((count, index) => evenings({ count, until: `2026-0${index + 1}-20` }));
  const { db } = await syncedStore(streaks);

  const { longest } = await readStreakHistory(db, mia.id, '2027-03-02');

  expect(longest.map(({ dayCount }) => dayCount)).toEqual([5, 4, 3]);
});

test('reading back and reading alone are the child’s own share of a month', async () => {
  const minutesByMode = { 'read-to': 40, together: 30, 'read-back': 20, alone: 10 };
  const { db } = await syncedStore(Object.entries(minutesByMode).map(([mode, minutes]) => aCheckIn({ mode, minutes })));

  expect(await readModesByMonth(db, mia.id, MARCH)).toMatchObject([{ month: '2027-03-01', ownPercent: 30 }]);
});

test('a check-in that does not say how it was read changes no share', async () => {
  const { db } = await syncedStore([aCheckIn({ mode: 'alone', minutes: 10 }), aCheckIn({ minutes: 90 })]);

  expect(await readModesByMonth(db, mia.id, MARCH)).toMatchObject([{ ownPercent: 100 }]);
});
