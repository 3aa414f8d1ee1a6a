import type { Family } from '@journal/domain/api/families';
import { countUnsent } from '../store/outbox.ts';
import { databaseFileOf, openStore, type Store, type StoreServices } from '../store/store.ts';
import type { Api } from './api.ts';
import type { PhotoServices } from './photos/photo-services.ts';
import { openPhotos, type Photos } from './photos/photos.ts';
import { createSync, type Sync, type SyncServices } from './sync.ts';

/** What becomes of the phone's copy of the journal when it is closed. */
export type Disposal = 'keep' | 'erase' | 'erase-unless-unsent';

/** A family's store and photos, with their sync running. */
export type OpenJournal = { store: Store; photos: Photos; sync: Sync; close: (disposal: Disposal) => Promise<void> };

export type JournalServices = StoreServices & SyncServices & PhotoServices;

export async function openJournal(services: JournalServices, family: Family, api: Api): Promise<OpenJournal> {
  const store = await openStore(services, family.id);
  const { photos, tasks: photoTasks, close: closePhotos } = openPhotos(services, store, api);
  const sync = createSync(services, store, api, photoTasks);
  sync.start();

  async function close(disposal: Disposal): Promise<void> {
    await Promise.all([sync.stop(), closePhotos()]);
    const isErased =
      disposal === 'erase' || (disposal === 'erase-unless-unsent' && (await countUnsent(store.db)) === 0);

    await store.close();
    if (!isErased) return;

    await services.databases.remove(databaseFileOf(family.id));
    services.photoFiles.removeFamily(family.id);
  }

  return { store, photos, sync, close };
}
