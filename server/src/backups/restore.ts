import type { RestoreSummary } from '@journal/domain/api/backups';
import { planRestore, type RestorePlan } from '@journal/domain/backup/restore';
import { RestoreTally } from '@journal/domain/backup/restore-tally';
import type { SyncedDocument } from '@journal/domain/sync/envelope';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { familyOf, lockFamilyOf, type Caller } from '../families/access.ts';
import { selectDeletedMemberIds } from '../journal/read-journal.ts';
import { commit } from '../sync/commit.ts';
import { findDocuments } from '../sync/find-documents.ts';
import { assertBackupIsKept, readBackup } from './read-backup.ts';

export async function previewRestore(context: Context, caller: Caller, backupId: string): Promise<RestoreSummary> {
  const backup = await readBackup(context, caller, backupId);

  const tally = new RestoreTally();
  for await (const { returning } of planInBatches(context.db, caller.familyId, backup, context.clock.nowMs())) {
    tally.add(returning);
  }
  return tally.summary();
}

/** One transaction, whose commits reach every phone as any others do. Repeating it finds nothing more to bring back. */
export async function restore(context: Context, caller: Caller, backupId: string): Promise<RestoreSummary> {
  const backup = await readBackup(context, caller, backupId);

  return context.db.transaction().execute(async (trx) => {
    await lockFamilyOf(trx, caller);
    // If the nightly job has removed it meanwhile, it has also forgotten reading that this could not bring back.
    await assertBackupIsKept(trx, caller.familyId, backupId);

    const tally = new RestoreTally();
    for await (const { writes, returning } of planInBatches(trx, caller.familyId, backup, context.clock.nowMs())) {
      // Each commit moves the family's head, so its row is read afresh.
      if (writes.length > 0) await commit(trx, await familyOf(trx, caller), writes);
      tally.add(returning);
    }
    return tally.summary();
  });
}

async function* planInBatches(
  db: Db,
  familyId: string,
  backup: AsyncIterable<SyncedDocument[]>,
  nowMs: number,
): AsyncGenerator<RestorePlan> {
  const deletedMembers = await selectDeletedMemberIds(db, familyId).execute();
  const deletedMemberIds = new Set(deletedMembers.map(({ id }) => id));

  for await (const backedUp of backup) {
    const ids = backedUp.map(({ id }) => id);
    yield planRestore(backedUp, { documents: await findDocuments(db, familyId, ids), deletedMemberIds }, nowMs);
  }
}
