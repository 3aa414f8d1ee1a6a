import { HOUR_MS } from '@journal/domain/days';
import { countUnsent } from '../../mobile/src/store/outbox.ts';
import { addBook, editBook, remove, stored } from '../../mobile/test/open-test-store.ts';
import { eventually, ownerPhone, serverForTests, syncAll, syncAndPart, twoPhones } from './support/phone.ts';
import { delivered, hanging } from './support/wire.ts';

const server = await serverForTests();

describe('a server restored from an older copy', () => {
  test('gets back what it lost, even from a phone that only pulled it', async () => {
    const { mum, dad } = await twoPhones(server);
    const copy = await server.copyDatabase();
    const id = await addBook(mum.store);
    await syncAndPart(mum, dad);

    await server.restore(copy);
    await syncAll(dad);

    const { db } = server.running().context;
    expect(await db.selectFrom('documents').select('id').where('id', '=', id).execute()).toEqual([{ id }]);
  });

  test("is found out after its numbers have passed the phone's cursor again", async () => {
    const { mum, dad } = await twoPhones(server);
    const copy = await server.copyDatabase();
    dad.goOffline();
    await addBook(mum.store, { title: 'Lost' });
    await syncAndPart(mum);

    await server.restore(copy);
    for (const title of ['One', 'Two']) await addBook(dad.store, { title });
    await syncAll(dad, mum);

    const titlesOn = (phone) => phone.store.db.selectFrom('books').select('title').orderBy('title').execute();
    const all = [{ title: 'Lost' }, { title: 'One' }, { title: 'Two' }];
    expect([await titlesOn(mum), await titlesOn(dad)]).toEqual([all, all]);
  });

  test('gets back a write that was acknowledged and never pulled', async () => {
    const { mum, dad } = await twoPhones(server);
    const copy = await server.copyDatabase();
    await syncAndPart(mum, dad);
    const id = await addBook(mum.store);
    mum.wire.every('/pull', hanging);
    mum.services.network.setOnline(true);
    await eventually(async () => expect(await countUnsent(mum.store.db)).toBe(0));

    await server.restore(copy);
    mum.wire.every('/pull', delivered);
    await syncAll(mum, dad);

    expect(await stored(dad.store, id)).toBeDefined();
  });

  test('does not bring a deleted thing back', async () => {
    const { mum, dad } = await twoPhones(server);
    const id = await addBook(mum.store);
    await syncAndPart(mum, dad);
    const copy = await server.copyDatabase();
    await remove(mum.store, id);
    await syncAndPart(mum);

    await server.restore(copy);
    await syncAll(mum, dad);

    expect(await stored(dad.store, id)).toMatchObject({ deleted: true });
  });

  test('gets back what it lost from a phone whose token it also lost, after a new sign-in', async () => {
    const { mum, dad } = await twoPhones(server);
    const copy = await server.copyDatabase();
    dad.goOffline();
    await mum.restartApp();
    const id = await addBook(mum.store);
    await syncAndPart(mum);

    await server.restore(copy);
    server.running().clock.advance(HOUR_MS);
    mum.services.network.setOnline(true);
    await eventually(() => expect(mum.state.stage).toBe('signed-out'));
    await mum.signIn();
    await syncAll(mum, dad);

    expect(await stored(dad.store, id)).toBeDefined();
  });
});

test('a server started on an empty database does not empty the phone', async () => {
  const mum = await ownerPhone(server);
  await addBook(mum.store);
  await syncAndPart(mum);

  await server.restore();
  mum.services.network.setOnline(true);
  await eventually(() => expect(mum.state.stage).toBe('signed-out'));
  await mum.session.close();

  expect(mum.services.databases.fileNames()).toHaveLength(1);
});

describe('a phone restored from its own backup', () => {
  async function restoredAfterAnEdit() {
    const { mum, dad } = await twoPhones(server);
    mum.goOffline();
    const id = await addBook(mum.store, { title: 'Old' });
    await mum.session.close();
    const copy = mum.services.databases.copy();
    await mum.restartApp();
    await editBook(mum.store, id, { title: 'New' });
    await syncAndPart(mum, dad);

    mum.services.databases.restore(copy);
    await mum.restartApp();
    return { mum, dad, id };
  }

  test('gets its later work back', async () => {
    const { mum, id } = await restoredAfterAnEdit();

    await mum.sync();

    expect(await stored(mum.store, id)).toMatchObject({ title: 'New' });
  });

  test('has its new writes taken', async () => {
    const { mum, dad, id } = await restoredAfterAnEdit();

    await editBook(mum.store, id, { author: 'Keats' });
    await syncAll(mum, dad);

    expect(await stored(dad.store, id)).toMatchObject({ title: 'New', author: 'Keats' });
  });
});
