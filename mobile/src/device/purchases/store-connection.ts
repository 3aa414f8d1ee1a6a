import type { Iap } from './store-calls.ts';

export type WithStore = <Result>(work: (iap: Iap) => Result | Promise<Result>) => Promise<Result>;

/**
 * Connects on first use, and again after any failure, since Google Play can drop the connection. No more often than
 * that: connecting can replace Android's billing client, and with it the one that waits for a payment sheet's answer.
 */
export function storeConnection(loadIap: () => Promise<Iap>): WithStore {
  let connection: Promise<Iap> | undefined;

  async function connect(): Promise<Iap> {
    const iap = await loadIap();
    await iap.initConnection();
    return iap;
  }

  return async (work) => {
    connection ??= connect();
    try {
      return await work(await connection);
    } catch (error) {
      connection = undefined;
      throw error;
    }
  };
}
