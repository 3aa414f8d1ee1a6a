import { LIMITS } from '@journal/domain/limits';
import { chunk, range } from 'es-toolkit';
import { aBook, aDocument, aMember, anExcerpt, deleted, edited } from '../../test/documents.ts';
import { serverForThisFile } from '../../test/server-fixtures.ts';
import { newOwner, type Parent } from '../../test/sign-in.ts';
import { JOURNAL_LIMIT_MB } from './judge.ts';

const server = await serverForThisFile();

let parent: Parent;
beforeEach(async () => {
  parent = await newOwner(server);
});

const storedDocuments = async () => (await parent.pull()).documents;

test('a pushed document comes back as it was sent', async () => {
  const book = aBook(parent, { title: '猜猜我有多爱你 🐇 "Gracián" \\u0000' });

  await parent.push([book]);

  expect(await storedDocuments()).toEqual([book]);
});

test('unknown fields and types are kept', async () => {
  const documents = [aBook(parent, { series_name: { part_of: [1, null] } }), aDocument(parent, 'sticker', { x: 1.5 })];

  await parent.push(documents);

  expect(await storedDocuments()).toEqual(documents);
});

test('a repeated push makes no new commit', async () => {
  const book = aBook(parent);
  await parent.push([edited(book, { author: 'Ezra' })]);
  const renamed = edited(book, { title: 'Snow' });
  const first = await parent.push([renamed]);

  expect(await parent.push([renamed])).toMatchObject({ commit: first.commit, verdicts: [{ status: 'accepted' }] });
});

test('edits to different fields that arrive at the same moment all survive', async () => {
  const book = aBook(parent);
  const edits = [{ title: 'Snow' }, { author: 'Ezra' }, { totalPages: 32 }];

  await Promise.all(edits.map((edit) => parent.push([edited(book, edit)])));

  expect(await storedDocuments()).toMatchObject([{ title: 'Snow', author: 'Ezra', totalPages: 32 }]);
});

test('a document that is in a push twice is merged', async () => {
  const book = aBook(parent);

  await parent.push([edited(book, { title: 'Snow' }), edited(book, { author: 'Ezra' })]);

  expect(await storedDocuments()).toMatchObject([{ title: 'Snow', author: 'Ezra' }]);
});

test('an edit does not bring a deleted document back', async () => {
  const book = aBook(parent);
  const tombstone = deleted(book);
  await parent.push([tombstone]);

  await parent.push([edited(book, { title: 'Snow' })]);

  expect(await storedDocuments()).toEqual([tombstone]);
});

test('two families can use the same id without meeting', async () => {
  const book = aBook(parent);
  await parent.push([book]);
  const stranger = await newOwner(server);

  await stranger.push([deleted({ ...book, familyId: stranger.family.id })]);

  expect(await storedDocuments()).toEqual([book]);
});

test('a document that names another family is refused', async () => {
  const { verdicts } = await parent.push([aBook(await newOwner(server))]);

  expect(verdicts).toEqual([{ status: 'refused', reason: 'This entry belongs to another family.', serverCopy: null }]);
});

test('a refusal gives its reason and the server’s copy', async () => {
  const mia = aMember(parent);
  await parent.push([mia]);

  const { verdicts } = await parent.push([edited(mia, { name: 'M'.repeat(31) })]);

  expect(verdicts).toEqual([{ status: 'refused', reason: 'Keep a name within 30 characters.', serverCopy: mia }]);
});

test('a document cannot change its type', async () => {
  const mia = aMember(parent);
  await parent.push([mia]);

  const { verdicts } = await parent.push([{ ...aBook(parent), id: mia.id, generation: 1 }]);

  expect(verdicts).toMatchObject([{ status: 'refused', serverCopy: mia }]);
});

test('two valid edits that would merge into an invalid document are not both taken', async () => {
  const book = aBook(parent);
  const half = 'x'.repeat(LIMITS.documentChars / 2);

  const { verdicts } = await parent.push([edited(book, { first: half }), edited(book, { second: half })]);

  expect(verdicts.map((verdict) => verdict.status)).toEqual(['accepted', 'refused']);
});

