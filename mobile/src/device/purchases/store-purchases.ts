import { PRODUCT_IDS, type Period, type StoreName } from '@journal/domain/api/purchases';
import { once } from 'es-toolkit/function';
import type { Purchase } from 'expo-iap';
import type { PurchaseResult, PurchaseService, Transaction } from '../../ports/purchases.ts';
import { outcomeOfError } from './outcomes.ts';
import { fetchOffers, fetchUnfinished, paidAmong, requestFor, type Iap } from './store-calls.ts';

type Phone = { store: StoreName; loadIap: () => Promise<Iap>; openLink: (url: string) => Promise<boolean> };

const MANAGEMENT_URLS: Record<StoreName, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

export function storePurchases({ store, loadIap, openLink }: Phone): PurchaseService {
  const listeners = new Set<(transaction: Transaction) => void>();
  let openSheet: { productId: string; resolve: (result: PurchaseResult) => void } | undefined;

  function closeSheet(result: PurchaseResult): void {
    openSheet?.resolve(result);
    openSheet = undefined;
  }

  function hear(iap: Iap, purchase: Purchase): void {
    const [transaction] = paidAmong(iap, [purchase]);

    if (purchase.productId === openSheet?.productId) {
      closeSheet(transaction ? { outcome: 'purchased', transaction } : { outcome: 'pending' });
    } else if (transaction) {
      for (const listener of listeners) listener(transaction);
    }
  }

  const loadAndListen = once(async () => {
    const iap = await loadIap();
    iap.purchaseUpdatedListener((purchase) => hear(iap, purchase));
    iap.purchaseErrorListener((error) => closeSheet({ outcome: outcomeOfError(error) }));
    return iap;
  });

  /** Before every call, since Google Play can drop the connection. While there is one, it does nothing. */
  async function connect(): Promise<Iap> {
    const iap = await loadAndListen();
    await iap.initConnection();
    return iap;
  }

  async function showSheet(period: Period, familyId: string): Promise<void> {
    const iap = await connect();

    // Apple swaps one subscription of a group for another. Google would bill for both.
    const [owned] = store === 'google' ? await iap.getAvailablePurchases() : [];
    if (owned) return closeSheet({ outcome: owned.purchaseState === 'pending' ? 'pending' : 'already-owned' });

    const offer = (await fetchOffers(iap)).find(({ product }) => product.period === period);
    if (!offer) return closeSheet({ outcome: 'failed' });

    // The outcome comes to the listeners, except that on iOS they are not told of a transaction a second time.
    const [returned] = [await iap.requestPurchase(requestFor(offer, familyId))].flat();
    if (returned && openSheet) hear(iap, returned);
  }

  return {
    store,

    async getProducts() {
      const offers = await connect()
        .then(fetchOffers)
        .catch(() => []);
      return offers.map(({ product }) => product);
    },

    purchase: (period, familyId) =>
      new Promise((resolve) => {
        if (openSheet) return resolve({ outcome: 'cancelled' });

        openSheet = { productId: PRODUCT_IDS[period], resolve };
        showSheet(period, familyId).catch((error) => closeSheet({ outcome: outcomeOfError(error) }));
      }),

    async restore() {
      try {
        const iap = await connect();
        await iap.restorePurchases();
        return { outcome: 'restored', transactions: paidAmong(iap, await iap.getAvailablePurchases()) };
      } catch (error) {
        return { outcome: outcomeOfError(error) === 'cancelled' ? 'cancelled' : 'failed' };
      }
    },

    getUnfinished: () =>
      connect()
        .then((iap) => fetchUnfinished(iap, store))
        .catch(() => []),

    onTransaction(listener) {
      listeners.add(listener);
      // If the store is out of reach now, the next call connects.
      connect().catch(() => undefined);
      return () => listeners.delete(listener);
    },

    openManagement: () => openLink(MANAGEMENT_URLS[store]),
  };
}
