import type { AwaitedPurchase } from '../store/awaited-purchase.ts';

export const AWAITING_WORDS: Record<AwaitedPurchase['awaits'], { title: string; detail: string }> = {
  approval: { title: 'Awaiting approval', detail: 'Premium starts by itself once the payment is approved.' },
  delivery: { title: 'Paid, and on its way', detail: 'Premium starts by itself as soon as our server answers.' },
};
