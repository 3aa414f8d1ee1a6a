import { difference } from 'es-toolkit/array';
import { namedPhotoKeys } from '../../store/photos.ts';
import type { Store } from '../../store/store.ts';
import type { Api } from '../api.ts';
import { isApiError, isEverydayFailure, refusalIn } from '../http.ts';
import type { Step } from '../retry-loop.ts';
import type { PhotoServices } from './photo-services.ts';

export type Downloads = {
  fetch: (key: string) => Promise<string | undefined>;
  /** Fetches every photo that the journal names, so that they can be seen offline. */
  fetchAll: Step;
  subscribe: (listener: (key: string) => void) => () => void;
  close: () => Promise<void>;
};

export function createDownloads({ monitor, photoFiles }: PhotoServices, store: Store, api: Api): Downloads {
  const listeners = new Set<(key: string) => void>();
  const underWay = new Map<string, Promise<void>>();
  const closing = new AbortController();

  async function transfer(key: string, signal: AbortSignal): Promise<void> {
    await api.withAuthorization(async (headers) => {
      const result = await photoFiles.download(key, { headers, signal });
      if (!result.ok) throw refusalIn(result.body);
    }, signal);
    for (const listener of listeners) listener(key);
  }

  function download(key: string, signal: AbortSignal): Promise<void> {
    const downloading = transfer(key, signal).finally(() => underWay.delete(key));
    underWay.set(key, downloading);
    return downloading;
  }

  function reportIfOdd(error: unknown): void {
    if (!isEverydayFailure(error) && !isApiError(error, 'not-found')) monitor.report('photos', error);
  }

  return {
    async fetch(key) {
      if (!photoFiles.uriOf(key)) await (underWay.get(key) ?? download(key, closing.signal)).catch(reportIfOdd);
      return photoFiles.uriOf(key);
    },

    async fetchAll(signal) {
      const wanted = difference(await namedPhotoKeys(store.db), photoFiles.keysOf(store.familyId));

      for (const key of wanted) {
        if (underWay.has(key) || photoFiles.uriOf(key)) continue;
        try {
          await download(key, signal);
        } catch (error) {
          // With no connection the rest would fail too. Any other trouble may be this photo's alone.
          if (isEverydayFailure(error)) throw error;
          reportIfOdd(error);
        }
      }
      return wanted.every((key) => photoFiles.uriOf(key)) ? 'idle' : 'later';
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async close() {
      closing.abort();
      await Promise.allSettled(underWay.values());
    },
  };
}
