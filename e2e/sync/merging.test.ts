import { DAY_MS, HOUR_MS, MINUTE_MS } from '@journal/domain/days';
import { badgeId, shelfEntryId } from '@journal/domain/documents';
import { addingReaders, readerIdsOf, removingReaders } from '@journal/domain/readers';
import { changedFields } from '@journal/domain/sync/changes';
import { BOOK_ID, bookFields, DAD, LEO, MIA, shelfEntryFields, timeFields } from '../../domain/test/builders.ts';
import { addBook, addCheckIn, editBook, editCheckIn, remove, stored } from '../../mobile/test/open-test-store.ts';
import { eventually, serverForTests, syncAll, syncAndPart, twoPhones } from './support/phone.ts';
import { hanging } from './support/wire.ts';

const server = await serverForTests();

/** Two phones that have the same document and are then both offline. */
async function apartWith(add) {
  const { mum, dad } = await twoPhones(server);
  const id = await add(mum.store);
  await syncAndPart(mum, dad);

  async function merged() {
    await syncAll(mum, dad);
    const document = await stored(mum.store, id);
    expect(await stored(dad.store, id)).toEqual(document);
    return document;
  }
  return { mum, dad, id, merged };
}

describe('fields', () => {
  test("one parent's time correction and the other's thoughts both survive", async () => {
    const { mum, dad, id, merged } = await apartWith(addCheckIn);

    await editCheckIn(mum.store, id, timeFields('2027-03-02T19:00Z', 25));
    await editCheckIn(dad.store, id, { thoughts: 'She did the voices.' });

    expect(await merged()).toMatchObject({ durationMin: 25, thoughts: 'She did the voices.' });
  });

  test('a form that was open during a pull saves only what it changed', async () => {
    const { mum, dad, id, merged } = await apartWith(addBook);
    await editBook(dad.store, id, { tags: ['snow'] });
    await syncAll(dad, mum);

    await editBook(mum.store, id, changedFields(bookFields(), bookFields({ title: 'Snow' })));

    expect(await merged()).toMatchObject({ title: 'Snow', tags: ['snow'] });
  });

  test('a check-in never ends before it starts', async () => {
    const { mum, dad, id, merged } = await apartWith(addCheckIn);
    const endsSooner = timeFields('2027-03-02T19:00Z', 10);

    await editCheckIn(mum.store, id, timeFields('2027-03-02T19:15Z', 5));
    dad.services.clock.advance(MINUTE_MS);
    await editCheckIn(dad.store, id, endsSooner);

    expect(await merged()).toMatchObject(endsSooner);
  });

  test('of two phones that each remove a reader, neither is ignored', async () => {
    const { mum, dad, id, merged } = await apartWith((store) => addCheckIn(store, addingReaders([MIA, LEO, DAD])));

    await editCheckIn(mum.store, id, removingReaders([LEO]));
    await editCheckIn(dad.store, id, removingReaders([DAD]));

    expect(readerIdsOf(await merged())).toEqual([MIA]);
  });

  test('an older phone keeps the field that a newer one wrote', async () => {
    const { dad, id, merged } = await apartWith((store) => addBook(store, { series: { part: 2 } }));

    await editBook(dad.store, id, { title: 'Snow' });

    expect(await merged()).toMatchObject({ title: 'Snow', series: { part: 2 } });
  });

  test('a type that neither the server nor the other phone knows is kept', async () => {
    const { mum, dad } = await twoPhones(server);

    await mum.store.write((writer) => writer.put('sticker', [{ id: 'star', fields: { color: 'gold' } }]));
    await syncAll(mum, dad);

    expect(await stored(dad.store, 'star')).toMatchObject({ type: 'sticker', color: 'gold' });
  });
});

