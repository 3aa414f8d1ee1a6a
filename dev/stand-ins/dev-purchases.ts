import type { PurchaseService } from '../../mobile/src/ports/purchases.ts';
import type { Services } from '../../mobile/src/services.ts';
import { fakePurchases } from '../../mobile/test/stand-ins/fake-purchases.ts';

const APPROVAL_DELAY_MS = 10_000;

/** The fake store, which asks how each purchase should end. */
export function devPurchases(services: Pick<Services, 'clock' | 'newId' | 'dialogs'>): PurchaseService {
  const store = fakePurchases(services);

  async function askForApproval(): Promise<void> {
    const answer = await services.dialogs.ask({
      title: 'Test store',
      message: 'A purchase is waiting for a parent to approve it.',
      choices: [{ value: 'approve', label: 'Approve' }],
      cancelLabel: 'Leave it waiting',
    });
    if (answer) store.approvePending();
  }

  store.willAnswer(async ({ period, displayPrice }) => {
    const outcome = await services.dialogs.ask({
      title: 'Test store',
      message: `Premium for ${displayPrice}, billed ${period}. No money is taken.`,
      choices: [
        { value: 'pending', label: 'Ask a parent' },
        { value: 'purchased', label: 'Pay' },
      ],
    });
    if (outcome === 'pending') setTimeout(() => void askForApproval(), APPROVAL_DELAY_MS);
    return outcome ?? 'cancelled';
  });

  return {
    ...store,
    async openManagement() {
      const message = 'A release opens the store’s own list of subscriptions here.';
      await services.dialogs.ask({ title: 'Test store', message, choices: [], cancelLabel: 'Close' });
      return true;
    },
  };
}
