import { photoKeyFor } from '@journal/domain/photo-key';
import type { PhotoKind } from '../../ports/files.ts';
import { documentsNaming, dropUpload, unusedAmong } from '../../store/photos.ts';
import { PHOTOS_CHECKED_MS } from '../../store/replica-state.ts';
import type { Store } from '../../store/store.ts';
import type { Writer } from '../../store/writer.ts';
import type { Api } from '../api.ts';
import type { SyncTask } from '../sync.ts';
import { createDownloads } from './downloads.ts';
import type { PhotoServices } from './photo-services.ts';
import { createUploads } from './uploads.ts';

/** A family's photos on this phone. */
export type Photos = {
  /**
   * Prepares a photo and keeps it here. Resolves to the key for a document to name, which starts its upload. Rejects if
   * the source is no image or the disk is full.
   */
  keep: (sourceUri: string, kind: PhotoKind) => Promise<string>;
  localUri: (key: string) => string | undefined;
  /** Gets it ahead of the others. Resolves to undefined if it cannot be had yet, and sync then goes on trying. */
  fetch: (key: string) => Promise<string | undefined>;
  /** Listeners hear of each photo that arrives from the server. Returns the way to stop listening. */
  subscribe: (listener: (key: string) => void) => () => void;
  retryRefused: (key: string) => Promise<void>;
  /** Takes the photo out of the documents that name it. */
  discardRefused: (key: string) => Promise<void>;
};

type OpenPhotos = { photos: Photos; tasks: SyncTask[]; close: () => Promise<void> };

export function openPhotos(services: PhotoServices, store: Store, api: Api): OpenPhotos {
  const { monitor, newId, photoFiles } = services;
  const uploads = createUploads(services, store, api);
  const downloads = createDownloads(services, store, api);

  const queueUpload = (key: string): Promise<void> =>
    store.transact('local', ({ queueUploads }) => queueUploads([key]));

  async function removeUnused(): Promise<void> {
    for (const key of await unusedAmong(store.db, photoFiles.keysOf(store.familyId))) {
      photoFiles.remove(key);
      await dropUpload(store.db, key);
    }
  }

  // Only now is it certain that no open form, and no Undo, still holds the key of an unnamed photo.
  const tidying = removeUnused().catch((error) => monitor.report('photos', error));

  return {
    photos: {
      async keep(sourceUri, kind) {
        const key = photoKeyFor(store.familyId, newId());
        await photoFiles.keep(sourceUri, key, kind);
        await queueUpload(key);
        return key;
      },
      localUri: photoFiles.uriOf,
      fetch: downloads.fetch,
      subscribe: downloads.subscribe,
      retryRefused: queueUpload,
      discardRefused: (key) => store.write((writer) => stopNaming(writer, key)),
    },
    tasks: [
      { step: uploads.uploadNext, wakesOn: ({ photoKeys }) => photoKeys.length > 0 },
      { step: downloads.fetchAll, wakesOn: ({ photoKeys }) => photoKeys.length > 0 },
      { step: uploads.queueLost, wakesOn: ({ settingKeys }) => settingKeys.includes(PHOTOS_CHECKED_MS.key) },
    ],
    async close() {
      await Promise.all([tidying, downloads.close()]);
    },
  };
}

async function stopNaming(writer: Writer, key: string): Promise<void> {
  for (const { id, type } of await documentsNaming(writer.db, key)) {
    if (type === 'book') await writer.edit('book', [id], { coverImageKey: null });
    if (type === 'excerpt') await writer.edit('excerpt', [id], { photoKey: null });
    if (type === 'background') await writer.remove([id]);
  }
}
