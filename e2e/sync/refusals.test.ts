import { MINUTE_MS } from '@journal/domain/days';
import { bookFields } from '../../domain/test/builders.ts';
import { countUnsent } from '../../mobile/src/store/outbox.ts';
import { discardRefused, listRefusals } from '../../mobile/src/store/refusals.ts';
import { addBook, editBook, stored } from '../../mobile/test/open-test-store.ts';
import { eventually, ownerPhone, serverForTests, syncAll, syncAndPart, twoPhones } from './support/phone.ts';

const server = await serverForTests();

test.each([
  ['an empty title', '', 'Enter a title.'],
  ['NUL', 'Snow\0', 'This entry holds something that cannot be stored.'],
  ['half an emoji', 'Fox \uD83E', 'This entry holds something that cannot be stored.'],
])('a book with %s stays on the phone with its reason', async (_, title, reason) => {
  const mum = await ownerPhone(server);

  await addBook(mum.store, { title });
  await mum.sync();

  expect(await listRefusals(mum.store.db)).toMatchObject([{ document: { title }, reason }]);
});

test('the documents around a refused one go on', async () => {
  const { mum, dad } = await twoPhones(server);
  mum.goOffline();
  for (const title of ['Before', '', 'After']) await addBook(mum.store, { title });

  await syncAll(mum, dad);

  const titles = await dad.store.db.selectFrom('books').select('title').orderBy('title').execute();
  expect(titles).toEqual([{ title: 'After' }, { title: 'Before' }]);
});

test('a refused document is sent once it is fixed', async () => {
  const { mum, dad } = await twoPhones(server);
  const id = await addBook(mum.store, { title: '' });
  await mum.sync();

  await editBook(mum.store, id, { title: 'Snow' });
  await syncAll(mum, dad);

  expect(await stored(dad.store, id)).toMatchObject({ title: 'Snow' });
});

test("another phone's later edit mends a refused one", async () => {
  const { mum, dad } = await twoPhones(server);
  const id = await addBook(mum.store);
  await syncAll(mum, dad);
  await editBook(mum.store, id, { title: '' });
  await mum.sync();

  dad.services.clock.advance(MINUTE_MS);
  await editBook(dad.store, id, { title: 'Snow' });

  await eventually(async () => expect(await countUnsent(mum.store.db)).toBe(0));
});

describe('discarding', () => {
  test("a refused edit goes back to the server's copy", async () => {
    const mum = await ownerPhone(server);
    const id = await addBook(mum.store, { title: 'Snow' });
    await mum.sync();
    await editBook(mum.store, id, { title: '' });
    await mum.sync();

    await discardRefused(mum.store, id);

    expect(await stored(mum.store, id)).toMatchObject({ title: 'Snow' });
  });

  test('a refused edit goes back to news that overtook the refusal', async () => {
    const { mum, dad } = await twoPhones(server);
    const id = await addBook(mum.store);
    await syncAndPart(mum, dad);
    await editBook(dad.store, id, { title: 'Newer' });
    const markerId = await addBook(dad.store);
    mum.services.clock.advance(MINUTE_MS);
    await editBook(mum.store, id, { title: '' });

    const holding = mum.wire.holdReply('/push');
    mum.services.network.setOnline(true);
    const release = await holding;
    await dad.sync();
    await eventually(async () => expect(await stored(mum.store, markerId)).toBeDefined());
    release();
    await eventually(async () => expect(await listRefusals(mum.store.db)).toHaveLength(1));
    await discardRefused(mum.store, id);

    expect(await stored(mum.store, id)).toMatchObject({ title: 'Newer' });
  });

  test('a document that the server never had is gone', async () => {
    const mum = await ownerPhone(server);
    const id = await addBook(mum.store, { title: '' });
    await mum.sync();

    await discardRefused(mum.store, id);

    expect(await mum.store.db.selectFrom('books').selectAll().execute()).toEqual([]);
  });

  test('a document whose very id was refused leaves nothing pending', async () => {
    const mum = await ownerPhone(server);
    await mum.store.write((writer) => writer.put('book', [{ id: 'no id at all', fields: bookFields() }]));
    await mum.sync();

    await discardRefused(mum.store, 'no id at all');
    await mum.sync();

    expect(await countUnsent(mum.store.db)).toBe(0);
  });
});
