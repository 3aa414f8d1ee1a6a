import { adultsReplySchema } from '@journal/domain/api/families';
import { DAY_MS, HOUR_MS } from '@journal/domain/days';
import { z } from 'zod';
import { addBook, stored } from '../../mobile/test/open-test-store.ts';
import { eventually, inviteFrom, ownerPhone, serverForTests, syncAll, twoPhones } from './support/phone.ts';
import { delivered, hanging, lostReply, lostRequest } from './support/wire.ts';

const server = await serverForTests();

afterEach(() => server.running().clock.reset());

const accountIdOf = (phone) => phone.inFamily.signIn.account.id;

function removeAdult(owner, phone) {
  const path = `/families/${owner.store.familyId}/adults/${accountIdOf(phone)}`;
  return owner.inFamily.signIn.api.call({ method: 'DELETE', path, reply: z.undefined() });
}

async function deletionCodeOf(phone) {
  await phone.state.signIn.api.call({ method: 'POST', path: '/account/deletion-code', reply: z.undefined() });
  return server.running().mailer.codeFor(phone.email);
}

const endsUp = (phone, state) => eventually(() => expect(phone.state).toEqual(state));
const losesItsCopy = (phone) => eventually(() => expect(phone.services.databases.fileNames()).toEqual([]));

describe('a removed adult', () => {
  test('is signed out with lost access, in the middle of a waiting pull', async () => {
    const { mum, dad } = await twoPhones(server);

    await removeAdult(mum, dad);

    await endsUp(dad, { stage: 'signed-out', reason: 'family-access-lost' });
  });

  test("loses the phone's copy of the journal", async () => {
    const { mum, dad } = await twoPhones(server);

    await removeAdult(mum, dad);

    await losesItsCopy(dad);
  });

  test('who is invited back delivers what was unsent', async () => {
    const { mum, dad } = await twoPhones(server);
    dad.goOffline();
    const id = await addBook(dad.store);
    await removeAdult(mum, dad);
    dad.services.network.setOnline(true);
    await endsUp(dad, { stage: 'signed-out', reason: 'family-access-lost' });

    await dad.signIn();
    await dad.session.joinFamily(await inviteFrom(mum));
    await syncAll(dad, mum);

    expect(await stored(mum.store, id)).toBeDefined();
  });
});

describe('leaving', () => {
  async function failToLeave(phone, fate) {
    void phone.wire.next(accountIdOf(phone), fate);
    await expect(phone.session.leaveFamily()).rejects.toThrow('cannot be reached');
  }

  test('keeps the adult signed in, with no family', async () => {
    const { dad } = await twoPhones(server);

    await dad.session.leaveFamily();
    await dad.restartApp();

    expect(dad.state.stage).toBe('no-family');
  });

  test('takes the journal off the phone', async () => {
    const { dad } = await twoPhones(server);

    await dad.session.leaveFamily();

    await losesItsCopy(dad);
  });

  test("is not taken for lost access by a screen's late request", async () => {
    const { dad } = await twoPhones(server);
    const { signIn, family } = dad.inFamily;
    await dad.session.leaveFamily();

    const asking = signIn.api.call({ method: 'GET', path: `/families/${family.id}/adults`, reply: adultsReplySchema });
    await expect(asking).rejects.toThrow('Access to family lost');
    await dad.restartApp();

    expect(dad.state.stage).toBe('no-family');
  });

  test('finishes by itself when its reply was lost', async () => {
    const { dad } = await twoPhones(server);

    await failToLeave(dad, lostReply);

    await eventually(() => expect(dad.state.stage).toBe('no-family'));
  });

  test('can be repeated when its reply was lost', async () => {
    const { dad } = await twoPhones(server);
    dad.wire.every('/pull', hanging);
    await failToLeave(dad, lostReply);

    await dad.session.leaveFamily();

    expect(dad.state.stage).toBe('no-family');
  });

  test('that never reached the server leaves sync running', async () => {
    const { mum, dad } = await twoPhones(server);
    await failToLeave(dad, lostRequest);

    const id = await addBook(dad.store);

    await eventually(async () => expect(await stored(mum.store, id)).toBeDefined());
  });

  test('that never reached the server does not explain away a later removal', async () => {
    const { mum, dad } = await twoPhones(server);
    await failToLeave(dad, lostRequest);
    await addBook(dad.store);
    await dad.sync();

    await removeAdult(mum, dad);

    await endsUp(dad, { stage: 'signed-out', reason: 'family-access-lost' });
  });
});

describe('deleting the account', () => {
  async function loseTheReply(phone) {
    const code = await deletionCodeOf(phone);
    void phone.wire.next('/account/delete', lostReply);
    await expect(phone.session.deleteAccount(code)).rejects.toThrow('cannot be reached');
  }

  test('signs the phone out for good', async () => {
    const mum = await ownerPhone(server);

    await mum.session.deleteAccount(await deletionCodeOf(mum));
    await mum.restartApp();

    expect(mum.state).toEqual({ stage: 'signed-out' });
  });

  test("erases the phone's copy, unsent work included", async () => {
    const { mum } = await twoPhones(server);
    mum.wire.every('/push', lostRequest);
    await addBook(mum.store);

    await mum.session.deleteAccount(await deletionCodeOf(mum));

    await losesItsCopy(mum);
  });

  test('with a wrong code leaves sync running', async () => {
    const { mum, dad } = await twoPhones(server);
    const wrongCode = (await deletionCodeOf(mum)) === '000000' ? '000001' : '000000';
    await expect(mum.session.deleteAccount(wrongCode)).rejects.toMatchObject({ code: 'wrong-code' });

    const id = await addBook(mum.store);

    await eventually(async () => expect(await stored(dad.store, id)).toBeDefined());
  });

  test("erases the phone's copy though the reply was lost", async () => {
    const mum = await ownerPhone(server);

    await loseTheReply(mum);

    await losesItsCopy(mum);
  });

  test("erases the phone's copy at the next start, if that is when the phone finds out", async () => {
    const mum = await ownerPhone(server);
    mum.wire.every('/deletion-code', delivered);
    mum.wire.every('', lostRequest);
    await loseTheReply(mum);
    await mum.session.close();

    server.running().clock.advance(HOUR_MS);
    mum.wire.every('', delivered);
    await mum.restartApp();

    await losesItsCopy(mum);
  });

  test('with an expired sign-in is not taken for done', async () => {
    const mum = await ownerPhone(server);
    const code = await deletionCodeOf(mum);
    server.running().clock.advance(200 * DAY_MS);

    await expect(mum.session.deleteAccount(code)).rejects.toMatchObject({ code: 'sign-in-expired' });

    await endsUp(mum, { stage: 'signed-out', reason: 'sign-in-expired' });
  });
});