test.each([
  ['NUL', '"extra":"a\\u0000b"'],
  ['half an emoji', '"extra":["\\ud83d"]'],
  ['NUL in a key', '"a\\u0000b":1'],
  ['a __proto__ key', '"__proto__":{"deleted":true}'],
  ['a __proto__ key further in', '"extra":{"__proto__":{}}'],
  ['a number too large to hold', '"extra":1e999'],
  [
    'a thousand fields',
    range(1_000)
      .map((index) => `"field${index}":0`)
      .join(),
  ],
  ['endless nesting', `"extra":${'['.repeat(20_000)}${']'.repeat(20_000)}`],
])('a document with %s is refused, and the next is taken', async (_, field) => {
  const bad = JSON.stringify(aBook(parent)).replace('{', `{${field},`);
  const body = `{"seenCommits":[],"documents":[${bad},${JSON.stringify(aBook(parent))}]}`;

  const reply = await parent.sendToFamily('POST', '/sync/push', body);

  expect(reply.body).toMatchObject({ verdicts: [{ status: 'refused' }, { status: 'accepted' }] });
});

test.each([[null], [7], ['book'], [[]], [{ id: 'a b' }]])('%j is refused, and the next is taken', async (bad) => {
  const { verdicts } = await parent.push([bad, aBook(parent)]);

  expect(verdicts.map((verdict) => verdict.status)).toEqual(['refused', 'accepted']);
});

test('fields named like Object’s own are merged as any other', async () => {
  const book = aBook(parent, { constructor: { prototype: 1 }, toString: 'a', toJSON: 'b' });
  await parent.push([book]);

  await parent.push([edited(book, { toString: 'c' })]);

  expect(await storedDocuments()).toMatchObject([{ constructor: { prototype: 1 }, toString: 'c', toJSON: 'b' }]);
});

test('a full push of a million Chinese characters is taken', async () => {
  const documents = range(LIMITS.documentsPerPush).map(() => aBook(parent, { blurb: '爱'.repeat(2_000) }));

  const { verdicts } = await parent.push(documents);

  expect(verdicts).toEqual(documents.map(() => ({ status: 'accepted' })));
});

test('a push of too many documents is refused with the limit', async () => {
  const documents = range(LIMITS.documentsPerPush + 1).map(() => aBook(parent));

  await expect(parent.push(documents)).rejects.toThrow('The limit is 500.');
});

test('a small push cannot make the server load and send back a large document 500 times', async () => {
  const book = aBook(parent, { blurb: '爱'.repeat(60_000) });
  await parent.push([book]);

  const pushing = parent.push(range(LIMITS.documentsPerPush).map(() => ({ id: book.id })));

  await expect(pushing).rejects.toThrow('up to 16 MB');
});

test('a full push can delete the longest excerpts that the app saves', async () => {
  const longest = { text: '🦊'.repeat(LIMITS.excerptText), note: '🦊'.repeat(LIMITS.excerptNote) };
  const excerpts = range(LIMITS.documentsPerPush).map(() => anExcerpt(parent, aMember(parent), longest));
  for (const batch of chunk(excerpts, 100)) await parent.push(batch);

  const { verdicts } = await parent.push(excerpts.map(deleted));

  expect(verdicts).toEqual(excerpts.map(() => ({ status: 'accepted' })));
});

describe('a journal at its size limit', () => {
  async function fillWith(book: unknown) {
    await parent.push([book]);
    await server.context.db
      .updateTable('families')
      .set({ journalBytes: JOURNAL_LIMIT_MB * 1024 ** 2 })
      .where('id', '=', parent.family.id)
      .execute();
  }

  test('takes nothing new, and names the limit', async () => {
    await fillWith(aBook(parent));

    const { verdicts } = await parent.push([aBook(parent)]);

    expect(verdicts).toMatchObject([{ reason: 'A family’s journal can hold up to 200 MB of text.' }]);
  });

  test('has room again after a delete', async () => {
    const book = aBook(parent);
    await fillWith(book);

    await parent.push([deleted(book)]);

    expect((await parent.push([aBook(parent)])).verdicts).toEqual([{ status: 'accepted' }]);
  });
});
