import { DAY_MS } from '@journal/domain/days';
import type { SyncedDocument } from '@journal/domain/sync/envelope';
import { range } from 'es-toolkit';
import { bodyOf } from '../../test/client.ts';
import { aCheckIn, aDocument, aMember, deleted } from '../../test/documents.ts';
import { BEFORE_THE_WAIT_ENDS, startWaitingPull } from '../../test/inspect.ts';
import { backUp } from '../../test/nights.ts';
import { serverForThisFile } from '../../test/server-fixtures.ts';
import { newOwner, newPartner, parentAt, signIn, type Parent } from '../../test/sign-in.ts';
import { familyOf, FREE, inDays, premiumUntil, sendProof } from '../../test/purchases/buying.ts';
import { appleTransaction, refunded, testApple } from '../../test/purchases/test-apple.ts';

const apple = testApple();
const server = await serverForThisFile({ services: { stores: { apple: apple.store() } } });

let parent: Parent;
beforeEach(async () => {
  parent = await newOwner(server);
});

const aMonth = () => appleTransaction({ expiresDate: inDays(30) });
const present = async (transaction: object) => sendProof(parent, 'apple', await apple.sign(transaction));

test('the server lists the stores that it has credentials for', async () => {
  expect((await parent.send('GET', '/purchases/stores')).body).toEqual({ stores: ['apple'] });
});

test('a store without credentials grants nothing', async () => {
  const reply = await sendProof(parent, 'google', await apple.sign(aMonth()));

  expect(reply.error?.code).toBe('unavailable');
  expect(await familyOf(parent)).toMatchObject(FREE);
});

test('Premium reaches the partner’s waiting phone', BEFORE_THE_WAIT_ENDS, async () => {
  const partner = await newPartner(server, parent);
  const { reply } = await startWaitingPull(server, partner);

  await present(aMonth());

  expect((await reply).body).toMatchObject({ documents: [], family: premiumUntil(inDays(30)) });
});

test('when one of two subscriptions is refunded, the other holds', async () => {
  const aYear = appleTransaction({ productId: 'premium.yearly', expiresDate: inDays(365) });
  await present(aYear);
  await present(aMonth());

  expect((await present(refunded(aYear))).body).toMatchObject(premiumUntil(inDays(30)));
});

test('nothing that a phone syncs changes the tier', async () => {
  await parent.push([aDocument(parent, 'family', premiumUntil(inDays(30)), parent.family.id)]);

  expect(await familyOf(parent)).toMatchObject(FREE);
});

test('restoring a backup from before a refund does not bring Premium back', async () => {
  const [transaction, mia] = [aMonth(), aMember(parent)];
  await present(transaction);
  await parent.push([mia]);
  const backupId = await backUp(server, parent);
  await present(refunded(transaction));
  await parent.push([deleted(mia)]);

  await bodyOf(parent.sendToFamily('POST', `/backups/${backupId}/restore`));

  expect(await familyOf(parent)).toMatchObject(FREE);
});

test('an account cannot try proofs without end', async () => {
  await Promise.all(range(60).map(() => sendProof(parent, 'apple', 'a guess')));

  expect((await sendProof(parent, 'apple', 'a guess')).error?.code).toBe('rate-limited');
});

describe('once Premium has lapsed', () => {
  let children: SyncedDocument[];
  let journal: SyncedDocument[];

  beforeEach(async () => {
    await present(aMonth());
    children = ['Mia', 'Leo', 'Ada'].map((name) => aMember(parent, name));
    journal = [...children, aCheckIn(parent, children)];
    await parent.push(journal);

    server.clock.advance(31 * DAY_MS);
    parent = parentAt(server, { ...(await signIn(server, parent.account.email)), family: parent.family });
  });

  test('the family is free', async () => {
    expect(await familyOf(parent)).toMatchObject(FREE);
  });

  test('it keeps all of its members and reading', async () => {
    expect((await parent.pull()).documents).toEqual(journal);
  });

  test('it can still log reading', async () => {
    expect((await parent.push([aCheckIn(parent, children)])).verdicts).toEqual([{ status: 'accepted' }]);
  });
});
