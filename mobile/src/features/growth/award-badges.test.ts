import { aCheckIn, anExcerpt, evenings, leo, mia } from '../../../test/journal.ts';
import { pullPage, remove, syncedStore } from '../../../test/open-test-store.ts';
import { listEarnedBadges } from '../../store/badges.ts';
import { awardBadges } from './award-badges.ts';

function excerpts(count: number) {
  return evenings({ count }).map(({ startAt }) => anExcerpt('A line', { createdAt: startAt }));
}

/** When each of Mia's badges was earned, by code. */
async function award(store) {
  await store.write((writer) => awardBadges(writer, mia.id));
  return Object.fromEntries((await listEarnedBadges(store.db, mia.id)).map(({ code, earnedAt }) => [code, earnedAt]));
}

describe.each([
  ['STREAK_3', evenings({ count: 3 })],
  ['STREAK_7', evenings({ count: 7 })],
  ['STREAK_30', evenings({ count: 30 })],
  ['TIME_10H', evenings({ count: 10, minutes: 60 })],
  ['TIME_50H', evenings({ count: 50, minutes: 60 })],
  ['EXCERPT_1', excerpts(1)],
  ['EXCERPT_20', excerpts(20)],
  ['CHECKIN_10', evenings({ count: 10 })],
  ['CHECKIN_100', evenings({ count: 100 })],
])('%s', (code, history) => {
  test('is earned at the moment that the history reached its target', async () => {
    expect(await award(await syncedStore(history))).toHaveProperty(code, '2027-03-01T19:00:00.000Z');
  });

  test('is not earned one step short', async () => {
    expect(await award(await syncedStore(history.slice(1)))).not.toHaveProperty(code);
  });
});

test('a history that has gone past a target gives the badge its true date', async () => {
  const store = await syncedStore(evenings({ count: 20, until: '2026-01-20', minutes: 50 }));

  expect(await award(store)).toEqual({
    STREAK_3: '2026-01-03T19:00:00.000Z',
    STREAK_7: '2026-01-07T19:00:00.000Z',
    CHECKIN_10: '2026-01-10T19:00:00.000Z',
    TIME_10H: '2026-01-12T19:00:00.000Z',
  });
});

test('three check-ins on one day are no streak', async () => {
  expect(await award(await syncedStore([aCheckIn(), aCheckIn(), aCheckIn()]))).toEqual({});
});

test('a past day that is filled in later completes a streak', async () => {
  const store = await syncedStore([aCheckIn({ start: '2026-05-01T19:00' }), aCheckIn({ start: '2026-05-03T19:00' })]);
  await award(store);

  await pullPage(store, [aCheckIn({ start: '2026-05-02T19:00' })]);

  expect(await award(store)).toHaveProperty('STREAK_3');
});

test('a badge is kept when what earned it is deleted', async () => {
  const excerpt = anExcerpt('A line');
  const store = await syncedStore([excerpt]);
  await award(store);

  await remove(store, excerpt.id);

  expect(await award(store)).toHaveProperty('EXCERPT_1');
});

test('a brother’s reading earns her nothing', async () => {
  expect(await award(await syncedStore(evenings({ count: 30, readers: [leo] })))).toEqual({});
});
