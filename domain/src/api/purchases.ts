import { z } from 'zod';

/** The same ids in both stores. */
export const PRODUCT_IDS = {
  monthly: 'premium.monthly',
  quarterly: 'premium.quarterly',
  yearly: 'premium.yearly',
} as const;
export type Period = keyof typeof PRODUCT_IDS;

export const storeNameSchema = z.enum(['apple', 'google']);
export type StoreName = z.infer<typeof storeNameSchema>;

/** GET /purchases/stores: the stores whose proofs this server can verify. */
export const storesReplySchema = z.object({ stores: z.array(storeNameSchema) });

/**
 * POST /families/:familyId/purchases, which answers with the Family. A genuine proof that has expired or was refunded
 * is recorded too and leaves the Family free, so that the phone can finish the transaction.
 */
export const purchaseRequestSchema = z.object({
  store: storeNameSchema,
  /** Apple's signed transaction, which is about 6,000 characters, or Google's purchase token. */
  proof: z.string().min(1).max(20_000),
});
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;
