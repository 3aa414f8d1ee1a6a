import { Status } from '@apple/app-store-server-library';
import { clientOf } from '../../test/client.ts';
import { serverForThisFile } from '../../test/server-fixtures.ts';
import { deleteAccountOf, newOwner, type Parent } from '../../test/sign-in.ts';
import { familyOf, FREE, inDays, premiumUntil, sendProof } from '../../test/purchases/buying.ts';
import {
  appleTransaction,
  refunded,
  renewed,
  restated,
  testApple,
  type AppleTransaction,
} from '../../test/purchases/test-apple.ts';

const IN_GRACE = { status: Status.BILLING_GRACE_PERIOD, gracePeriodExpiresDate: inDays(15) };

const apple = testApple();
const server = await serverForThisFile({ services: { stores: { apple: apple.store() } } });

let parent: Parent;
beforeEach(async () => {
  parent = await newOwner(server);
});

const purchase = (fields = {}) =>
  appleTransaction({ appAccountToken: parent.family.id, expiresDate: inDays(30), ...fields });
const deliver = (body: unknown) => clientOf(server)('POST', '/purchases/notifications/apple', body);

async function notify(type: string, transaction: AppleTransaction, state = {}) {
  const reply = await deliver(await apple.notification(type, transaction, state));
  expect(reply.status).toBe(204);
}

test('a purchase counts even if the phone never sends its proof', async () => {
  await notify('SUBSCRIBED', purchase());

  expect(await familyOf(parent)).toMatchObject(premiumUntil(inDays(30)));
});

test('a renewal extends Premium', async () => {
  const first = purchase();
  await notify('SUBSCRIBED', first);

  await notify('DID_RENEW', renewed(first, { expiresDate: inDays(60) }));

  expect(await familyOf(parent)).toMatchObject(premiumUntil(inDays(60)));
});

test('a renewal reaches the family that restored the purchase', async () => {
  const first = purchase();
  await deleteAccountOf(server, parent);
  const restorer = await newOwner(server);
  await sendProof(restorer, 'apple', await apple.sign(first));

  await notify('DID_RENEW', renewed(first, { expiresDate: inDays(60) }));

  expect(await familyOf(restorer)).toMatchObject(premiumUntil(inDays(60)));
});

test('Premium lasts through the grace period', async () => {
  await notify('DID_FAIL_TO_RENEW', purchase({ expiresDate: inDays(-1) }), IN_GRACE);

  expect(await familyOf(parent)).toMatchObject(premiumUntil(inDays(15)));
});

test('Restore during the grace period does not end it', async () => {
  const unpaid = purchase({ expiresDate: inDays(-1) });
  await notify('DID_FAIL_TO_RENEW', unpaid, IN_GRACE);

  const reply = await sendProof(parent, 'apple', await apple.sign(restated(unpaid)));

  expect(reply.body).toMatchObject(premiumUntil(inDays(15)));
});

test('an expiry during the grace period ends Premium', async () => {
  const unpaid = purchase({ expiresDate: inDays(-1) });
  await notify('DID_FAIL_TO_RENEW', unpaid, IN_GRACE);

  await notify('EXPIRED', restated(unpaid), { ...IN_GRACE, status: Status.EXPIRED });

  expect(await familyOf(parent)).toMatchObject(FREE);
});

test('a refund ends Premium', async () => {
  const transaction = purchase();
  await notify('SUBSCRIBED', transaction);

  await notify('REFUND', refunded(transaction));

  expect(await familyOf(parent)).toMatchObject(FREE);
});

test('a refund stands when the purchase is notified after it', async () => {
  const transaction = purchase();
  await notify('REFUND', refunded(transaction));

  await notify('SUBSCRIBED', transaction);

  expect(await familyOf(parent)).toMatchObject(FREE);
});

test('a proof kept from before a refund grants nothing', async () => {
  const transaction = purchase({ appAccountToken: undefined });
  await notify('REFUND', refunded(transaction));

  expect((await sendProof(parent, 'apple', await apple.sign(transaction))).body).toMatchObject(FREE);
});

test('a refund of an earlier month leaves the current one', async () => {
  const lastMonth = purchase({ expiresDate: inDays(-1) });
  await notify('DID_RENEW', renewed(lastMonth, { expiresDate: inDays(29) }));

  await notify('REFUND', refunded(restated(lastMonth)));

  expect(await familyOf(parent)).toMatchObject(premiumUntil(inDays(29)));
});

test('a reversed refund brings Premium back', async () => {
  const refund = refunded(purchase());
  await notify('REFUND', refund);

  await notify('REFUND_REVERSED', restated(refund, { revocationDate: undefined }));

  expect(await familyOf(parent)).toMatchObject(premiumUntil(inDays(30)));
});

test('a repeated notification is no news for the phones', async () => {
  const transaction = purchase();
  await notify('SUBSCRIBED', transaction);
  const before = await parent.pull();

  await notify('SUBSCRIBED', transaction);

  expect((await parent.pull()).commit).toBe(before.commit);
});

test('a forged notification is refused and grants nothing', async () => {
  const reply = await deliver(await testApple().notification('SUBSCRIBED', purchase()));

  expect(reply.status).toBe(401);
  expect(await familyOf(parent)).toMatchObject(FREE);
});

test('another app’s notification is refused', async () => {
  const reply = await deliver(await apple.notification('SUBSCRIBED', purchase({ bundleId: 'com.example.other' })));

  expect(reply.status).toBe(401);
});

test('a body that is no notification is refused', async () => {
  expect((await deliver({ notificationType: 'SUBSCRIBED' })).status).toBe(401);
});

test('a sandbox notification, which has no app id, is taken', async () => {
  await notify('SUBSCRIBED', purchase({ environment: 'Sandbox' }));

  expect(await familyOf(parent)).toMatchObject(premiumUntil(inDays(30)));
});

test('Apple’s test notification is answered with success', async () => {
  expect((await deliver(await apple.testNotification())).status).toBe(204);
});
