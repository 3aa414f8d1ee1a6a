import type { Period } from '@journal/domain/api/purchases';
import { useState } from 'react';
import { useApi, useStore } from '../../journal/journal.ts';
import type { Transaction } from '../../ports/purchases.ts';
import { useServices } from '../../services.ts';
import { AWAITED_PURCHASE, type AwaitedPurchase } from '../../store/awaited-purchase.ts';
import { useAction, type Action } from '../../ui/use-action.ts';
import { deliver, type Verdict } from './deliver.ts';

const PROBLEMS = {
  ended: 'This subscription has ended.',
  taken: 'This subscription belongs to another family.',
  invalid: 'The store did not confirm this purchase. If you were charged, try Restore later or ask it for a refund.',
  'not-bought': 'The store could not complete the purchase. Try again in a moment.',
  'not-restored': 'The store did not answer. Try again in a moment.',
  'none-owned': 'The store account on this phone has no subscription to restore.',
};

type Problem = keyof typeof PROBLEMS;

export type Buying = { buy: Action<[Period]>; restore: Action; problem?: string };

export function useBuying(): Buying {
  const { clock, haptics, purchases } = useServices();
  const store = useStore();
  const context = { api: useApi(), store, purchases };
  const [problem, setProblem] = useState<Problem>();

  function markAwaiting(awaits: AwaitedPurchase['awaits']): Promise<void> {
    return store.write(({ saveSetting }) => saveSetting(AWAITED_PURCHASE, { awaits, sinceMs: clock.nowMs() }));
  }

  function tell(outcome: Verdict | Problem): void {
    if (outcome === 'granted') haptics.celebrated();
    else setProblem(outcome);
  }

  async function deliverPaid(transaction: Transaction): Promise<void> {
    try {
      tell(await deliver(context, transaction));
    } catch {
      // It stays unfinished, so PurchaseDelivery goes on trying, and reports the failure if it lasts.
      await markAwaiting('delivery');
    }
  }

  async function buy(period: Period): Promise<void> {
    setProblem(undefined);
    const result = await purchases.purchase(period, store.familyId);

    if (result.outcome === 'purchased') await deliverPaid(result.transaction);
    if (result.outcome === 'pending') await markAwaiting('approval');
    if (result.outcome === 'already-owned') await restore();
    if (result.outcome === 'failed') tell('not-bought');
  }

  async function restore(): Promise<void> {
    setProblem(undefined);
    const result = await purchases.restore();
    if (result.outcome === 'failed') tell('not-restored');
    if (result.outcome !== 'restored') return;

    const verdicts = await Promise.all(result.transactions.map((transaction) => deliver(context, transaction)));
    tell(verdicts.includes('granted') ? 'granted' : (verdicts[0] ?? 'none-owned'));
  }

  return { buy: useAction(buy), restore: useAction(restore), problem: problem && PROBLEMS[problem] };
}
