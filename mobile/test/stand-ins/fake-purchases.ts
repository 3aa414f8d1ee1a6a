import { PRODUCT_IDS, type Period } from '@journal/domain/api/purchases';
import type { Clock } from '../../src/ports/clock.ts';
import type { Product, PurchaseResult, PurchaseService, Transaction } from '../../src/ports/purchases.ts';

type Outcome = PurchaseResult['outcome'];

export type FakePurchases = PurchaseService & {
  /** How the payment sheet ends from now on. It starts as `purchased`. */
  willAnswer: (answer: Outcome | ((product: Product) => Promise<Outcome>)) => void;
  /** A parent approves what is pending. If the app is not listening, it finds the purchase among the unfinished. */
  approvePending: () => void;
  setReachable: (isReachable: boolean) => void;
  /** Everything that was paid for on this store account. */
  paid: { period: Period; familyId: string; proof: string; isFinished: boolean }[];
  timesManagementOpened: () => number;
};

const PRODUCTS: Record<Period, Product> = {
  monthly: { period: 'monthly', displayPrice: '$2.99', price: 2.99, currency: 'USD' },
  quarterly: { period: 'quarterly', displayPrice: '$7.99', price: 7.99, currency: 'USD' },
  yearly: { period: 'yearly', displayPrice: '$24.99', price: 24.99, currency: 'USD' },
};

/** An app store that takes no money, for the tests and for `npm run dev`. Only the server's fake stores believe it. */
export function fakePurchases({ clock, newId }: { clock: Clock; newId: () => string }): FakePurchases {
  const listeners = new Set<(transaction: Transaction) => void>();
  const paid: FakePurchases['paid'] = [];
  const pending: { period: Period; familyId: string }[] = [];
  let answerSheet = async (_product: Product): Promise<Outcome> => 'purchased';
  let isStoreReachable = true;
  let timesManagementOpened = 0;

  function pay(period: Period, familyId: string): Transaction {
    const proof = { fake: true, transactionId: newId(), productId: PRODUCT_IDS[period], purchasedAtMs: clock.nowMs() };
    const payment = { period, familyId, proof: JSON.stringify(proof), isFinished: false };
    paid.push(payment);
    return transactionOf(payment);
  }

  return {
    store: 'apple',
    getProducts: async () => (isStoreReachable ? Object.values(PRODUCTS) : []),
    async purchase(period, familyId) {
      const outcome = isStoreReachable ? await answerSheet(PRODUCTS[period]) : 'failed';
      if (outcome === 'purchased') return { outcome, transaction: pay(period, familyId) };

      if (outcome === 'pending') pending.push({ period, familyId });
      return { outcome };
    },
    restore: async () =>
      isStoreReachable ? { outcome: 'restored', transactions: paid.map(transactionOf) } : { outcome: 'failed' },
    getUnfinished: async () =>
      isStoreReachable ? paid.filter((payment) => !payment.isFinished).map(transactionOf) : [],
    onTransaction(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async openManagement() {
      timesManagementOpened += 1;
      return true;
    },

    willAnswer(answer) {
      answerSheet = typeof answer === 'function' ? answer : async () => answer;
    },
    approvePending() {
      for (const { period, familyId } of pending.splice(0)) {
        const transaction = pay(period, familyId);
        for (const listener of listeners) listener(transaction);
      }
    },
    setReachable(isReachable) {
      isStoreReachable = isReachable;
    },
    paid,
    timesManagementOpened: () => timesManagementOpened,
  };
}

function transactionOf(payment: FakePurchases['paid'][number]): Transaction {
  return {
    proof: payment.proof,
    async finish() {
      payment.isFinished = true;
    },
  };
}
