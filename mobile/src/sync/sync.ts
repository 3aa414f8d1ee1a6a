import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../services.ts';
import type { Store } from '../store/store.ts';
import type { Api } from './api.ts';
import { isApiError } from './http.ts';
import { createReplicator } from './replicator.ts';
import { startRetryLoop, type RetryLoop } from './retry-loop.ts';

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

export type SyncServices = Pick<Services, 'clock' | 'network' | 'monitor'>;

export function createSync({ clock, network, monitor }: SyncServices, store: Store, api: Api): Sync {
  const replicator = createReplicator(store, api, clock);
  const status = createStore<SyncStatus>(() => ({ connection: 'connecting', progress: 0 }));
  let loops: RetryLoop[] = [];
  let subscriptions: (() => void)[] = [];
  // The first pull, and the first after trouble, doesn't wait for news: its reply shows that we are online.
  let mayWait = false;

  async function pull(signal: AbortSignal): Promise<'again'> {
    const progress = await replicator.pull({ wait: mayWait, signal });
    mayWait = progress === 1;
    status.setState({ connection: 'online', progress });
    return 'again';
  }

  async function push(signal: AbortSignal): Promise<'again' | 'idle'> {
    if ((await replicator.push(signal)) === 'nothing-pending') return 'idle';

    status.setState({ connection: 'online' });
    return 'again';
  }

  function onFailure(error: unknown): void {
    mayWait = false;
    if (isApiError(error, 'unreachable', 'unavailable')) status.setState({ connection: 'offline' });
    else if (!isApiError(error, 'sign-in-expired', 'family-access-lost')) monitor.report('sync', error);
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
      const pushing = startRetryLoop(push, onFailure);
      loops = [pushing, startRetryLoop(pull, onFailure)];
      subscriptions = [
        network.onChange(syncNow),
        store.subscribe(({ source }) => {
          if (source === 'local') pushing.wake();
        }),
      ];
    },
    async stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      await Promise.all(loops.map((loop) => loop.stop()));
    },
  };
}
