import { DAY_MS, HOUR_MS } from '@journal/domain/days';
import { countUnsent } from '../../mobile/src/store/outbox.ts';
import { readSavedSignIn } from '../../mobile/src/sync/sign-in.ts';
import { addBook, stored } from '../../mobile/test/open-test-store.ts';
import { clientOf } from '../../server/test/client.ts';
import { newEmail } from '../../server/test/sign-in.ts';
import { eventually, inviteFrom, ownerPhone, Phone, serverForTests, syncAll, twoPhones } from './support/phone.ts';
import { delivered, hanging, lostReply, portal } from './support/wire.ts';

const server = await serverForTests();

afterEach(() => server.running().clock.reset());

/** Comes back online after `durationMs`, with one unsent book. */
async function returnWithUnsentBook(phone, durationMs) {
  phone.goOffline();
  const id = await addBook(phone.store);
  server.running().clock.advance(durationMs);
  phone.services.network.setOnline(true);
  return id;
}

describe('opening the app', () => {
  test('needs no network', async () => {
    const mum = await ownerPhone(server);
    mum.goOffline();

    await mum.restartApp();

    expect(mum.state.stage).toBe('in-family');
  });

  test('twice opens the journal once', async () => {
    const mum = await ownerPhone(server);
    await mum.session.close();
    const opening = vi.spyOn(mum.services.databases, 'open');

    await Promise.all([mum.session.open(), mum.session.open()]);

    expect(opening).toHaveBeenCalledTimes(1);
  });

  test('with a saved sign-in that cannot be read asks for a new one', async () => {
    const phone = new Phone(server);
    await phone.services.secureStore.set('signIn', '{"account":');

    await phone.session.open();

    expect(phone.state).toEqual({ stage: 'signed-out' });
  });
});

test('joining works on a second try when the first reply was lost', async () => {
  const mum = await ownerPhone(server);
  const dad = new Phone(server);
  await dad.signIn();
  const code = await inviteFrom(mum);
  void dad.wire.next('/join', lostReply);
  await expect(dad.session.joinFamily(code)).rejects.toThrow('cannot be reached');

  await dad.session.joinFamily(code);

  expect(dad.store.familyId).toBe(mum.store.familyId);
});

describe.each([200, 403])('behind a Wi-Fi portal that answers %i', (status) => {
  async function phoneInHotel() {
    const mum = await ownerPhone(server);
    mum.wire.every('', portal(status));
    await addBook(mum.store);
    await eventually(() => expect(mum.inFamily.journal.sync.status.getState().connection).toBe('offline'));
    return mum;
  }

  test('a write stays pending', async () => {
    const mum = await phoneInHotel();

    expect(await countUnsent(mum.store.db)).toBe(1);
  });

  test('a refresh signs no one out', async () => {
    const mum = await phoneInHotel();
    await Promise.all([mum.wire.next('/refresh', portal(status)), mum.restartApp()]);

    mum.wire.every('', delivered);
    await mum.sync();

    expect(await countUnsent(mum.store.db)).toBe(0);
  });
});

describe('refreshing', () => {
  test('a push and a pull share one refresh', async () => {
    const mum = await ownerPhone(server);

    await returnWithUnsentBook(mum, HOUR_MS);
    await mum.sync();

    expect(mum.wire.count('/refresh')).toBe(1);
  });

  test('a lost reply signs no one out', async () => {
    const mum = await ownerPhone(server);

    await Promise.all([mum.wire.next('/refresh', lostReply), returnWithUnsentBook(mum, HOUR_MS)]);
    await mum.sync();

    expect(mum.state.stage).toBe('in-family');
  });

  test('a reply that comes after Sign out does not sign the phone in again', async () => {
    const mum = await ownerPhone(server);
    const [release] = await Promise.all([mum.wire.holdReply('/refresh'), mum.restartApp()]);
    await mum.session.signOut();

    release();
    await mum.emailedCode();

    expect(await readSavedSignIn(mum.services.secureStore)).toBeNull();
  });
});

describe('an expired sign-in', () => {
  test('shows the sign-in screen once, though the push and the pull both meet it', async () => {
    const mum = await ownerPhone(server);
    const states = [];
    mum.session.state.subscribe((state) => states.push(state));

    await returnWithUnsentBook(mum, 200 * DAY_MS);
    await eventually(() => expect(mum.state.stage).toBe('signed-out'));
    await mum.session.close();

    expect(states).toEqual([{ stage: 'signed-out', reason: 'sign-in-expired' }]);
  });

  test('keeps unsent work for the next sign-in', async () => {
    const mum = await ownerPhone(server);
    const id = await returnWithUnsentBook(mum, 200 * DAY_MS);
    await eventually(() => expect(mum.state.stage).toBe('signed-out'));

    await mum.signIn();

    expect(await stored(mum.store, id)).toBeDefined();
  });
});

describe('Sign out', () => {
  test('takes a synced journal off the phone', async () => {
    const mum = await ownerPhone(server);

    await mum.session.signOut();

    expect(mum.services.databases.fileNames()).toEqual([]);
  });

  test('revokes the refresh token', async () => {
    const mum = await ownerPhone(server);
    const { refreshToken } = await readSavedSignIn(mum.services.secureStore);

    await Promise.all([mum.wire.next('/sign-out', delivered), mum.session.signOut()]);

    const reply = await clientOf(server)('POST', '/auth/refresh', { refreshToken });
    expect(reply.error.code).toBe('sign-in-expired');
  });

  test('never wipes unsent work', async () => {
    const { mum, dad } = await twoPhones(server);
    mum.goOffline();
    const id = await addBook(mum.store);
    await mum.session.signOut();

    mum.services.network.setOnline(true);
    await mum.signIn();
    await syncAll(mum, dad);

    expect(await stored(dad.store, id)).toBeDefined();
  });

  test("leaves nothing of the last account's for the next to see", async () => {
    const phone = await ownerPhone(server);
    phone.goOffline();
    await addBook(phone.store);
    await phone.session.signOut();

    phone.services.network.setOnline(true);
    phone.email = newEmail();
    await phone.signIn();
    await phone.session.startFamily();
    await phone.sync();

    expect(await phone.store.db.selectFrom('documents').selectAll().execute()).toEqual([]);
  });

  test('tapped twice is no error', async () => {
    const mum = await ownerPhone(server);

    await Promise.all([mum.session.signOut(), mum.session.signOut()]);

    expect(mum.state).toEqual({ stage: 'signed-out' });
  });

  test('does not wait for a refresh that hangs', async () => {
    const mum = await ownerPhone(server);
    const timingOut = mum.wire.next('/refresh', hanging).then(() => 'timed out');
    await mum.restartApp();
    await eventually(() => expect(mum.wire.count('/refresh')).toBe(1));

    const signingOut = mum.session.signOut().then(() => 'signed out');

    expect(await Promise.race([signingOut, timingOut])).toBe('signed out');
  });

  test('does not erase the journal that a quick new sign-in opens', async () => {
    const mum = await ownerPhone(server);
    const code = await mum.emailedCode();
    const slowWork = mum.store.write(() => new Promise((resolve) => setTimeout(resolve, 300)));

    await Promise.all([slowWork, mum.session.signOut(), mum.session.verifyCode(mum.email, code)]);

    expect(mum.services.databases.fileNames()).toHaveLength(1);
  });
});
