import { PRODUCT_IDS, type StoreName } from '@journal/domain/api/purchases';

/** One stretch of Premium: a paid period, or the grace after a failed payment. */
export type Term = {
  /** Unique within its subscription. */
  id: string;
  /** Null when it grants nothing, as after a refund. */
  premiumUntil: Date | null;
  /** When the store said so. Of two words on one term the later stands, in whichever order they arrive. */
  statedAt: Date;
};

/** What a store vouches for about one subscription. */
export type Statement = {
  subscriptionId: string;
  /** The family's id as the phone gave it to the store. Purchases made outside the app may have none. */
  boughtFor: string | null;
  boughtAt: Date;
  terms: Term[];
  /** The subscription that this one takes over from, which grants nothing from now on. */
  replaces?: string;
  /** Present while the store waits to hear that the buyer got what they paid for. */
  acknowledge?: () => Promise<void>;
};

type StoreNotification = { authorization: string | undefined; body: unknown };

/** Both calls throw when the store cannot be asked, which is never a verdict on the purchase. */
export type Store = {
  verifyProof: (proof: string) => Promise<Statement | 'invalid'>;
  verifyNotification: (notification: StoreNotification) => Promise<Statement | 'invalid' | 'irrelevant'>;
};

/** A store without credentials is absent. */
export type Stores = Partial<Record<StoreName, Store>>;

export function isPremiumProduct(productId: string | null | undefined): boolean {
  return Object.values(PRODUCT_IDS).some((id) => id === productId);
}
