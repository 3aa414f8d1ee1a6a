import { createGunzip } from 'node:zlib';
import { HOUR_MS } from '@journal/domain/days';
import type { SyncedDocument } from '@journal/domain/sync/envelope';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { assertOwner, familyOf, type Caller } from '../families/access.ts';
import { backupKey } from '../files/keys.ts';
import { readFileIfAny } from '../files/read-files.ts';
import { ApiError } from '../http/api-error.ts';
import { documentsInJournalJson } from '../journal/journal-json.ts';

const BACKUP_READS_PER_FAMILY = { name: 'backup-reads', tries: 120, periodMs: HOUR_MS };
const BATCH_BYTES = 128 * 1024;

/** Fetches a backup for its family's owner. It is unpacked a batch at a time, since whole it could fill the memory. */
export async function readBackup(
  context: Context,
  caller: Caller,
  id: string,
): Promise<AsyncIterable<SyncedDocument[]>> {
  const { db, files, rateLimits } = context;
  assertOwner(await familyOf(db, caller), caller, 'restore a backup');
  await rateLimits.spend(BACKUP_READS_PER_FAMILY, caller.familyId);
  await assertBackupIsKept(db, caller.familyId, id);

  const gzippedJson = await readFileIfAny(files, backupKey(caller.familyId, id));
  if (!gzippedJson) throw noLongerKept();
  return unpack(gzippedJson, caller.familyId);
}

export async function assertBackupIsKept(db: Db, familyId: string, id: string): Promise<void> {
  await db
    .selectFrom('backups')
    .select('id')
    .where((eb) => eb.and({ id, familyId }))
    .executeTakeFirstOrThrow(() => noLongerKept());
}

function noLongerKept(): ApiError {
  return new ApiError('not-found', 'That backup is no longer kept. Choose another.');
}

async function* unpack(gzippedJson: Buffer, familyId: string): AsyncGenerator<SyncedDocument[]> {
  const json = createGunzip({ chunkSize: BATCH_BYTES }).setEncoding('utf8').end(gzippedJson);
  try {
    for await (const batch of documentsInJournalJson(json)) {
      if (batch.some((document) => document.familyId !== familyId)) throw new Error('It is another family’s.');
      yield batch;
    }
  } catch (cause) {
    throw new ApiError('internal', 'That backup is damaged, so nothing was changed. Choose another.', { cause });
  }
}
