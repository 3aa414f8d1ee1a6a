import { DAY_MS } from '@journal/domain/days';
import { normalizeIsbn } from '@journal/domain/isbn';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { forgetExpiredLookups, LOOKUPS_IN_ALL } from './cache.ts';
import { serverForThisFile, serverForThisTest } from '../../test/server-fixtures.ts';
import { newOwner, parentAt } from '../../test/sign-in.ts';
import {
  FOX_ISBN,
  FOX_RECORD,
  picture,
  startTestOpenLibrary,
  type TestOpenLibrary,
} from '../../test/catalogue/test-open-library.ts';

let library: TestOpenLibrary;

// The server stays, and each test has an Open Library of its own.
const catalogue = {
  findBook: (isbn: string) => library.catalogue().findBook(isbn),
  findCover: (coverId: string) => library.catalogue().findCover(coverId),
};

const server = await serverForThisFile({ services: { catalogue } });
const parent = await newOwner(server);

beforeEach(async () => {
  library = await startTestOpenLibrary();
  for (const table of ['catalogueEntries', 'catalogueCovers', 'rateLimits'] as const) {
    await server.context.db.deleteFrom(table).execute();
  }
});

const lookUp = (path: string, by = parent) => by.send('GET', `/catalogue/${path}`);

async function addBook(isbn = FOX_ISBN, coverId = 7) {
  library.addRecord(isbn, { ...FOX_RECORD, cover: library.addCover(coverId, await picture(30, 40)) });
}

/** Of ten numbers in a row, one has the right check digit. */
const someIsbns = (count: number) =>
  range(9780140000000, 9780140000000 + count * 10)
    .map(String)
    .filter(normalizeIsbn);

test('a known ISBN gives the book', async () => {
  await addBook();

  expect((await lookUp(FOX_ISBN)).body).toEqual({
    book: { title: 'Fantastic Mr. Fox', author: 'Roald Dahl', publisher: 'Puffin', totalPages: 96, hasCover: true },
  });
});

test('an unknown ISBN gives no book', async () => {
  expect((await lookUp(FOX_ISBN)).body).toEqual({ book: null });
});

test('a mistyped ISBN is refused', async () => {
  expect((await lookUp('9780140328722')).error?.message).toBe('That is not an ISBN. Check its digits.');
});

test('a cover comes as a JPEG', async () => {
  await addBook();

  const reply = await lookUp(`${FOX_ISBN}/cover`);

  expect(reply.headers.get('content-type')).toBe('image/jpeg');
  expect(await sharp(reply.bytes).metadata()).toMatchObject({ format: 'jpeg', width: 30 });
});

test('a book without a cover has none to fetch', async () => {
  library.addRecord(FOX_ISBN, FOX_RECORD);

  expect((await lookUp(`${FOX_ISBN}/cover`)).error?.code).toBe('not-found');
});

test.each(['', '/cover'])(
  'a second lookup of /catalogue/:isbn%s, however spelled, needs no Open Library',
  async (path) => {
    await addBook();
    const first = await lookUp(FOX_ISBN + path);
    library.answerWith((reply) => reply.code(503).send());

    expect(await lookUp(`0-14-032872-6${path}`)).toMatchObject({ status: 200, bytes: first.bytes });
  },
);

test('a miss is remembered', async () => {
  await lookUp(FOX_ISBN);
  await lookUp(FOX_ISBN);

  expect(library.requests).toHaveLength(1);
});

test('a book that was missing is found the next day', async () => {
  await lookUp(FOX_ISBN);
  await addBook();
  server.clock.advance(DAY_MS);

  expect((await lookUp(FOX_ISBN, await newOwner(server))).body).toMatchObject({ book: { title: FOX_RECORD.title } });
});

test('the clean-up forgets only what has expired', async () => {
  await addBook();
  await Promise.all([FOX_ISBN, ...someIsbns(1)].map((isbn) => lookUp(isbn)));
  server.clock.advance(DAY_MS);

  await forgetExpiredLookups(server.context);

  expect(await server.context.db.selectFrom('catalogueEntries').select('isbn').execute()).toEqual([{ isbn: FOX_ISBN }]);
});

test('a refusal by Open Library is reported as unavailable', async () => {
  library.answerWith((reply) => reply.code(429).send());

  expect((await lookUp(FOX_ISBN)).error?.code).toBe('unavailable');
});

test('a failure is not remembered as a miss', async () => {
  await addBook();
  library.answerWith((reply) => reply.code(503).send());
  await lookUp(FOX_ISBN);
  library.answerWith();

  expect((await lookUp(FOX_ISBN)).body).toMatchObject({ book: { title: FOX_RECORD.title } });
});

test('a bag of 25 books is looked up at once, covers included', async () => {
  const isbns = someIsbns(25);
  await Promise.all(isbns.map((isbn, index) => addBook(isbn, index)));

  const books = await Promise.all(isbns.map((isbn) => lookUp(isbn)));
  const covers = await Promise.all(isbns.map((isbn) => lookUp(`${isbn}/cover`)));

  expect([...books, ...covers].filter((reply) => reply.status === 200)).toHaveLength(50);
});

test('two servers together keep within Open Library’s limit', async () => {
  const second = await serverForThisTest({ database: server.database, services: { catalogue } });
  const parents = [parent, parentAt(second, await newOwner(server))];

  await Promise.all(someIsbns(LOOKUPS_IN_ALL.tries + 10).map((isbn, index) => lookUp(isbn, parents[index % 2])));

  expect(library.requests).toHaveLength(LOOKUPS_IN_ALL.tries);
});
