import type { Network } from '../../mobile/src/ports/network.ts';

export const browserNetwork: Network = {
  fetch: (url, init) => fetch(url, init),
  onChange(listener) {
    const listening = new AbortController();
    addEventListener('online', () => listener(true), { signal: listening.signal });
    addEventListener('offline', () => listener(false), { signal: listening.signal });
    return () => listening.abort();
  },
};
