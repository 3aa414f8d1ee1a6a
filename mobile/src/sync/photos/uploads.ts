import { missingPhotosReplySchema } from '@journal/domain/api/sync';
import { DAY_MS } from '@journal/domain/days';
import { intersection } from 'es-toolkit/array';
import { nextToPush } from '../../store/outbox.ts';
import { dropUpload, nextToUpload, postponeUpload, refuseUpload } from '../../store/photos.ts';
import { PHOTOS_CHECKED_MS } from '../../store/replica-state.ts';
import { readSetting } from '../../store/settings.ts';
import type { Store } from '../../store/store.ts';
import type { Api } from '../api.ts';
import { ApiError, isApiError, refusalIn } from '../http.ts';
import type { Step } from '../retry-loop.ts';
import type { PhotoServices } from './photo-services.ts';

export type Uploads = {
  uploadNext: Step;
  /** Once a day, and after the server was restored from an older copy: queues the photos that it has lost. */
  queueLost: Step;
};

export function createUploads({ clock, photoFiles }: PhotoServices, store: Store, api: Api): Uploads {
  /** Resolves to the reason, if trying again would not help. */
  async function upload(key: string, signal: AbortSignal): Promise<string | undefined> {
    if (!photoFiles.uriOf(key)) return 'This photo is no longer on this phone.';

    try {
      await api.withAuthorization(async (headers) => {
        const result = await photoFiles.upload(key, { headers, signal });
        if (!result.ok) throw refusalIn(result.body);
      }, signal);
      return undefined;
    } catch (error) {
      const isLasting = isApiError(error, 'invalid-request', 'too-large', 'quota-exceeded', 'conflict');
      if (isLasting && error instanceof ApiError) return error.message;

      await postponeUpload(store.db, key);
      throw error;
    }
  }

  async function lostKeys(signal: AbortSignal): Promise<string[]> {
    const keysHere = photoFiles.keysOf(store.familyId);
    if (keysHere.length === 0) return [];

    const path = `/families/${store.familyId}/missing-photos`;
    const missing = await api.call({ method: 'GET', path, reply: missingPhotosReplySchema, signal });
    return intersection(missing.keys, keysHere);
  }

  return {
    async uploadNext(signal) {
      const key = await nextToUpload(store.db);
      if (!key) return 'idle';

      const refusal = await upload(key, signal);
      await store.transact('server', ({ db }) => (refusal ? refuseUpload(db, key, refusal) : dropUpload(db, key)));
      return 'again';
    },

    async queueLost(signal) {
      const checkedMs = await readSetting(store.db, PHOTOS_CHECKED_MS);
      if (checkedMs !== null && Math.abs(clock.nowMs() - checkedMs) < DAY_MS) return 'idle';

      // The server misses a photo only once it has the document that names it.
      if ((await nextToPush(store.db)).length > 0) return 'later';

      const keys = await lostKeys(signal);
      await store.transact('server', async ({ queueUploads, saveSetting }) => {
        await queueUploads(keys);
        await saveSetting(PHOTOS_CHECKED_MS, clock.nowMs());
      });
      return 'idle';
    },
  };
}
