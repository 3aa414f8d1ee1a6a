import { deleteDocument } from '@journal/domain/sync/changes';
import { difference } from 'es-toolkit';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { lockFamily } from '../families/family.ts';
import { commit } from '../sync/commit.ts';
import { highestSeq } from './back-up.ts';

/**
 * Deleting a member leaves their documents in place, so that a restore brings them back whole. Once no backup holds the
 * member, this deletes what was theirs alone, and check-ins that have no reader left, here and on every phone.
 */
export function forgetDeletedMembers({ clock, db }: Context, familyId: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const family = await lockFamily(trx, familyId);
    if (!family) return;

    // What changed since the last backup waits a night, since someone may be about to tap Undo.
    const settledSeq = await highestSeq(trx, 'backups', familyId);
    const forgottenIds = await deletedMembersInNoBackup(trx, familyId, settledSeq);

    const ownerless = await trx
      .selectFrom('documents')
      .select('body')
      .where('familyId', '=', familyId)
      .where('seq', '<=', settledSeq)
      .where((eb) => eb('ownerIds', '<@', eb.val(forgottenIds)))
      .execute();

    const tombstones = ownerless.map(({ body }) => deleteDocument(body, clock.nowMs()));
    if (tombstones.length > 0) await commit(trx, family, tombstones);
  });
}

async function deletedMembersInNoBackup(db: Db, familyId: string, upToSeq: number): Promise<string[]> {
  const backups = await db.selectFrom('backups').select('memberIds').where('familyId', '=', familyId).execute();
  const deleted = await db
    .selectFrom('documents')
    .select('id')
    .where((eb) => eb.and({ familyId, type: 'member', isDeleted: true }))
    .where('seq', '<=', upToSeq)
    .execute();

  return difference(
    deleted.map((member) => member.id),
    backups.flatMap((backup) => backup.memberIds),
  );
}
