import { range } from 'es-toolkit';
import { aBook, leo, mia, onShelf } from '../../../../test/journal.ts';
import { syncedStore } from '../../../../test/open-test-store.ts';
import { SCANNED_BOOKS } from '../../../store/scanned-books.ts';
import { readSetting } from '../../../store/settings.ts';
import { listShelf } from '../../../store/shelf.ts';
import { changeScanned, listIsbn, MOST_SCANNED_BOOKS, shelveScanned } from './scanned-list.ts';

const snowyDay = aBook('The Snowy Day', { isbn: '9780140501827' });

async function openList(...journal) {
  const store = await syncedStore(journal);

  return {
    scan: (isbn) => store.write((writer) => listIsbn(writer, isbn)),
    name: (isbn, title) => store.write((writer) => changeScanned(writer, isbn, { title })),
    shelveFor: (...memberIds) => store.write((writer) => shelveScanned(writer, memberIds, 'want')),
    scanned: () => readSetting(store.db, SCANNED_BOOKS),
    shelfOf: ({ id }) => listShelf(store.db, id),
  };
}

test('two barcodes in one picture are both listed', async () => {
  const { scan, scanned } = await openList();

  await Promise.all([scan('1'), scan('2')]);

  expect(await scanned()).toMatchObject([{ isbn: '2' }, { isbn: '1' }]);
});

test('a full list takes no more', async () => {
  const { scan } = await openList();
  for (const number of range(MOST_SCANNED_BOOKS)) await scan(String(number));

  expect(await scan(snowyDay.isbn)).toBe('full');
});

test('only the books without a title stay on the list', async () => {
  const { scan, name, shelveFor, scanned } = await openList();
  await Promise.all([scan('1'), scan('2'), name('1', 'Moon Picnic')]);

  await shelveFor(mia.id);

  expect(await scanned()).toMatchObject([{ isbn: '2' }]);
});

test('two children get one and the same book', async () => {
  const { scan, name, shelveFor, shelfOf } = await openList();
  await Promise.all([scan('1'), name('1', 'Moon Picnic')]);

  await shelveFor(mia.id, leo.id);

  const [mias] = await shelfOf(mia);
  expect(await shelfOf(leo)).toMatchObject([{ id: mias.id, title: 'Moon Picnic' }]);
});

test('a sibling’s copy is used, and no second one made', async () => {
  const { scan, shelveFor, shelfOf } = await openList(snowyDay, onShelf(leo, snowyDay));
  await scan(snowyDay.isbn);

  await shelveFor(mia.id);

  expect(await shelfOf(mia)).toMatchObject([{ id: snowyDay.id, status: 'want' }]);
});

test('a book that is on the shelf already is not counted as added', async () => {
  const { scan, shelveFor } = await openList(snowyDay, onShelf(mia, snowyDay));
  await scan(snowyDay.isbn);

  expect(await shelveFor(mia.id)).toMatchObject({ addedCount: 0, alreadyThereCount: 1 });
});
