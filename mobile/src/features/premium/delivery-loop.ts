import type { Monitor } from '../../ports/monitor.ts';
import type { Transaction } from '../../ports/purchases.ts';
import { AWAITED_PURCHASE } from '../../store/awaited-purchase.ts';
import { isEverydayFailure } from '../../sync/http.ts';
import { startRetryLoop } from '../../sync/retry-loop.ts';
import type { Sync } from '../../sync/sync.ts';
import { deliver, type DeliveryContext } from './deliver.ts';

export type DeliveryLoop = { wake: () => void; stop: () => void };

/** Delivers all that was paid for and never finished, and goes on trying until our server has answered. */
export function startDeliveryLoop(context: DeliveryContext, sync: Sync, monitor: Monitor): DeliveryLoop {
  const { purchases, store } = context;
  const waitingByProof = new Map<string, Transaction>();

  async function deliverAll(): Promise<'idle'> {
    for (const transaction of await purchases.getUnfinished()) waitingByProof.set(transaction.proof, transaction);

    await Promise.all([...waitingByProof.values()].map(deliverOne));
    return 'idle';
  }

  async function deliverOne(transaction: Transaction): Promise<void> {
    await deliver(context, transaction);
    waitingByProof.delete(transaction.proof);
  }

  const loop = startRetryLoop(deliverAll, (error) => {
    if (!isEverydayFailure(error)) monitor.report('purchases', error);
  });

  const subscriptions = [
    purchases.onTransaction((transaction) => {
      waitingByProof.set(transaction.proof, transaction);
      loop.wake();
    }),
    sync.status.subscribe((now, before) => {
      if (now.connection === 'online' && before.connection === 'offline') loop.wake();
    }),
    // The Paywall hands over what it could not deliver itself.
    store.subscribe(({ source, settingKeys }) => {
      if (source === 'local' && settingKeys.includes(AWAITED_PURCHASE.key)) loop.wake();
    }),
  ];

  return {
    wake: loop.wake,
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      void loop.stop();
    },
  };
}
