import { randomUUID } from 'node:crypto';
import { photoKeyFor } from '@journal/domain/photo-key';
import { noop, range } from 'es-toolkit';
import { onTestFinished } from 'vitest';
import { mia } from '../../../../test/journal.ts';
import { addBook, openTestStore } from '../../../../test/open-test-store.ts';
import { SCANNED_BOOKS } from '../../../store/scanned-books.ts';
import { readSetting } from '../../../store/settings.ts';
import { listShelf } from '../../../store/shelf.ts';
import { AWAITED_COVERS } from './answers.ts';
import { startLookUps } from './look-ups.ts';
import { changeScanned, listIsbn, shelveScanned } from './scanned-list.ts';

const ISBN = '9780140501827';
const ANSWER = {
  title: 'The Snowy Day',
  author: 'Ezra Jack Keats',
  publisher: 'Puffin',
  totalPages: 40,
  hasCover: true,
};
const COVER_KEY = photoKeyFor(mia.familyId, randomUUID());
const OWN_PHOTO_KEY = photoKeyFor(mia.familyId, randomUUID());

const never = () => new Promise(noop);

async function openPhone() {
  const { store } = await openTestStore();

  function lookUpIn(catalogue = {}) {
    const lookUps = startLookUps(
      store,
      { findBook: async () => ANSWER, keepCover: async () => COVER_KEY, ...catalogue },
      noop,
    );
    onTestFinished(lookUps.stop);
    return lookUps;
  }

  return {
    store,
    lookUpIn,
    scan: (isbn = ISBN) => store.write((writer) => listIsbn(writer, isbn)),
    change: (changes) => store.write((writer) => changeScanned(writer, ISBN, changes)),
    scanned: () => readSetting(store.db, SCANNED_BOOKS),
  };
}

/** A book that has its title, and whose cover comes only when the test says so. */
async function scanWithSlowCover() {
  const phone = await openPhone();
  const cover = Promise.withResolvers();
  const lookUps = phone.lookUpIn({ keepCover: () => cover.promise });
  const awaited = () => readSetting(phone.store.db, AWAITED_COVERS);
  await phone.scan();
  await expect.poll(awaited).toEqual([ISBN]);

  async function deliverCover() {
    cover.resolve(COVER_KEY);
    await expect.poll(awaited).toEqual([]);
  }
  return { ...phone, lookUps, deliverCover };
}

test('25 books get their titles while no cover arrives', async () => {
  const { lookUpIn, scan, scanned } = await openPhone();
  lookUpIn({ keepCover: never });

  for (const number of range(25)) await scan(String(number));

  await expect.poll(scanned).toMatchObject(range(25).map(() => ({ title: ANSWER.title })));
});

test('each book is asked for once', async () => {
  const { lookUpIn, scan, scanned } = await openPhone();
  const findBook = vi.fn(async () => ANSWER);
  lookUpIn({ findBook });

  for (const number of range(25)) await scan(String(number));
  await expect.poll(scanned).toMatchObject(range(25).map(() => ({ coverImageKey: COVER_KEY })));

  expect(findBook).toHaveBeenCalledTimes(25);
});

test('a look-up that hangs does not hold up the next', async () => {
  const { lookUpIn, scan, scanned } = await openPhone();
  lookUpIn({ findBook: vi.fn(async () => ANSWER).mockImplementationOnce(never) });

  await scan('1');
  await scan('2');

  await expect.poll(scanned).toMatchObject([{ lookUp: 'found' }, { lookUp: 'waiting' }]);
});

test('a cover reaches a book that was shelved without waiting for it', async () => {
  const { store, deliverCover } = await scanWithSlowCover();
  await store.write((writer) => shelveScanned(writer, [mia.id], 'want'));

  await deliverCover();

  expect(await listShelf(store.db, mia.id)).toMatchObject([{ coverImageKey: COVER_KEY }]);
});

test('a late cover does not replace the user’s own photo', async () => {
  const { change, deliverCover, scanned } = await scanWithSlowCover();
  await change({ coverImageKey: OWN_PHOTO_KEY });

  await deliverCover();

  expect(await scanned()).toMatchObject([{ coverImageKey: OWN_PHOTO_KEY }]);
});

test('a cover that was cut off is fetched at the next launch', async () => {
  const { lookUps, lookUpIn, scanned } = await scanWithSlowCover();
  lookUps.stop();

  lookUpIn();

  await expect.poll(scanned).toMatchObject([{ coverImageKey: COVER_KEY }]);
});

test('an answer keeps the title that the user typed, and fills in the rest', async () => {
  const { lookUpIn, scan, change, scanned } = await openPhone();
  await scan();
  await change({ title: 'Snow Book' });

  lookUpIn();

  await expect.poll(scanned).toMatchObject([{ title: 'Snow Book', author: ANSWER.author, totalPages: 40 }]);
});

test('a book that the family typed in without its ISBN is recognised by the answer', async () => {
  const { store, lookUpIn, scan, scanned } = await openPhone();
  await addBook(store, { title: 'the snowy day', author: ANSWER.author });
  lookUpIn();

  await scan();

  await expect.poll(scanned).toMatchObject([{ lookUp: 'ours' }]);
});
