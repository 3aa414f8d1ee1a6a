import { addingReaders } from '@journal/domain/readers';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { DAD, LEO, MIA } from '../../domain/test/builders.ts';
import { countUnsent } from '../../mobile/src/store/outbox.ts';
import { addBook, addCheckIn, editBook, stored } from '../../mobile/test/open-test-store.ts';
import {
  eventually,
  ownerPhone,
  partnerPhone,
  serverForTests,
  syncAll,
  syncAndPart,
  twoPhones,
} from './support/phone.ts';
import { delivered, hanging, lostReply, lostRequest } from './support/wire.ts';

const server = await serverForTests();

const arrives = (phone, id) => eventually(async () => expect(await stored(phone.store, id)).toBeDefined());
const bookCountOn = async (phone) => (await phone.store.db.selectFrom('books').select('id').execute()).length;
const connectionOf = (phone) => phone.inFamily.journal.sync.status.getState().connection;

/** Until the returned function is called. */
async function failInsertsInto(phone, table) {
  const run = (statement) => sql.raw(statement).execute(phone.store.db);
  await run(`create trigger fault before insert on ${table} begin select raise(abort, 'disk I/O error'); end`);
  return () => run('drop trigger fault');
}

describe('nothing is lost or doubled', () => {
  test('a push repeated after a lost reply gives each reader one check-in', async () => {
    const mum = await ownerPhone(server);
    const losing = mum.wire.next('/push', lostReply);

    await addCheckIn(mum.store, addingReaders([MIA, LEO, DAD]));
    await losing;
    await mum.sync();

    const dad = await partnerPhone(mum);
    const readings = await dad.store.db.selectFrom('readings').select(['memberId', 'durationMin']).execute();
    expect(readings).toEqual([MIA, LEO, DAD].map((memberId) => ({ memberId, durationMin: 20 })));
  });

  test('four phones that write at once skip none of each other’s documents', async () => {
    const owner = await ownerPhone(server);
    const phones = [owner, await partnerPhone(owner), await partnerPhone(owner), await partnerPhone(owner)];
    async function pushOneByOne(phone) {
      for (const number of range(25)) {
        await Promise.all([phone.wire.next('/push', delivered), addBook(phone.store, { title: `Book ${number}` })]);
      }
    }

    await Promise.all(phones.map(pushOneByOne));
    await syncAll(...phones);

    expect(await Promise.all(phones.map(bookCountOn))).toEqual([100, 100, 100, 100]);
  });

  test('a write that cannot be marked pending is not saved', async () => {
    const mum = await ownerPhone(server);
    await failInsertsInto(mum, 'outbox');

    await expect(addBook(mum.store)).rejects.toThrow('disk I/O error');

    expect(await bookCountOn(mum)).toBe(0);
  });

  test('a page that could not be stored is pulled again', async () => {
    const { mum, dad } = await twoPhones(server);
    const mend = await failInsertsInto(dad, 'books');
    const id = await addBook(mum.store);
    await eventually(() => expect(dad.services.monitor.reports).not.toEqual([]));

    await mend();

    await arrives(dad, id);
  });

  test('a write survives the app being killed before it was pushed', async () => {
    const { mum, dad } = await twoPhones(server);
    mum.goOffline();
    const id = await addBook(mum.store);

    mum.services.databases.kill();
    await mum.restartApp();
    mum.services.network.setOnline(true);

    await arrives(dad, id);
  });

  test('an edit made during a push stays pending', async () => {
    const { mum, dad } = await twoPhones(server);
    const [release, id] = await Promise.all([mum.wire.holdReply('/push'), addBook(mum.store)]);

    await editBook(mum.store, id, { title: 'Snow' });
    release();

    await eventually(async () => expect(await stored(dad.store, id)).toMatchObject({ title: 'Snow' }));
  });
});

describe('nothing lags', () => {
  test("a save wakes the other phone's waiting pull", async () => {
    const { mum, dad } = await twoPhones(server);

    const id = await addBook(mum.store);

    await arrives(dad, id);
  });

  test.each([
    ['reconnecting', (phone) => phone.services.network.setOnline(true)],
    ['coming to the foreground', (phone) => phone.inFamily.journal.sync.syncNow()],
  ])('%s gives up on a push that hangs and sends it again', async (_, wake) => {
    const { mum, dad } = await twoPhones(server);
    void mum.wire.next('/push', hanging);
    const id = await addBook(mum.store);
    await eventually(() => expect(mum.wire.count('/push')).toBe(1));

    wake(mum);

    await arrives(dad, id);
  });

  test('phones find a restarted server by themselves', async () => {
    const { mum, dad } = await twoPhones(server);

    const [, id] = await Promise.all([server.restart(), addBook(mum.store)]);

    await arrives(dad, id);
  });
});

describe('what the phone shows', () => {
  test('a phone that cannot reach the server is offline', async () => {
    const mum = await ownerPhone(server);

    mum.goOffline();

    await eventually(() => expect(connectionOf(mum)).toBe('offline'));
  });

  test('a push that gets through ends "offline" while the pull still waits', async () => {
    const mum = await ownerPhone(server);
    mum.wire.every('/pull', hanging);
    mum.inFamily.journal.sync.syncNow();

    await Promise.all([mum.wire.next('/push', lostRequest), addBook(mum.store)]);
    await eventually(async () => expect(await countUnsent(mum.store.db)).toBe(0));

    await eventually(() => expect(connectionOf(mum)).toBe('online'));
  });

  test('what was pulled is not pending', async () => {
    const { mum, dad } = await twoPhones(server);
    dad.wire.every('/push', lostRequest);

    await addBook(mum.store);
    await syncAndPart(mum, dad);

    expect(await countUnsent(dad.store.db)).toBe(0);
  });
});
