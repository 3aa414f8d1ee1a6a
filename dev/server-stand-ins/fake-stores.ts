import { PRODUCT_IDS } from '@journal/domain/api/purchases';
import { z } from 'zod';
import type { Statement, Store, Stores } from '../../server/src/purchases/store.ts';

const MONTHS = { [PRODUCT_IDS.monthly]: 1, [PRODUCT_IDS.quarterly]: 3, [PRODUCT_IDS.yearly]: 12 };

const fakeProofSchema = z.object({
  fake: z.literal(true),
  transactionId: z.uuid(),
  productId: z.enum(PRODUCT_IDS),
  purchasedAtMs: z.int().min(0),
});

/** Believes the proofs that the phone's fake store makes. They never renew, so there are no notifications. */
export function fakeStores(): Stores {
  const store: Store = {
    verifyProof: (proof) => Promise.resolve(readProof(proof)),
    verifyNotification: () => Promise.resolve('invalid'),
  };
  return { apple: store, google: store };
}

function readProof(proof: string): Statement | 'invalid' {
  try {
    const { transactionId, productId, purchasedAtMs } = fakeProofSchema.parse(JSON.parse(proof));
    const boughtAt = new Date(purchasedAtMs);
    const premiumUntil = new Date(purchasedAtMs);
    premiumUntil.setUTCMonth(boughtAt.getUTCMonth() + MONTHS[productId]);

    const terms = [{ id: transactionId, premiumUntil, statedAt: boughtAt }];
    return { subscriptionId: transactionId, boughtFor: null, boughtAt, terms };
  } catch {
    return 'invalid';
  }
}
