import { generateKeyPairSync } from 'node:crypto';
import { clientOf } from '../../test/client.ts';
import { serverForThisFile } from '../../test/server-fixtures.ts';
import { newOwner, type Parent } from '../../test/sign-in.ts';
import { familyOf, FREE, inDays, premiumUntil } from '../../test/purchases/buying.ts';
import { startTestGoogle } from '../../test/purchases/test-google.ts';

const TYPES = { renewed: 2, purchased: 4, revoked: 12 };

const google = await startTestGoogle();
afterAll(google.close);
const server = await serverForThisFile({ services: { stores: { google: google.store } } });

let parent: Parent;
beforeEach(async () => {
  parent = await newOwner(server);
});

const purchase = (sale = {}) => google.sell({ familyId: parent.family.id, expiresAtMs: inDays(30), ...sale });

async function deliver(notification: object, sender = {}) {
  const { headers, body } = await google.push(notification, sender);
  return clientOf(server, headers)('POST', '/purchases/notifications/google', body);
}

function notify(type: keyof typeof TYPES, purchaseToken: string, sender = {}) {
  return deliver({ subscriptionNotification: { notificationType: TYPES[type], purchaseToken } }, sender);
}

async function notifiedPurchase(sale = {}) {
  const token = purchase(sale);
  expect((await notify('purchased', token)).status).toBe(204);
  return token;
}

test('a purchase counts even if the phone never sends its token', async () => {
  await notifiedPurchase();

  expect(await familyOf(parent)).toMatchObject(premiumUntil(inDays(30)));
});

test('a purchase that reached its family is acknowledged, so that Google does not refund it', async () => {
  expect(google.isAcknowledged(await notifiedPurchase())).toBe(true);
});

test('a purchase that reached no family is left for Google to refund', async () => {
  expect(google.isAcknowledged(await notifiedPurchase({ familyId: undefined }))).toBe(false);
});

test('a renewal extends Premium', async () => {
  const token = await notifiedPurchase();
  google.change(token, { expiresAtMs: inDays(60) });

  await notify('renewed', token);

  expect(await familyOf(parent)).toMatchObject(premiumUntil(inDays(60)));
});

test('subscribing again in the Play Store app reaches the same family', async () => {
  const expired = await notifiedPurchase({ state: 'EXPIRED', expiresAtMs: inDays(-1) });

  await notifiedPurchase({ familyId: undefined, expiredPurchaseToken: expired });

  expect(await familyOf(parent)).toMatchObject(premiumUntil(inDays(30)));
});

test('a refund ends Premium', async () => {
  const purchaseToken = await notifiedPurchase();
  google.change(purchaseToken, { state: 'EXPIRED' });

  await deliver({ voidedPurchaseNotification: { purchaseToken, productType: 1, refundType: 1 } });

  expect(await familyOf(parent)).toMatchObject(FREE);
});

test('a renewal notified after the revocation grants nothing', async () => {
  const token = await notifiedPurchase();
  google.change(token, { state: 'EXPIRED' });
  await notify('revoked', token);

  await notify('renewed', token);

  expect(await familyOf(parent)).toMatchObject(FREE);
});

test.each([
  ['signed with another key', { key: generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey }],
  ['from another service account', { claims: { email: 'someone@example.com' } }],
  ['from an unverified address', { claims: { email_verified: false } }],
  ['from another issuer', { claims: { iss: 'https://example.com' } }],
  ['meant for another server', { claims: { aud: 'https://other.example' } }],
  ['whose token has expired', { claims: { iat: 1_000, exp: 4_600 } }],
])('a notification %s is refused and grants nothing', async (_kind, sender) => {
  const reply = await notify('purchased', purchase(), sender);

  expect(reply.status).toBe(401);
  expect(await familyOf(parent)).toMatchObject(FREE);
});

test('a notification without a token is refused', async () => {
  const { body } = await google.push({ subscriptionNotification: { purchaseToken: purchase() } });

  expect((await clientOf(server)('POST', '/purchases/notifications/google', body)).status).toBe(401);
});

test('while Google’s API is down a notification fails, so that it is sent again', async () => {
  const token = purchase({ failure: { status: 503, reason: 'backendError' } });

  expect((await notify('purchased', token)).status).toBe(503);
});

test('the Play Console’s test notification is answered with success', async () => {
  expect((await deliver({ testNotification: { version: '1.0' } })).status).toBe(204);
});
