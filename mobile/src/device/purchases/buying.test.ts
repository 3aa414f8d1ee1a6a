import { purchasesOn, storePurchase } from '../../../test/stand-ins/expo-iap.ts';

function openSheetOn(store) {
  const phone = purchasesOn(store);
  return { ...phone, result: phone.purchases.purchase('monthly', 'family-1') };
}

test('a purchase from Apple is tied to the family', async () => {
  const { iap, emitPurchase } = openSheetOn('apple');

  await emitPurchase();

  const apple = { sku: 'premium.monthly', appAccountToken: 'family-1' };
  expect(iap.requestPurchase).toHaveBeenCalledWith({ type: 'subs', request: { apple } });
});

test('a purchase from Google is tied to the family, and names its offer', async () => {
  const { iap, emitPurchase } = openSheetOn('google');

  await emitPurchase();

  const subscriptionOffers = [{ sku: 'premium.monthly', offerToken: 'base-plan' }];
  const google = { skus: ['premium.monthly'], subscriptionOffers, obfuscatedAccountId: 'family-1' };
  expect(iap.requestPurchase).toHaveBeenCalledWith({ type: 'subs', request: { google } });
});

test('paying gives the proof', async () => {
  const { result, emitPurchase } = openSheetOn('apple');

  await emitPurchase({ purchaseToken: 'signed' });

  expect(await result).toMatchObject({ outcome: 'purchased', transaction: { proof: 'signed' } });
});

test('paying does not finish the transaction', async () => {
  const { iap, result, emitPurchase } = openSheetOn('apple');

  await emitPurchase();
  await result;

  expect(iap.finishTransaction).not.toHaveBeenCalled();
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['pending', 'pending'],
  ['already-owned', 'already-owned'],
  ['network-error', 'failed'],
])('the store’s error %s is the outcome %s', async (code, outcome) => {
  const { result, emitError } = openSheetOn('google');

  await emitError(code);

  expect(await result).toEqual({ outcome });
});

test('an error that is thrown, and not sent to the listener, is an outcome too', async () => {
  const { iap, purchases } = purchasesOn('apple');
  iap.requestPurchase.mockRejectedValue({ code: 'user-cancelled' });

  expect(await purchases.purchase('monthly', 'family-1')).toEqual({ outcome: 'cancelled' });
});

test('a slow payment on Google Play is pending, and gives no proof', async () => {
  const { result, emitPurchase } = openSheetOn('google');

  await emitPurchase({ purchaseState: 'pending' });

  expect(await result).toEqual({ outcome: 'pending' });
});

test('a failure to fetch the prices leaves an open sheet open', async () => {
  const { result, emitError, emitPurchase } = openSheetOn('apple');

  await emitError('query-product');
  await emitPurchase();

  expect((await result).outcome).toBe('purchased');
});

test('the purchase ends when Apple answers only with the running subscription', async () => {
  const { iap, purchases } = purchasesOn('apple');
  iap.requestPurchase.mockResolvedValue(storePurchase({ productId: 'premium.yearly' }));

  expect((await purchases.purchase('monthly', 'family-1')).outcome).toBe('purchased');
});

test('a Google account that has one subscription is not sold a second', async () => {
  const { iap, purchases } = purchasesOn('google');
  iap.getAvailablePurchases.mockResolvedValue([storePurchase({ productId: 'premium.yearly' })]);

  expect(await purchases.purchase('monthly', 'family-1')).toEqual({ outcome: 'already-owned' });
});

test('a double tap opens one sheet', async () => {
  const { iap, purchases, emitPurchase } = openSheetOn('apple');

  await purchases.purchase('monthly', 'family-1');
  await emitPurchase();

  expect(iap.requestPurchase).toHaveBeenCalledOnce();
});