describe('clocks', () => {
  test('a phone whose clock is a day fast does not win for it', async () => {
    const { mum, dad, id, merged } = await apartWith(addBook);
    mum.services.clock.advance(DAY_MS);
    await addBook(mum.store);
    await syncAndPart(mum, dad);

    await editBook(mum.store, id, { title: 'Earlier' });
    dad.services.clock.advance(MINUTE_MS);
    await editBook(dad.store, id, { title: 'Later' });

    expect(await merged()).toMatchObject({ title: 'Later' });
  });

  test('a phone whose clock fell a day behind while offline can still edit', async () => {
    const { dad, id, merged } = await apartWith(addBook);

    dad.services.clock.advance(-DAY_MS);
    await editBook(dad.store, id, { title: 'Winter' });

    expect(await merged()).toMatchObject({ title: 'Winter' });
  });

  test('the server never rewrites a stamp', async () => {
    const { mum, id, merged } = await apartWith(addBook);
    mum.services.clock.advance(DAY_MS);
    await editBook(mum.store, id, { title: 'Snow' });
    const { stamps } = await stored(mum.store, id);

    expect((await merged()).stamps).toEqual(stamps);
  });

  test('a reply that lay unread for an hour does not put the stamps an hour back', async () => {
    const { mum, dad } = await apartWith(addBook);
    const stampNow = async () => (await stored(mum.store, await addBook(mum.store))).stamp;
    const newsId = await addBook(dad.store);
    await dad.sync();
    mum.wire.every('/pull', hanging);
    const [release] = await Promise.all([mum.wire.holdReply('/pull'), mum.services.network.setOnline(true)]);
    const stampBefore = await stampNow();

    mum.services.clock.advance(HOUR_MS);
    release();
    await eventually(async () => expect(await stored(mum.store, newsId)).toBeDefined());

    expect(await stampNow()).toBe(stampBefore + HOUR_MS);
  });

  test("reading that is in the server's future is accepted", async () => {
    const { mum, dad } = await twoPhones(server);

    const id = await addCheckIn(mum.store, timeFields('2099-01-01T19:00Z', 20));
    await syncAll(mum, dad);

    expect(await stored(dad.store, id)).toMatchObject({ durationMin: 20 });
  });
});

describe('deleting', () => {
  test('a check-in deleted offline is gone on both phones', async () => {
    const { mum, dad, id, merged } = await apartWith(addCheckIn);

    await remove(mum.store, id);
    await dad.sync();

    expect(await merged()).toMatchObject({ deleted: true });
  });

  test('a later edit does not undelete', async () => {
    const { mum, dad, id, merged } = await apartWith(addCheckIn);
    await remove(mum.store, id);
    const tombstone = await stored(mum.store, id);

    dad.services.clock.advance(HOUR_MS);
    await editCheckIn(dad.store, id, { thoughts: 'Again!' });

    expect(await merged()).toEqual(tombstone);
  });

  test('adding a thing again brings it back on both phones', async () => {
    const { mum, dad, id, merged } = await apartWith(addBook);
    await remove(mum.store, id);
    await syncAll(mum, dad);

    await dad.store.write((writer) => writer.put('book', [{ id, fields: bookFields() }]));

    expect(await merged()).toMatchObject(bookFields());
  });
});

describe('what two phones write under one id', () => {
  test('a badge has the earlier date', async () => {
    const { mum, dad, id, merged } = await apartWith(() => badgeId(MIA, 'STREAK_3'));
    const award = (earnedAt) => (writer) =>
      writer.put('badge', [{ id, fields: { memberId: MIA, code: 'STREAK_3', earnedAt } }]);

    await mum.store.write(award('2027-03-01T19:00:00.000Z'));
    dad.services.clock.advance(DAY_MS);
    await dad.store.write(award('2027-03-02T19:00:00.000Z'));

    expect(await merged()).toMatchObject({ earnedAt: '2027-03-01T19:00:00.000Z' });
  });

  test('a chosen status beats a later automatic one', async () => {
    const { mum, dad, id, merged } = await apartWith(() => shelfEntryId(MIA, BOOK_ID));
    const shelve = (status, options) => (writer) =>
      writer.put('shelfEntry', [{ id, fields: shelfEntryFields({ status }) }], options);

    await mum.store.write(shelve('want'));
    dad.services.clock.advance(HOUR_MS);
    await dad.store.write(shelve('reading', { automatic: true }));

    expect(await merged()).toMatchObject({ status: 'want' });
  });
});
