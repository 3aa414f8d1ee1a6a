import { UnsecuredJWT } from 'jose';
import { serverForThisFile } from '../../test/server-fixtures.ts';
import { deleteAccountOf, newOwner, type Parent } from '../../test/sign-in.ts';
import { familyOf, FREE, inDays, premiumUntil, sendProof } from '../../test/purchases/buying.ts';
import { appleTransaction, refunded, renewed, testApple } from '../../test/purchases/test-apple.ts';

const apple = testApple();
const server = await serverForThisFile({ services: { stores: { apple: apple.store() } } });

let parent: Parent;
beforeEach(async () => {
  parent = await newOwner(server);
});

const purchase = (fields = {}) =>
  appleTransaction({ appAccountToken: parent.family.id, expiresDate: inDays(30), ...fields });
const present = async (by: Parent, transaction: object) => sendProof(by, 'apple', await apple.sign(transaction));

test('a genuine purchase gives Premium until it expires', async () => {
  const reply = await present(parent, purchase());

  expect(reply.body).toEqual({ ...parent.family, ...premiumUntil(inDays(30)) });
});

test('a proof sent again after a lost reply adds no time', async () => {
  const transaction = purchase();
  await present(parent, transaction);

  expect((await present(parent, transaction)).body).toMatchObject(premiumUntil(inDays(30)));
});

test('App Review’s sandbox purchase gives Premium', async () => {
  const reply = await present(parent, purchase({ environment: 'Sandbox' }));

  expect(reply.body).toMatchObject(premiumUntil(inDays(30)));
});

async function withLaterExpiry(proof: string) {
  const [header, , signature] = proof.split('.');
  const [, payload] = (await apple.sign(purchase({ expiresDate: inDays(3000) }))).split('.');
  return [header, payload, signature].join('.');
}

test.each<[string, () => string | Promise<string>]>([
  ['signed under another root', () => testApple().sign(purchase())],
  ['altered after signing', async () => withLaterExpiry(await apple.sign(purchase()))],
  ['without a signature', () => new UnsecuredJWT(purchase()).encode()],
  ['that claims to come from Xcode', () => testApple().sign(purchase({ environment: 'Xcode' }))],
  ['that claims to be a local test', () => testApple().sign(purchase({ environment: 'LocalTesting' }))],
  ['for another app', () => apple.sign(purchase({ bundleId: 'com.example.other' }))],
  ['for another product', () => apple.sign(purchase({ productId: 'stickers' }))],
  ['that is plain text', () => 'paid'],
])('a proof %s is refused and grants nothing', async (_kind, makeProof) => {
  const reply = await sendProof(parent, 'apple', await makeProof());

  expect(reply.error?.code).toBe('invalid-purchase');
  expect(await familyOf(parent)).toMatchObject(FREE);
});

test('an expired proof answers with the unchanged free family', async () => {
  expect((await present(parent, purchase({ expiresDate: inDays(-1) }))).body).toEqual(parent.family);
});

test('a refunded proof answers with the unchanged free family', async () => {
  expect((await present(parent, refunded(purchase()))).body).toEqual(parent.family);
});

describe('one purchase belongs to one family', () => {
  let stranger: Parent;
  beforeEach(async () => {
    stranger = await newOwner(server);
  });

  test('a proof replayed by another family grants it nothing', async () => {
    const transaction = purchase();
    await present(parent, transaction);

    const reply = await present(stranger, transaction);

    expect(reply.error?.code).toBe('purchase-taken');
    expect(await familyOf(stranger)).toMatchObject(FREE);
  });

  test('it goes to the family that it was bought for, even if another presents it first', async () => {
    await present(stranger, purchase());

    expect(await familyOf(parent)).toMatchObject(premiumUntil(inDays(30)));
  });

  test('of two families that present an unnamed purchase at once, one gets it', async () => {
    const transaction = purchase({ appAccountToken: undefined });

    const replies = await Promise.all([present(parent, transaction), present(stranger, transaction)]);

    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409]);
  });

  test('it can be restored elsewhere once its family is erased', async () => {
    const transaction = purchase();
    await present(parent, transaction);
    await deleteAccountOf(server, parent);

    expect((await present(stranger, transaction)).body).toMatchObject(premiumUntil(inDays(30)));
  });

  test('erasing the family does not undo a refund', async () => {
    const transaction = purchase();
    await present(parent, refunded(transaction));
    await deleteAccountOf(server, parent);

    expect((await present(stranger, transaction)).body).toMatchObject(FREE);
  });

  test('a buyer who pays again for a new family takes the subscription along', async () => {
    const first = purchase();
    await present(parent, first);

    await present(stranger, renewed(first, { appAccountToken: stranger.family.id, expiresDate: inDays(60) }));

    expect([await familyOf(parent), await familyOf(stranger)]).toMatchObject([FREE, premiumUntil(inDays(60))]);
  });

  test('the former family cannot take it back with its old proof', async () => {
    const first = purchase();
    await present(stranger, renewed(first, { appAccountToken: stranger.family.id }));

    expect((await present(parent, first)).error?.code).toBe('purchase-taken');
  });
});
