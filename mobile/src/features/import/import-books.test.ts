import { randomUUID } from 'node:crypto';
import { readBookList } from '@journal/domain/book-list/read-book-list';
import { aBook, gruffalo, leo, mia, onShelf } from '../../../test/journal.ts';
import { openTestStore, syncedStore } from '../../../test/open-test-store.ts';
import { countUnsent } from '../../store/outbox.ts';
import { listShelf } from '../../store/shelf.ts';
import { importBooks, previewImport } from './import-books.ts';

const HEADER = 'Title,Author,ISBN,Status,Date read';

function listOf(rows: string[]) {
  return readBookList(Buffer.from([HEADER, ...rows].join('\n')));
}

function importForMia(store, rows: string[], onProgress?) {
  return store.write((writer) => importBooks(writer, mia.id, listOf(rows).books, onProgress));
}

function finishedBooks(count: number) {
  return Array.from(
    { length: count },
    (_, index) => `Book ${index},Ada Field,,read,${index < 9 ? `2027-02-1${index}` : ''}`,
  );
}

test('149 finished books, most of them undated, are 149 finished books', async () => {
  const store = await syncedStore([mia]);

  await importForMia(store, finishedBooks(149));

  expect(await listShelf(store.db, mia.id, { status: 'finished' })).toHaveLength(149);
});

test('an import invents no reading: it writes only books and their places on the shelf', async () => {
  const store = await syncedStore([mia]);
  const types = new Set();
  store.subscribe(({ documents }) => documents.forEach(({ type }) => types.add(type)));

  await importForMia(store, finishedBooks(149));

  expect([...types]).toEqual(['book', 'shelfEntry']);
});

test('a list where a third of the rows lack an ISBN, imported twice, gives every book once', async () => {
  const store = await syncedStore([mia]);
  const rows = ['Owls,Ada Field,074341926X', 'Foxes,Ada Field,9798786115322', 'Hares,Ada Field,'];

  await importForMia(store, rows);
  await importForMia(store, rows);

  expect(await listShelf(store.db, mia.id)).toHaveLength(3);
});

test('a book that is on the shelf is left as it is, its status included', async () => {
  const store = await syncedStore([gruffalo, onShelf(mia, gruffalo, 'reading')]);

  await importForMia(store, ['The Gruffalo,Julia Donaldson,074341926X,read']);

  expect(await countUnsent(store.db)).toBe(0);
});

test('a sibling’s book is shared, not copied', async () => {
  const store = await syncedStore([gruffalo, onShelf(leo, gruffalo)]);

  await importForMia(store, ['the gruffalo,Julia Donaldson']);

  expect(await listShelf(store.db, mia.id)).toMatchObject([{ id: gruffalo.id }]);
});

test('progress is told step by step', async () => {
  const doneCounts = [];

  await importForMia(await syncedStore([mia]), finishedBooks(450), (count) => doneCounts.push(count));

  expect(doneCounts).toEqual([200, 400, 450]);
});

test('an import that fails half-way adds nothing', async () => {
  const { store, databases } = await openTestStore();

  await expect(importForMia(store, finishedBooks(450), () => databases.setDiskFull(true))).rejects.toThrow('full');

  expect(await listShelf(store.db, mia.id)).toEqual([]);
});

test('the preview counts two rows that name one family book as one new book', async () => {
  const { db } = await syncedStore([aBook('Owls', { author: 'Ada Field', isbn: '9780743419260' })]);
  const list = listOf(['Owls,Ada Field,', 'The Owl Book,A. Field,074341926X']);

  const preview = await previewImport({ db, newId: randomUUID }, mia.id, list);

  expect(preview).toMatchObject({ fresh: [{ title: 'Owls' }], alreadyThere: [{ title: 'The Owl Book' }] });
});
