import { PRODUCT_IDS, type Period } from '@journal/domain/api/purchases';
import type { Product as OneTimeProduct, ProductSubscription } from 'expo-iap';
import type { Product } from '../../ports/purchases.ts';

/** Google sells a subscription only through one of its offers, which the token names. */
export type Offer = { product: Product; googleToken?: string };

const PERIODS: readonly Period[] = ['monthly', 'quarterly', 'yearly'];

/** What of ours can be bought among the store's products, from the shortest period to the longest. */
export function offersIn(storeProducts: readonly (OneTimeProduct | ProductSubscription)[]): Offer[] {
  return PERIODS.flatMap((period) => {
    const found = storeProducts.find(({ id }) => id === PRODUCT_IDS[period]);
    return (found?.type === 'subs' && offerOf(found, period)) || [];
  });
}

function offerOf(subscription: ProductSubscription, period: Period): Offer | undefined {
  if (subscription.platform === 'ios') {
    const { displayPrice, price, currency } = subscription;
    return typeof price === 'number' ? { product: { period, displayPrice, price, currency } } : undefined;
  }

  // The Paywall states one price, so we sell the base plan. A trial or a discount has a further phase before that price.
  const basePlan = subscription.subscriptionOffers.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  const phase = basePlan?.pricingPhasesAndroid?.pricingPhaseList[0];
  if (!phase || !basePlan.offerTokenAndroid) return undefined;

  const price = Number(phase.priceAmountMicros) / 1_000_000;
  const product = { period, displayPrice: phase.formattedPrice, price, currency: phase.priceCurrencyCode };
  return { product, googleToken: basePlan.offerTokenAndroid };
}
