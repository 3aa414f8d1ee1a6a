import { PRODUCT_IDS, type StoreName } from '@journal/domain/api/purchases';
import type * as ExpoIap from 'expo-iap';
import type { Transaction } from '../../ports/purchases.ts';
import { offersIn, type Offer } from './offers.ts';

export type Iap = typeof ExpoIap;

export async function fetchOffers(iap: Iap): Promise<Offer[]> {
  return offersIn((await iap.fetchProducts({ skus: Object.values(PRODUCT_IDS), type: 'subs' })) ?? []);
}

export function requestFor({ product, googleToken }: Offer, familyId: string): ExpoIap.MutationRequestPurchaseArgs {
  const sku = PRODUCT_IDS[product.period];
  if (!googleToken) return { type: 'subs', request: { apple: { sku, appAccountToken: familyId } } };

  const subscriptionOffers = [{ sku, offerToken: googleToken }];
  return { type: 'subs', request: { google: { skus: [sku], subscriptionOffers, obfuscatedAccountId: familyId } } };
}

export async function fetchRestored(iap: Iap): Promise<Transaction[]> {
  await iap.restorePurchases();
  return paidAmong(iap, await iap.getAvailablePurchases());
}

export async function fetchUnfinished(iap: Iap, store: StoreName): Promise<Transaction[]> {
  if (store === 'apple') return paidAmong(iap, await iap.getPendingTransactionsIOS());

  const purchases = await iap.getAvailablePurchases();
  const unfinished = purchases.filter(
    (purchase) => !('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid),
  );
  return paidAmong(iap, unfinished);
}

/** Google also lists purchases that still await their payment. */
export function paidAmong(iap: Iap, purchases: readonly ExpoIap.Purchase[]): Transaction[] {
  return purchases.flatMap((purchase) => {
    if (purchase.purchaseState !== 'purchased' || !purchase.purchaseToken) return [];
    return { proof: purchase.purchaseToken, finish: () => iap.finishTransaction({ purchase, isConsumable: false }) };
  });
}
