import { serverForThisFile } from '../../test/server-fixtures.ts';
import { newOwner, type Parent } from '../../test/sign-in.ts';
import { familyOf, FREE, inDays, premiumUntil, sendProof } from '../../test/purchases/buying.ts';
import { startTestGoogle } from '../../test/purchases/test-google.ts';

const google = await startTestGoogle();
afterAll(google.close);
const server = await serverForThisFile({ services: { stores: { google: google.store } } });

let parent: Parent;
beforeEach(async () => {
  parent = await newOwner(server);
});

const purchase = (sale = {}) => google.sell({ familyId: parent.family.id, expiresAtMs: inDays(30), ...sale });
const present = (token: string) => sendProof(parent, 'google', token);

test.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])('a subscription that is %s gives Premium', async (state) => {
  expect((await present(purchase({ state }))).body).toMatchObject(premiumUntil(inDays(30)));
});

test.each(['PENDING', 'ON_HOLD', 'PAUSED', 'EXPIRED'])('a subscription that is %s grants nothing', async (state) => {
  expect((await present(purchase({ state }))).body).toEqual(parent.family);
});

test('a token that expired too long ago for Google to describe grants nothing', async () => {
  const token = purchase({ failure: { status: 410, reason: 'subscriptionPurchaseNoLongerAvailable' } });

  expect((await present(token)).body).toEqual(parent.family);
});

test.each<[string, () => string]>([
  ['that was made up', () => 'made-up'],
  ['for another app', () => purchase({ packageName: 'com.example.other' })],
  ['for another product', () => purchase({ productId: 'stickers' })],
  ['that is a path', () => '..'],
])('a token %s is refused and grants nothing', async (_kind, makeToken) => {
  const reply = await present(makeToken());

  expect(reply.error?.code).toBe('invalid-purchase');
  expect(await familyOf(parent)).toMatchObject(FREE);
});

test('a token replayed by another family is refused', async () => {
  const token = purchase({ familyId: undefined });
  await present(token);

  expect((await sendProof(await newOwner(server), 'google', token)).error?.code).toBe('purchase-taken');
});

test('a purchase whose account id is no family’s goes to the family that presents it', async () => {
  expect((await present(purchase({ familyId: 'not a uuid' }))).body).toMatchObject(premiumUntil(inDays(30)));
});

test.each([
  { status: 503, reason: 'backendError' },
  { status: 401, reason: 'permissionDenied' },
  { status: 404, reason: 'applicationNotFound' },
])('Google’s $reason is not held against the purchase', async (failure) => {
  expect((await present(purchase({ failure }))).error?.code).toBe('unavailable');
});

test('a change of plan retires the old token', async () => {
  const yearly = purchase({ productId: 'premium.yearly', expiresAtMs: inDays(365) });
  await present(yearly);

  const reply = await present(purchase({ linkedPurchaseToken: yearly }));

  expect(reply.body).toMatchObject(premiumUntil(inDays(30)));
});

test('an old token is retired even if it arrives after the new one', async () => {
  const yearly = purchase({ productId: 'premium.yearly', expiresAtMs: inDays(365) });
  await present(purchase({ linkedPurchaseToken: yearly }));

  expect((await present(yearly)).body).toMatchObject(premiumUntil(inDays(30)));
});

test('a change of plan that is not yet paid for leaves the old plan running', async () => {
  const monthly = purchase();
  await present(monthly);

  const reply = await present(purchase({ linkedPurchaseToken: monthly, state: 'PENDING' }));

  expect(reply.body).toMatchObject(premiumUntil(inDays(30)));
});
