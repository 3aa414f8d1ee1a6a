import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../ports/clock.ts';
import type { Monitor } from '../ports/monitor.ts';
import type { Network } from '../ports/network.ts';
import { CURSOR } from '../store/replica-state.ts';
import type { Store } from '../store/store.ts';
import type { Change } from '../store/transaction.ts';
import type { Api } from './api.ts';
import { isApiError, isEverydayFailure } from './http.ts';
import { createReplicator } from './replicator.ts';
import { startRetryLoop, type RetryLoop, type Step } from './retry-loop.ts';

export type SyncStatus = {
  /** Whether the last request reached our server. */
  connection: 'connecting' | 'online' | 'offline';
  /** The share of the server's history that the last pull left this phone with, from 0 to 1. */
  progress: number;
};

/** Keeps a store and the server the same, from `start` until `stop`. */
export type Sync = {
  status: StoreApi<SyncStatus>;
  start: () => void;
  /** Tries at once, whatever backoff is running. */
  syncNow: () => void;
  stop: () => Promise<void>;
};

/** Each runs in a loop of its own, so none waits for another. */
export type SyncTask = { step: Step; wakesOn: (change: Change) => boolean };

export type SyncServices = { clock: Clock; network: Network; monitor: Monitor };

export function createSync(
  { clock, network, monitor }: SyncServices,
  store: Store,
  api: Api,
  photoTasks: SyncTask[],
): Sync {
  const replicator = createReplicator(store, api, clock);
  const status = createStore<SyncStatus>(() => ({ connection: 'connecting', progress: 0 }));
  const loops: RetryLoop[] = [];
  const subscriptions: (() => void)[] = [];
  // The first pull, and the first after trouble, doesn't wait for news: its reply shows that we are online.
  let mayWait = false;

  async function pull(signal: AbortSignal): Promise<'again'> {
    const onProgress = (progress: number): void => status.setState({ connection: 'online', progress });
    mayWait = (await replicator.pull({ wait: mayWait, signal, onProgress })) === 'caught-up';
    return 'again';
  }

  async function push(signal: AbortSignal): Promise<'again' | 'idle'> {
    if ((await replicator.push(signal)) === 'nothing-pending') return 'idle';

    status.setState({ connection: 'online' });
    return 'again';
  }

  function onSyncFailure(error: unknown): void {
    mayWait = false;
    if (isApiError(error, 'unreachable', 'unavailable')) status.setState({ connection: 'offline' });
    if (!isEverydayFailure(error)) monitor.report('sync', error);
  }

  function onPhotoFailure(error: unknown): void {
    if (!isEverydayFailure(error)) monitor.report('photos', error);
  }

  function run({ step, wakesOn }: SyncTask, onFailure: (error: unknown) => void): void {
    const loop = startRetryLoop(step, onFailure);
    loops.push(loop);
    subscriptions.push(
      store.subscribe((change) => {
        if (wakesOn(change)) loop.wake();
      }),
    );
  }

  function syncNow(): void {
    mayWait = false;
    for (const loop of loops) loop.restart();
  }

  // When one loop gets through, the others need not wait out their backoff.
  status.subscribe((now, before) => {
    if (now.connection === 'online' && before.connection === 'offline') for (const loop of loops) loop.wake();
  });

  return {
    status,
    syncNow,
    start() {
      if (loops.length > 0) return;

      run({ step: push, wakesOn: mayFillOutbox }, onSyncFailure);
      run({ step: pull, wakesOn: () => false }, onSyncFailure);
      for (const task of photoTasks) run(task, onPhotoFailure);
      subscriptions.push(network.onChange(syncNow));
    },
    async stop() {
      for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
      await Promise.all(loops.splice(0).map((loop) => loop.stop()));
      mayWait = false;
    },
  };
}

/** A save does. So can a move of the cursor: starting over, or news of a refused document. */
function mayFillOutbox({ documents, settingKeys }: Change): boolean {
  return documents.length > 0 || settingKeys.includes(CURSOR.key);
}
