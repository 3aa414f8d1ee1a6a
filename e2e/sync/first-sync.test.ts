import { range } from 'es-toolkit';
import { bookFields, idNumbered } from '../../domain/test/builders.ts';
import { LAST_SYNCED_MS } from '../../mobile/src/store/replica-state.ts';
import { readSetting } from '../../mobile/src/store/settings.ts';
import { editBook, stored } from '../../mobile/test/open-test-store.ts';
import { eventually, inviteFrom, ownerPhone, partnerPhone, Phone, serverForTests, syncAll } from './support/phone.ts';
import { delivered, lostReply } from './support/wire.ts';

const server = await serverForTests();

/** More than one page holds, and more than several pushes do. */
const BOOK_COUNT = 3_000;

const booksOn = (phone) => phone.store.db.selectFrom('books').select('id').execute();

async function phoneWithManyBooks() {
  const mum = await ownerPhone(server);
  const entries = range(BOOK_COUNT).map((number) => ({ id: idNumbered(number), fields: bookFields() }));
  await mum.store.write((writer) => writer.put('book', entries));
  await mum.sync();
  return mum;
}

async function cutOffAfterOnePage(mum) {
  const dad = new Phone(server);
  await dad.signIn();
  void dad.wire.next('/pull', delivered);
  dad.wire.every('/pull', lostReply);

  await dad.session.joinFamily(await inviteFrom(mum));
  await eventually(() => expect(dad.inFamily.journal.sync.status.getState().progress).toBeGreaterThan(0));
  return dad;
}

test('a journal of several pages arrives whole', async () => {
  const dad = await partnerPhone(await phoneWithManyBooks());

  expect(await booksOn(dad)).toHaveLength(BOOK_COUNT);
});

describe('a first sync that is cut off', () => {
  test('shows how far it got', async () => {
    const dad = await cutOffAfterOnePage(await phoneWithManyBooks());

    const { progress } = dad.inFamily.journal.sync.status.getState();
    expect(progress).toBe((await booksOn(dad)).length / BOOK_COUNT);
  });

  test('does not count as synced', async () => {
    const dad = await cutOffAfterOnePage(await phoneWithManyBooks());

    expect(await readSetting(dad.store.db, LAST_SYNCED_MS)).toBeNull();
  });

  test('gets the rest later', async () => {
    const dad = await cutOffAfterOnePage(await phoneWithManyBooks());

    dad.wire.every('/pull', delivered);
    await dad.sync();

    expect(await booksOn(dad)).toHaveLength(BOOK_COUNT);
  });

  test('hears of an edit to a page that it already has', async () => {
    const mum = await phoneWithManyBooks();
    const dad = await cutOffAfterOnePage(mum);
    await editBook(mum.store, idNumbered(0), { title: 'Snow' });

    dad.wire.every('/pull', delivered);
    await syncAll(mum, dad);

    expect(await stored(dad.store, idNumbered(0))).toMatchObject({ title: 'Snow' });
  });
});
