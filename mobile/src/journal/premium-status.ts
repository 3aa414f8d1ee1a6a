import { DAY_MS, dayAt, type Day } from '@journal/domain/days';
import { isPremium } from '@journal/domain/premium';
import { useServices } from '../services.ts';
import { AWAITED_PURCHASE, type AwaitedPurchase } from '../store/awaited-purchase.ts';
import { useFamily } from './family.ts';
import { useSetting } from './queries.ts';

/** No store tells us when a request is declined, so after a day we stop saying that it waits. */
const APPROVAL_WAIT_MS = DAY_MS;

export type PremiumStatus = {
  isActive: boolean;
  /** The day on which it ends, or ended. */
  lastDay?: Day;
  awaits?: AwaitedPurchase['awaits'];
};

export function usePremiumStatus(): PremiumStatus {
  const { clock } = useServices();
  const family = useFamily();
  const awaited = useSetting(AWAITED_PURCHASE);
  const nowMs = clock.nowMs();
  const isGivenUp = awaited?.awaits === 'approval' && nowMs - awaited.sinceMs > APPROVAL_WAIT_MS;

  return {
    isActive: isPremium(family, nowMs),
    lastDay: family.premiumExpiresAt ? dayAt(Date.parse(family.premiumExpiresAt), clock.zone) : undefined,
    awaits: isGivenUp ? undefined : awaited?.awaits,
  };
}
