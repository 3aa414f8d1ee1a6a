import type { Period, StoreName } from '@journal/domain/api/purchases';

export type Product = {
  period: Period;
  /** As the store writes it: "£2.99". */
  displayPrice: string;
  /** The same as a number, for working out a saving. */
  price: number;
  /** "GBP" */
  currency: string;
};

/** Something that was paid for. The same one can turn up more than once. */
export type Transaction = {
  /** What our server verifies. */
  proof: string;
  /** Call it only once our server has recorded the proof. Google refunds what is unfinished after three days. */
  finish: () => Promise<void>;
};

/** `pending` awaits a parent's approval or a slow payment. After `already-owned`, restore. */
export type UnpaidOutcome = 'cancelled' | 'pending' | 'already-owned' | 'failed';
export type PurchaseResult = { outcome: 'purchased'; transaction: Transaction } | { outcome: UnpaidOutcome };
type RestoreResult = { outcome: 'restored'; transactions: Transaction[] } | { outcome: 'cancelled' | 'failed' };

/** The phone's app store. It grants nothing: only our server does, when it is given a proof. */
export type PurchaseService = {
  store: StoreName;
  /** From the shortest period to the longest. Empty when the store cannot be reached or sells none of them. */
  getProducts: () => Promise<Product[]>;
  /** Shows the store's payment sheet, and ties what is bought to the family. */
  purchase: (period: Period, familyId: string) => Promise<PurchaseResult>;
  /** The running subscriptions of this phone's store account, which may be none. iOS may ask for its password. */
  restore: () => Promise<RestoreResult>;
  /** What was paid for and never finished. Ask at launch and on each return. Empty when the store cannot be reached. */
  getUnfinished: () => Promise<Transaction[]>;
  /** Hears what no call of `purchase` is waiting for: an approval or a renewal. Returns the way to stop listening. */
  onTransaction: (listener: (transaction: Transaction) => void) => () => void;
  /** Opens the store's page for changing or cancelling subscriptions. False when it cannot be opened. */
  openManagement: () => Promise<boolean>;
};
