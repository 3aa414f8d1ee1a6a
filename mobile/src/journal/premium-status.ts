import { DAY_MS, dayAt, type Day } from '@journal/domain/days';
import { isPremium } from '@journal/domain/premium';
import { useServices } from '../services.ts';
import { AWAITED_PURCHASE, type AwaitedPurchase } from '../store/awaited-purchase.ts';
import { useFamily } from './family.ts';
import { useSetting } from './queries.ts';

/** No store says when it declines or refunds what we wait for, so after a day we stop saying that it is coming. */
const LONGEST_WAIT_MS = DAY_MS;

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
  const isAwaiting = awaited && nowMs - awaited.sinceMs < LONGEST_WAIT_MS;

  return {
    isActive: isPremium(family, nowMs),
    lastDay: family.premiumExpiresAt ? dayAt(Date.parse(family.premiumExpiresAt), clock.zone) : undefined,
    awaits: isAwaiting ? awaited.awaits : undefined,
  };
}
