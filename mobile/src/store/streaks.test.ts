import { evenings, mia } from '../../test/journal.ts';
import { syncedStore } from '../../test/open-test-store.ts';
import { currentStreakOf } from './streaks.ts';

test.each([0, 1, 99, 100, 101, 400])('a streak of %i days up to yesterday is counted in full', async (count) => {
  const { db } = await syncedStore(evenings({ count }));

  expect(await currentStreakOf(db, mia.id, '2027-03-02')).toBe(count);
});
