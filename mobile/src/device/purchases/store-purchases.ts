import { PRODUCT_IDS, type Period, type StoreName } from '@journal/domain/api/purchases';
import { noop, once } from 'es-toolkit/function';
import type { Purchase } from 'expo-iap';
import type { PurchaseResult, PurchaseService, Transaction } from '../../ports/purchases.ts';
import { errorCodeOf } from '../error-code.ts';
import { outcomeOfError } from './outcomes.ts';
import { fetchOffers, fetchRestored, fetchUnfinished, paidAmong, requestFor, type Iap } from './store-calls.ts';
import { storeConnection } from './store-connection.ts';

type Phone = { store: StoreName; loadIap: () => Promise<Iap>; openLink: (url: string) => Promise<boolean> };

const MANAGEMENT_URLS: Record<StoreName, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

export function storePurchases({ store, loadIap, openLink }: Phone): PurchaseService {
  const listeners = new Set<(transaction: Transaction) => void>();
  const withStore = storeConnection(once(loadAndListen));
  let openSheet: { productId: string; resolve: (result: PurchaseResult) => void } | undefined;

  async function loadAndListen(): Promise<Iap> {
    const iap = await loadIap();

    iap.purchaseUpdatedListener((purchase) => {
      const result = resultOf(iap, purchase);
      if (purchase.productId === openSheet?.productId) closeSheet(result);
      else if (result.outcome === 'purchased') for (const listener of listeners) listener(result.transaction);
    });
    iap.purchaseErrorListener((error) => {
      // A failure to fetch the prices comes here too, and says nothing about an open sheet.
      if (errorCodeOf(error) !== 'query-product') closeSheet({ outcome: outcomeOfError(error) });
    });
    return iap;
  }

  async function showSheet(iap: Iap, period: Period, familyId: string): Promise<void> {
    // Apple swaps one subscription of a group for another. Google would bill for both.
    const [owned] = store === 'google' ? await iap.getAvailablePurchases() : [];
    if (owned) return closeSheet({ outcome: owned.purchaseState === 'pending' ? 'pending' : 'already-owned' });

    const offer = (await fetchOffers(iap)).find(({ product }) => product.period === period);
    if (!offer) return closeSheet({ outcome: 'failed' });

    // The listeners close the sheet, unless Apple answers with a transaction that they have heard before, or with the
    // running subscription's when the new period starts later.
    const [returned] = [await iap.requestPurchase(requestFor(offer, familyId))].flat();
    if (returned) closeSheet(resultOf(iap, returned));
  }

  function closeSheet(result: PurchaseResult): void {
    openSheet?.resolve(result);
    openSheet = undefined;
  }

  return {
    store,
    async getProducts() {
      const offers = await withStore(fetchOffers).catch(() => []);
      return offers.map(({ product }) => product);
    },
    purchase: (period, familyId) =>
      new Promise((resolve) => {
        if (openSheet) return resolve({ outcome: 'cancelled' });

        openSheet = { productId: PRODUCT_IDS[period], resolve };
        const shown = withStore((iap) => showSheet(iap, period, familyId));
        shown.catch((error) => closeSheet({ outcome: outcomeOfError(error) }));
      }),
    async restore() {
      try {
        return { outcome: 'restored', transactions: await withStore(fetchRestored) };
      } catch (error) {
        return { outcome: outcomeOfError(error) === 'cancelled' ? 'cancelled' : 'failed' };
      }
    },
    getUnfinished: () => withStore((iap) => fetchUnfinished(iap, store)).catch(() => []),
    onTransaction(listener) {
      listeners.add(listener);
      // Nothing is heard without a connection. If the store is out of reach now, the next call makes one.
      withStore(noop).catch(noop);
      return () => listeners.delete(listener);
    },
    openManagement: () => openLink(MANAGEMENT_URLS[store]),
  };
}

function resultOf(iap: Iap, purchase: Purchase): PurchaseResult {
  const [transaction] = paidAmong(iap, [purchase]);
  return transaction ? { outcome: 'purchased', transaction } : { outcome: 'pending' };
}
