import { purchasesOn, storePurchase } from '../../../test/stand-ins/expo-iap.ts';

const proofsOf = (transactions) => transactions.map(({ proof }) => proof);

function listenTo(purchases) {
  const heard = [];
  purchases.onTransaction(({ proof }) => heard.push(proof));
  return heard;
}

test('a later approval reaches the listener', async () => {
  const { purchases, emitPurchase } = purchasesOn('apple');
  const heard = listenTo(purchases);

  await emitPurchase({ purchaseToken: 'approved' });

  expect(heard).toEqual(['approved']);
});

test('a payment that is still pending does not reach the listener', async () => {
  const { purchases, emitPurchase } = purchasesOn('google');
  const heard = listenTo(purchases);

  await emitPurchase({ purchaseState: 'pending' });

  expect(heard).toEqual([]);
});

test('on Google Play, unfinished means paid and not acknowledged', async () => {
  const { iap, purchases } = purchasesOn('google');
  iap.getAvailablePurchases.mockResolvedValue([
    storePurchase({ purchaseToken: 'finished', isAcknowledgedAndroid: true }),
    storePurchase({ purchaseToken: 'unpaid', purchaseState: 'pending' }),
    storePurchase({ purchaseToken: 'unfinished', isAcknowledgedAndroid: false }),
  ]);

  expect(proofsOf(await purchases.getUnfinished())).toEqual(['unfinished']);
});

test('finishing hands the store its own purchase back, as one that is not used up', async () => {
  const { iap, purchases } = purchasesOn('apple');
  iap.getPendingTransactionsIOS.mockResolvedValue([storePurchase()]);
  const [transaction] = await purchases.getUnfinished();

  await transaction.finish();

  expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: storePurchase(), isConsumable: false });
});

test('restoring gives what the store lists after it has synced', async () => {
  const { iap, purchases } = purchasesOn('apple');
  iap.restorePurchases.mockImplementation(async () => {
    iap.getAvailablePurchases.mockResolvedValue([storePurchase({ purchaseToken: 'running' })]);
  });

  expect(proofsOf((await purchases.restore()).transactions)).toEqual(['running']);
});

test('cancelling Apple’s password prompt cancels the restore', async () => {
  const { iap, purchases } = purchasesOn('apple');
  iap.restorePurchases.mockRejectedValue({ code: 'user-cancelled' });

  expect(await purchases.restore()).toEqual({ outcome: 'cancelled' });
});

test('a store that cannot be reached has no products', async () => {
  const { iap, purchases } = purchasesOn('google');
  iap.initConnection.mockRejectedValue({ code: 'init-connection' });

  expect(await purchases.getProducts()).toEqual([]);
});

test('a connection that failed is made by the next call', async () => {
  const { iap, purchases } = purchasesOn('google');
  iap.initConnection.mockRejectedValueOnce({ code: 'init-connection' });
  await purchases.getProducts();

  expect(await purchases.getProducts()).toHaveLength(1);
});

test('a connection that works is not made again', async () => {
  const { iap, purchases } = purchasesOn('google');

  await purchases.getProducts();
  await purchases.getUnfinished();

  expect(iap.initConnection).toHaveBeenCalledOnce();
});
