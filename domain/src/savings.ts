import type { Period } from './api/purchases.ts';

type Price = { period: Period; price: number };

const MONTHS: Record<Period, number> = { monthly: 1, quarterly: 3, yearly: 12 };

/** The whole percent saved against paying by the month. Rounded down, so that it never promises too much. */
export function percentSaved({ period, price }: Price, allPrices: readonly Price[]): number {
  const monthly = allPrices.find((each) => each.period === 'monthly');
  if (!monthly?.price) return 0;

  const byTheMonth = monthly.price * MONTHS[period];
  return Math.max(0, Math.floor((100 * (byTheMonth - price)) / byTheMonth));
}
