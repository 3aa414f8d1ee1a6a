import type { Network } from '../../../mobile/src/ports/network.ts';

/** What happens to one request. `deliver` takes it to the server. */
export type Fate = (deliver: () => Promise<Response>, signal?: AbortSignal | null) => Promise<Response>;

export const lostRequest: Fate = () => Promise.reject(new TypeError('Network request failed'));

export const lostReply: Fate = async (deliver) => {
  await (await deliver()).arrayBuffer();
  return lostRequest(deliver);
};

export const hanging: Fate = (_, signal) => new Promise((_, reject) => signal?.addEventListener('abort', reject));

export function portal(status: number): Fate {
  return () => Promise.resolve(new Response('<h1>Hotel Wi-Fi</h1>', { status }));
}

export const delivered: Fate = (deliver) => deliver();

/** What lies between one phone and the server. Requests are told apart by how their path ends. */
export function wireTo(server: { url: string }) {
  const paths: string[] = [];
  const nextFates = new Map<string, Fate>();
  const lastingFates = new Map<string, Fate>();

  const send: Network['fetch'] = async (url, init) => {
    init.signal?.throwIfAborted();
    const { pathname } = new URL(url);
    paths.push(pathname);

    const [, fate = delivered] = [...nextFates, ...lastingFates].find(([end]) => pathname.endsWith(end)) ?? [];
    // As on a real network, a request that the phone gives up on may still reach the server.
    const deliver = async () => fetch(server.url + pathname, { ...init, signal: null });
    return fate(() => Promise.race([deliver(), hanging(deliver, init.signal)]), init.signal);
  };

  /** Resolves when the next such request has met its fate. */
  function next(pathEnd: string, fate: Fate): Promise<void> {
    return new Promise((resolve) => {
      nextFates.set(pathEnd, (deliver, signal) => {
        nextFates.delete(pathEnd);
        return fate(deliver, signal).finally(resolve);
      });
    });
  }

  /** Resolves, once the server has answered the next such request, to the way to let the reply through. */
  function holdReply(pathEnd: string): Promise<() => void> {
    return new Promise((resolve) => {
      void next(pathEnd, async (deliver) => {
        const reply = await deliver();
        await new Promise<void>((release) => resolve(release));
        return reply;
      });
    });
  }

  return {
    fetch: send,
    next,
    holdReply,
    every: (pathEnd: string, fate: Fate) => void lastingFates.set(pathEnd, fate),
    count: (pathEnd: string) => paths.filter((path) => path.endsWith(pathEnd)).length,
  };
}
