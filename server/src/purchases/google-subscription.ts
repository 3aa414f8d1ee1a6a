import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { z } from 'zod';
import { isPremiumProduct, type Statement } from './store.ts';

export type PlayApp = { publisher: androidpublisher_v3.Androidpublisher; packageName: string };

type Subscription = androidpublisher_v3.Schema$SubscriptionPurchaseV2;

/** Cancelling only stops the renewal. On hold, paused, pending and expired grant nothing. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

/** A change of plan that was never paid for leaves the old plan running. */
const UNPAID_STATES = ['SUBSCRIPTION_STATE_PENDING', 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED'];

// A token becomes a segment of Google's address, so it must not be one such as "..".
const TOKEN_PATTERN = /^[\w-][\w.-]{0,1999}$/;

const apiErrorSchema = z.object({
  response: z.object({
    status: z.number(),
    data: z.object({ error: z.object({ errors: z.array(z.object({ reason: z.string() })).default([]) }) }),
  }),
});

/** Asks Google how the subscription stands now. */
export async function readSubscription(app: PlayApp, token: string): Promise<Statement | 'invalid'> {
  if (!TOKEN_PATTERN.test(token)) return 'invalid';

  // Taken before asking, so that a slow answer cannot overwrite a newer one.
  const statedAt = new Date();
  const subscription = await fetchSubscription(app, token);
  if (subscription === 'unknown') return 'invalid';
  if (subscription === 'long-expired') {
    const terms = [{ id: 'current', premiumUntil: null, statedAt }];
    return { subscriptionId: token, boughtFor: null, boughtAt: statedAt, terms };
  }

  const items = subscription.lineItems?.filter((item) => isPremiumProduct(item.productId)) ?? [];
  const productId = items[0]?.productId;
  if (!productId) return 'invalid';

  const state = subscription.subscriptionState ?? '';
  const isEntitled = ENTITLED_STATES.includes(state);
  const expiresAt = new Date(Math.max(...items.map((item) => (item.expiryTime ? Date.parse(item.expiryTime) : 0))));
  const awaitsAcknowledgement = isEntitled && subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
  const acknowledge = async (): Promise<void> => {
    const { publisher, packageName } = app;
    await publisher.purchases.subscriptions.acknowledge({ packageName, subscriptionId: productId, token });
  };

  return {
    subscriptionId: token,
    boughtFor: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    boughtAt: new Date(subscription.startTime ?? statedAt),
    terms: [{ id: 'current', premiumUntil: isEntitled ? expiresAt : null, statedAt }],
    replaces: UNPAID_STATES.includes(state) ? undefined : predecessorOf(subscription),
    acknowledge: awaitsAcknowledgement ? acknowledge : undefined,
  };
}

/** The token from before a change of plan, or from before someone subscribed again in the Play Store app. */
function predecessorOf({ linkedPurchaseToken, outOfAppPurchaseContext }: Subscription): string | undefined {
  return linkedPurchaseToken ?? outOfAppPurchaseContext?.expiredPurchaseToken ?? undefined;
}

async function fetchSubscription(
  { publisher, packageName }: PlayApp,
  token: string,
): Promise<Subscription | 'unknown' | 'long-expired'> {
  try {
    const { data } = await publisher.purchases.subscriptionsv2.get({ packageName, token });
    return data;
  } catch (error) {
    const response = apiErrorSchema.safeParse(error).data?.response;
    // A package name that Google doesn't know is our fault, not the buyer's.
    if (!response || response.data.error.errors.some(({ reason }) => reason === 'applicationNotFound')) throw error;

    if (response.status === 410) return 'long-expired';
    if (response.status === 400 || response.status === 404) return 'unknown';
    throw error;
  }
}
