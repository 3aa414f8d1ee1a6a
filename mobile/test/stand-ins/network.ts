import type { Network } from '../../src/ports/network.ts';

export type TestNetwork = Network & {
  /** Going offline also breaks the requests that are under way, as airplane mode does. */
  setOnline: (isOnline: boolean) => void;
};

const unreachable: Network['fetch'] = () => Promise.reject(new TypeError('Network request failed'));

/** The phone starts online. Unless it is handed a `fetch`, no server answers it. */
export function testNetwork(fetch: Network['fetch'] = unreachable): TestNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();
  let connection = new AbortController();

  return {
    fetch(url, init) {
      if (connection.signal.aborted) return unreachable(url, init);

      const signals = init.signal ? [connection.signal, init.signal] : [connection.signal];
      return fetch(url, { ...init, signal: AbortSignal.any(signals) });
    },
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(isOnline) {
      if (!isOnline) connection.abort(new TypeError('Network request failed'));
      else if (connection.signal.aborted) connection = new AbortController();

      for (const listener of listeners) listener(isOnline);
    },
  };
}
