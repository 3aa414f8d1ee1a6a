import { z } from 'zod';
import { defineSetting } from './settings.ts';

const awaitedPurchaseSchema = z.object({
  /** `approval` is the store's to give. `delivery` is paid for, and our server has yet to record it. */
  awaits: z.enum(['approval', 'delivery']),
  sinceMs: z.number(),
});
export type AwaitedPurchase = z.infer<typeof awaitedPurchaseSchema>;

/** What to tell the buyer meanwhile. No purchase depends on it: the store keeps each one until it is finished. */
export const AWAITED_PURCHASE = defineSetting('awaitedPurchase', awaitedPurchaseSchema.nullable(), null);
