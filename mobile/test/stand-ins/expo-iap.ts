// The part of expo-iap that our adapter calls, built from its types. It shows how the adapter handles each answer, and
// not that a real store answers so.
import type { StoreName } from '@journal/domain/api/purchases';
import { vi } from 'vitest';
import { storePurchases } from '../../src/device/purchases/store-purchases.ts';

export function appleProduct(id: string) {
  return { id, type: 'subs', platform: 'ios', displayPrice: '£2.99', price: 2.99, currency: 'GBP' };
}

export function googleProduct(id: string, subscriptionOffers = [googleOffer('base-plan', 2.99)]) {
  return { id, type: 'subs', platform: 'android', subscriptionOffers };
}

export function googleOffer(offerTokenAndroid: string, ...prices: number[]) {
  const pricingPhaseList = prices.map((price) => ({
    formattedPrice: `£${price}`,
    priceAmountMicros: String(Math.round(price * 1_000_000)),
    priceCurrencyCode: 'GBP',
  }));
  return { offerTokenAndroid, pricingPhasesAndroid: { pricingPhaseList } };
}

export function storePurchase(fields: object = {}) {
  return { productId: 'premium.monthly', purchaseState: 'purchased', purchaseToken: 'proof', ...fields };
}

/** The real adapter, over a store that sells the monthly subscription and whose sheet stays open until it is answered. */
export function purchasesOn(store: StoreName) {
  const iap = {
    initConnection: vi.fn(async () => true),
    fetchProducts: vi.fn(async () => [(store === 'apple' ? appleProduct : googleProduct)('premium.monthly')]),
    requestPurchase: vi.fn(async () => []),
    getAvailablePurchases: vi.fn(async () => []),
    getPendingTransactionsIOS: vi.fn(async () => []),
    restorePurchases: vi.fn(async () => {}),
    finishTransaction: vi.fn(async () => {}),
    purchaseUpdatedListener: vi.fn(),
    purchaseErrorListener: vi.fn(),
  };

  async function emit(addListener: typeof iap.purchaseErrorListener, event: object) {
    await new Promise((resolve) => setImmediate(resolve));
    for (const [listener] of addListener.mock.calls) listener(event);
  }

  return {
    iap,
    purchases: storePurchases({ store, loadIap: async () => iap, openLink: async () => true }),
    emitPurchase: (fields?: object) => emit(iap.purchaseUpdatedListener, storePurchase(fields)),
    emitError: (code: string) => emit(iap.purchaseErrorListener, { code }),
  };
}
