import type { AwaitedPurchase } from '../store/awaited-purchase.ts';

export const AWAITING_WORDS: Record<AwaitedPurchase['awaits'], { title: string; detail: string }> = {
  approval: { title: 'Awaiting approval', detail: 'Premium starts once it is approved.' },
  delivery: { title: 'Paid, and on its way', detail: 'Premium starts as soon as our server can be reached.' },
};
