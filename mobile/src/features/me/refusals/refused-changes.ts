import type { SyncedDocument } from '@journal/domain/sync/envelope';
import { markPending } from '../../../store/outbox.ts';
import { listPhotoRefusals } from '../../../store/photos.ts';
import { discardRefused, listRefusals } from '../../../store/refusals.ts';
import type { Database } from '../../../store/tables.ts';
import type { OpenJournal } from '../../../sync/open-journal.ts';

/** A document that the server refused, or with `photoKey`, a refused photo and the document that names it. */
export type RefusedChange = { document: SyncedDocument; reason: string; photoKey?: string; isOnServer?: boolean };

export async function listRefusedChanges(db: Database): Promise<RefusedChange[]> {
  const documents = await listRefusals(db);
  const photos = await listPhotoRefusals(db);

  return [
    ...documents.map(({ document, reason, serverCopy }) => ({ document, reason, isOnServer: serverCopy !== null })),
    ...photos.map(({ document, reason, key }) => ({ document, reason, photoKey: key })),
  ];
}

/** A full journal refuses a whole import, so this counts documents without reading them. */
export async function countRefusedChanges(db: Database): Promise<number> {
  const photos = await listPhotoRefusals(db);
  const documents = await db
    .selectFrom('outbox')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('refusal', 'is not', null)
    .executeTakeFirstOrThrow();
  return documents.count + photos.length;
}

export function discard({ store, photos }: OpenJournal, { document, photoKey }: RefusedChange): Promise<void> {
  return photoKey ? photos.discardRefused(photoKey) : discardRefused(store, document.id);
}

/** For when the cause has gone, as when a family has made room for more photos. */
export async function retry({ store, photos, sync }: OpenJournal, changes: RefusedChange[]): Promise<void> {
  const documentIds = changes.filter(({ photoKey }) => !photoKey).map(({ document }) => document.id);
  await store.transact('local', ({ db }) => markPending(db, documentIds));
  for (const { photoKey } of changes) if (photoKey) await photos.retryRefused(photoKey);

  sync.syncNow();
}
