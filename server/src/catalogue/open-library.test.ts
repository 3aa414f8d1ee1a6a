import { bookSchema } from '@journal/domain/documents';
import { LIMITS } from '@journal/domain/limits';
import { noop } from 'es-toolkit';
import sharp from 'sharp';
import { isInternetArchive } from './open-library.ts';
import {
  FOX_ISBN,
  FOX_RECORD,
  picture,
  startTestOpenLibrary,
  type TestOpenLibrary,
} from '../../test/catalogue/test-open-library.ts';

let library: TestOpenLibrary;
beforeEach(async () => {
  library = await startTestOpenLibrary();
});

function entryFor(record: object) {
  library.addRecord(FOX_ISBN, record);
  return library.catalogue().findBook(FOX_ISBN);
}

test('a record with nothing but a title is still a book', async () => {
  expect(await entryFor({ title: 'Owl' })).toEqual({
    title: 'Owl',
    author: null,
    publisher: null,
    totalPages: null,
    coverId: null,
  });
});

test('a record without a title is a miss', async () => {
  expect(await entryFor({ ...FOX_RECORD, title: ' ' })).toBeNull();
});

test('several authors are each named once', async () => {
  const authors = [{ name: 'Roald Dahl' }, { name: 'Quentin Blake' }, { name: 'Roald Dahl' }];

  expect(await entryFor({ ...FOX_RECORD, authors })).toMatchObject({ author: 'Roald Dahl, Quentin Blake' });
});

test('a wild record still makes a book that can be saved', async () => {
  const entry = await entryFor({
    title: '🦊'.repeat(300),
    authors: Array.from({ length: 50 }, (_, index) => ({ name: `Author ${index}` })),
    publishers: [{ name: 'Puf\0fin' }],
    number_of_pages: 9_780_140,
  });

  expect(bookSchema.safeParse({ ...entry, tags: [], createdAt: new Date().toISOString() }).error).toBeUndefined();
});

test('Open Library is told whom to contact', async () => {
  await entryFor(FOX_RECORD);

  expect(library.requests[0].userAgent).toBe('SharedReadingJournal (operator@example.com)');
});

test('a lookup gives up on an Open Library that never answers', async () => {
  library.answerWith(noop);

  await expect(library.catalogue({ timeoutMs: 50 }).findBook(FOX_ISBN)).rejects.toMatchObject({ name: 'TimeoutError' });
});

test('a maintenance page is a failure and not a miss', async () => {
  library.answerWith((reply) => reply.type('text/html').send('<h1>Back soon</h1>'));

  await expect(library.catalogue().findBook(FOX_ISBN)).rejects.toThrow(SyntaxError);
});

describe('a cover', () => {
  test('becomes a small JPEG, whatever it was', async () => {
    library.addCover(7, await picture(1200, 1600));

    const jpeg = await library.catalogue().findCover('7');

    expect(await sharp(jpeg).metadata()).toMatchObject({ format: 'jpeg', width: 600, height: 800 });
  });

  test('that is missing is not replaced by a blank picture', async () => {
    expect(await library.catalogue().findCover('7')).toBeNull();
  });

  test('that is too large is given up', async () => {
    library.addCover(7, Buffer.alloc(LIMITS.photoBytes + 1));

    await expect(library.catalogue().findCover('7')).rejects.toThrow('longer than');
  });

  test('is never fetched from the host that its record names', async () => {
    const elsewhere = await startTestOpenLibrary();
    const entry = await entryFor({ ...FOX_RECORD, cover: elsewhere.addCover(7, await picture(30, 40)) });

    await library.catalogue().findCover(entry.coverId);

    expect(elsewhere.requests).toEqual([]);
  });

  test('is followed to an allowed host', async () => {
    const archive = await startTestOpenLibrary();
    const { large } = archive.addCover(7, await picture(30, 40));
    library.answerWith((reply) => reply.redirect(large));

    const jpeg = await library.catalogue({ coverOrigins: [archive.url] }).findCover('7');

    expect(await sharp(jpeg).metadata()).toMatchObject({ width: 30, height: 40 });
  });

  test('is not followed from an allowed host to any other', async () => {
    const [archive, elsewhere] = [await startTestOpenLibrary(), await startTestOpenLibrary()];
    library.answerWith((reply) => reply.redirect(archive.url));
    archive.answerWith((reply) => reply.redirect(elsewhere.url));

    await expect(library.catalogue({ coverOrigins: [archive.url] }).findCover('7')).rejects.toThrow('not allowed');
    expect(elsewhere.requests).toEqual([]);
  });

  test('that redirects in a circle is given up', async () => {
    library.answerWith((reply) => reply.redirect(library.url));

    await expect(library.catalogue().findCover('7')).rejects.toThrow('redirected more than');
  });
});

test.each([
  ['https://archive.org/download/cover.jpg', true],
  ['https://ia800100.us.archive.org/view_archive.php', true],
  ['http://archive.org/', false],
  ['https://archive.org:8443/', false],
  ['https://notarchive.org/', false],
  ['https://archive.org.example.com/', false],
  ['https://archive.org@example.com/', false],
])('whether %s is the Internet Archive: %s', (address, expected) => {
  expect(isInternetArchive(new URL(address))).toBe(expected);
});
