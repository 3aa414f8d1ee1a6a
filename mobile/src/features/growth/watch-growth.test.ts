import { badgeId } from '@journal/domain/documents';
import { LEVELS } from '@journal/domain/levels';
import { removingReaders } from '@journal/domain/readers';
import { aCheckIn, aDocument, anExcerpt, dad, evenings, leo, mia } from '../../../test/journal.ts';
import { editCheckIn, openTestStore, pullPage, remove, syncedStore } from '../../../test/open-test-store.ts';
import { listEarnedBadges } from '../../store/badges.ts';
import { watchGrowth } from './watch-growth.ts';

const MIA_IS_A_SPROUT = { name: 'Mia', level: LEVELS[1], badgeCodes: [] };

/** The test database answers without a timer, so all judging is over by the event loop's next turn. */
function judged() {
  return new Promise((resolve) => setImmediate(resolve));
}

async function watch(store) {
  const heard = { news: [], errors: [] };
  const stop = watchGrowth(store, {
    onNews: (news) => heard.news.push(...news),
    onError: (error) => heard.errors.push(error),
  });
  await judged();
  return { store, stop, ...heard };
}

async function watchJournal(journal) {
  return watch(await syncedStore(journal));
}

async function save(store, document) {
  await store.write((writer) => writer.put(document.type, [{ id: document.id, fields: document }]));
  await judged();
}

async function pull(store, documents, options?) {
  await pullPage(store, documents, options);
  await judged();
}

test('a save is judged for each of its readers', async () => {
  const { store, news } = await watchJournal([mia, leo, dad]);

  await save(store, aCheckIn({ readers: [mia, dad], minutes: 300 }));

  expect(news.map(({ name }) => name)).toEqual(['Mia', 'Dad']);
});

test('a saved excerpt is judged', async () => {
  const { store, news } = await watchJournal([mia]);

  await save(store, anExcerpt('A line'));

  expect(news).toEqual([{ name: 'Mia', level: null, badgeCodes: ['EXCERPT_1'] }]);
});

test('a level that two phones reach only together is news after the pull', async () => {
  const { store, news } = await watchJournal([mia]);
  await save(store, aCheckIn({ minutes: 150 }));

  await pull(store, [aCheckIn({ minutes: 150 })]);

  expect(news).toEqual([MIA_IS_A_SPROUT]);
});

test('a badge that another phone awarded is news here too', async () => {
  const { store, news } = await watchJournal([mia]);
  const fields = { memberId: mia.id, code: 'STREAK_3', earnedAt: '2027-03-01T19:00:00.000Z' };

  await pull(store, [aDocument('badge', fields, badgeId(mia.id, 'STREAK_3'))]);

  expect(news).toEqual([{ name: 'Mia', level: null, badgeCodes: ['STREAK_3'] }]);
});

describe('a first sync', () => {
  async function syncInTwoPages() {
    const watching = await watch((await openTestStore()).store);
    await pull(watching.store, [mia, ...evenings({ count: 3, until: '2027-02-03', minutes: 60 })], { isLast: false });
    await pull(watching.store, evenings({ count: 3, until: '2027-01-03', minutes: 60 }));
    return watching;
  }

  test('celebrates nothing', async () => {
    expect((await syncInTwoPages()).news).toEqual([]);
  });

  test('dates its badges from the whole journal', async () => {
    const { store } = await syncInTwoPages();

    const badges = await listEarnedBadges(store.db, mia.id);

    expect(badges).toEqual([{ code: 'STREAK_3', earnedAt: '2027-01-03T19:00:00.000Z' }]);
  });
});

describe('a level that was lost is news again when it is regained', () => {
  const mistake = aCheckIn({ readers: [mia, dad], minutes: 300 });

  test.each([
    ['by a delete', (store) => remove(store, mistake.id)],
    ['by leaving a shared check-in', (store) => editCheckIn(store, mistake.id, removingReaders([mia.id]))],
  ])('lost %s', async (_, loseLevel) => {
    const { store, news } = await watchJournal([mia, dad, mistake]);
    await loseLevel(store);

    await save(store, aCheckIn({ minutes: 300 }));

    expect(news).toEqual([MIA_IS_A_SPROUT]);
  });
});

describe('a launch', () => {
  test('tells of a save that was never judged', async () => {
    const { store, stop } = await watchJournal([mia]);
    stop();
    await save(store, aCheckIn({ minutes: 300 }));

    expect((await watch(store)).news).toEqual([MIA_IS_A_SPROUT]);
  });

  test('repeats no news', async () => {
    const { store, stop } = await watchJournal([mia]);
    await save(store, aCheckIn({ minutes: 600 }));
    stop();

    expect((await watch(store)).news).toEqual([]);
  });
});

test('a badge that a full disk refused is awarded after the next save, whoever that is for', async () => {
  const { store, databases } = await openTestStore();
  await pull(store, [mia, leo, anExcerpt('A line')]);
  databases.setDiskFull(true);
  const { errors } = await watch(store);
  databases.setDiskFull(false);

  await save(store, aCheckIn({ readers: [leo] }));

  expect(errors).toHaveLength(1);
  expect(await listEarnedBadges(store.db, mia.id)).toHaveLength(1);
});
