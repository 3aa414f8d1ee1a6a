import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import type { RestoreSummary } from '@journal/domain/api/backups';
import { journalFileSchema } from '@journal/domain/backup/format';
import { planRestore, type RestorePlan } from '@journal/domain/backup/restore';
import { HOUR_MS } from '@journal/domain/days';
import type { SyncedDocument } from '@journal/domain/sync/envelope';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { assertOwner, familyOf, lockFamilyOf, type Caller } from '../families/access.ts';
import { backupKey } from '../files/keys.ts';
import { readFileIfAny } from '../files/read-files.ts';
import { ApiError } from '../http/api-error.ts';
import { commit } from '../sync/commit.ts';
import { findDocuments } from '../sync/find-documents.ts';

const BACKUP_READS_PER_FAMILY = { name: 'backup-reads', tries: 120, periodMs: HOUR_MS };

export async function previewRestore(context: Context, caller: Caller, backupId: string): Promise<RestoreSummary> {
  const backedUp = await readBackup(context, caller, backupId);
  const { summary } = await plan(context.db, caller.familyId, backedUp, context.clock.nowMs());
  return summary;
}

/** One commit, which reaches every phone as any other does. Repeating it finds nothing more to bring back. */
export async function restore(context: Context, caller: Caller, backupId: string): Promise<RestoreSummary> {
  const backedUp = await readBackup(context, caller, backupId);

  return context.db.transaction().execute(async (trx) => {
    const family = await lockFamilyOf(trx, caller);
    const { writes, summary } = await plan(trx, family.id, backedUp, context.clock.nowMs());

    if (writes.length > 0) await commit(trx, family, writes);
    return summary;
  });
}

async function plan(db: Db, familyId: string, backedUp: SyncedDocument[], nowMs: number): Promise<RestorePlan> {
  const ids = backedUp.map((document) => document.id);
  return planRestore(backedUp, await findDocuments(db, familyId, ids), nowMs);
}

async function readBackup({ db, files, rateLimits }: Context, caller: Caller, id: string): Promise<SyncedDocument[]> {
  const { familyId } = caller;
  assertOwner(await familyOf(db, caller), caller, 'restore a backup');
  await rateLimits.spend(BACKUP_READS_PER_FAMILY, familyId);

  const backup = await db
    .selectFrom('backups')
    .select('id')
    .where((eb) => eb.and({ id, familyId }))
    .executeTakeFirst();
  const gzippedJson = backup && (await readFileIfAny(files, backupKey(familyId, backup.id)));
  if (!gzippedJson) throw new ApiError('not-found', 'That backup is no longer kept. Choose another.');

  return parseBackup(gzippedJson, familyId);
}

async function parseBackup(gzippedJson: Buffer, familyId: string): Promise<SyncedDocument[]> {
  try {
    const json = await promisify(gunzip)(gzippedJson);
    const { documents } = journalFileSchema.parse(JSON.parse(json.toString()));
    if (documents.some((document) => document.familyId !== familyId)) throw new Error('It is another family’s.');
    return documents;
  } catch (cause) {
    throw new ApiError('internal', 'That backup is damaged, so nothing was changed. Choose another.', { cause });
  }
}
