import { basename } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { readBookList } from '@journal/domain/book-list/read-book-list';
import { SHELF_STATUSES } from '@journal/domain/documents';
import type { SyncedDocument } from '@journal/domain/sync/envelope';
import { parse } from 'csv-parse/sync';
import { mapValues, range } from 'es-toolkit';
import { unzipSync } from 'fflate';
import { timeFields } from '../../../domain/test/builders.ts';
import { aBook, aCheckIn, aMember, anExcerpt, aShelfEntry, deleted } from '../../test/documents.ts';
import { backUp, contentsOfBackup } from '../../test/nights.ts';
import { newPhotoKey, uploadPhoto } from '../../test/photos.ts';
import { serverForThisFile } from '../../test/server-fixtures.ts';
import { newOwner, newPartner, type Parent } from '../../test/sign-in.ts';
import { exportJournal } from './export-journal.ts';

const TEXT_FILES = ['journal.json', 'books.csv', 'check-ins.csv', 'excerpts.csv'];

const server = await serverForThisFile();

let parent: Parent;
let mia: SyncedDocument;
beforeEach(async () => {
  parent = await newOwner(server);
  mia = aMember(parent);
  await parent.push([mia]);
});

async function exportedFiles() {
  const { bytes } = await parent.sendToFamily('GET', '/export');
  return mapValues(unzipSync(bytes), (file) => Buffer.from(file));
}

async function exportedRows(name: string) {
  return parse<Record<string, string>>((await exportedFiles())[name], { bom: true, columns: true });
}

async function shelve(fields: Record<string, unknown>, status = 'reading') {
  const book = aBook(parent, fields);
  await parent.push([book, aShelfEntry(parent, mia, book, { status })]);
  return book;
}

test('the journal is in the backup’s format', async () => {
  await shelve({ coverImageKey: newPhotoKey(parent) });
  const backup = await contentsOfBackup(server, parent, await backUp(server, parent));

  const journal: unknown = JSON.parse((await exportedFiles())['journal.json'].toString());

  expect(journal).toEqual({ ...backup, createdAt: expect.any(String) });
});

test('the photos are in it, byte for byte', async () => {
  const { key, jpeg } = await uploadPhoto(parent);
  await shelve({ coverImageKey: key });

  expect((await exportedFiles())[`photos/${basename(key)}`]).toEqual(jpeg);
});

test('a photo that has not arrived, or that nothing names, is left out', async () => {
  await uploadPhoto(parent);
  await shelve({ coverImageKey: newPhotoKey(parent) });

  expect(Object.keys(await exportedFiles())).toEqual(TEXT_FILES);
});

test('a download fails if its adult was removed after asking for it', async () => {
  const { account, family } = await newPartner(server, parent);
  await parent.sendToFamily('DELETE', `/adults/${account.id}`);

  const zip = await exportJournal(server.context, { accountId: account.id, familyId: family.id });

  await expect(buffer(zip)).rejects.toThrow('Access to family lost');
});

test('a shared check-in is one row, on the clock of the phone that logged it', async () => {
  const dad = aMember(parent, 'Dad');
  const book = await shelve({ title: 'The Gruffalo' });
  const inLosAngeles = { ...timeFields('2026-01-01T03:30Z', 25), utcOffsetMin: -480 };
  await parent.push([dad, aCheckIn(parent, [mia, dad], { ...inLosAngeles, bookId: book.id })]);

  expect(await exportedRows('check-ins.csv')).toMatchObject([
    { Date: '2025-12-31', Started: '19:30', Finished: '19:55', Minutes: '25', Readers: 'Mia, Dad', Title: book.title },
  ]);
});

test('a thousand check-ins are all there, in the order in which they were read', async () => {
  const days = range(1_000).map((index) => new Date(Date.UTC(2020, 0, 1 + index)).toISOString().slice(0, 10));
  const checkIns = days.map((day) => aCheckIn(parent, [mia], timeFields(day, 5))).reverse();
  await parent.push(checkIns.slice(0, 500));
  await parent.push(checkIns.slice(500));

  expect((await exportedRows('check-ins.csv')).map((row) => row.Date)).toEqual(days);
});

test('a book that was taken off the shelf reads “Unknown book”, as in the app', async () => {
  const book = aBook(parent);
  await parent.push([book, deleted(aShelfEntry(parent, mia, book)), aCheckIn(parent, [mia], { bookId: book.id })]);

  expect(await exportedRows('check-ins.csv')).toMatchObject([{ Title: 'Unknown book' }]);
});

test('what is a deleted member’s alone is in no file', async () => {
  const words = 'Her own words';
  await parent.push([anExcerpt(parent, mia, { text: words }), aCheckIn(parent, [mia], { thoughts: words })]);

  await parent.push([deleted(mia)]);

  expect(Object.values(await exportedFiles()).join()).not.toContain(words);
});

test('commas, quotation marks, line ends and Chinese stay within their cell', async () => {
  const text = '“猜猜我有多爱你,” said "Zoë";\nand slept.';
  await parent.push([anExcerpt(parent, mia, { text })]);

  expect(await exportedRows('excerpts.csv')).toMatchObject([{ Reader: 'Mia', Excerpt: text }]);
});

test.each(TEXT_FILES.slice(1))('%s starts with the mark by which Excel knows UTF-8', async (name) => {
  expect((await exportedFiles())[name].toString('hex', 0, 3)).toBe('efbbbf');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '＝1+1', '\t=1'])('a spreadsheet does not run %j', async (text) => {
  await parent.push([anExcerpt(parent, mia, { text })]);

  expect(await exportedRows('excerpts.csv')).toMatchObject([{ Excerpt: `'${text}` }]);
});

test('a spreadsheet cannot take an ISBN for a number', async () => {
  await shelve({ isbn: '9780743419260' });

  expect(await exportedRows('books.csv')).toMatchObject([{ ISBN: '978-0743419260' }]);
});

describe('the books CSV imports again unchanged', () => {
  const importedList = async () => readBookList((await exportedFiles())['books.csv']);

  test.each([
    { title: 'Oráculo', author: 'Gracián', publisher: 'Cátedra', isbn: '9780743419260', totalPages: 1_024 },
    { title: '猜猜我有多爱你', author: '山姆·麦克布雷尼', isbn: '9798786115322', tags: ['睡前', 'read; again'] },
    { title: '=1+1', author: '@home', publisher: '-', tags: ['+5', 'to-read'] },
    { title: '"Slowly, Slowly,"  said the Sloth', author: 'Carle, Eric' },
    { title: "'Twas the Night" },
    { title: "'=1+1", author: "''@home" },
    { title: '="1984"' },
    { title: 'Total' },
  ])('with the book $title', async (fields) => {
    await shelve(fields);

    expect(await importedList()).toEqual({
      books: [{ tags: [], ...fields, status: 'reading' }],
      skipped: [],
      changed: [],
    });
  });

  test.each(SHELF_STATUSES)('with the status %s', async (status) => {
    await shelve({}, status);

    expect(await importedList()).toMatchObject({ books: [{ status }], changed: [] });
  });
});

test('the estimated size counts the photos', async () => {
  const { key, jpeg } = await uploadPhoto(parent);
  await shelve({ coverImageKey: key });

  const { body } = await parent.sendToFamily('GET', '/export/size');

  expect(body.estimatedBytes).toBeGreaterThan(jpeg.length);
});
