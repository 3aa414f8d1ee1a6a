import { hasLostAReader } from '@journal/domain/readers';
import type { SyncedDocument } from '@journal/domain/sync/envelope';
import { omit } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { lockFamily } from '../families/family.ts';
import { readInBatches, selectDeletedMemberIds } from '../journal/read-journal.ts';

/**
 * Deleting a member leaves their documents in place, so that a restore brings them back whole. Once no backup could,
 * the server forgets what was theirs alone, and check-ins that have no reader left.
 *
 * It writes no tombstones, because phones may know better: one may have shared such a check-in while offline, or this
 * database may be an old copy from before the member was restored. What phones push then simply comes back.
 */
export function forgetDeletedMembers({ db }: Context, familyId: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await lockFamily(trx, familyId);
    const ownerless = await ownerlessInEveryBackup(trx, familyId);
    if (ownerless.length === 0) return;

    for await (const batch of readInBatches(trx, familyId, ownerless)) {
      for (const document of batch) await forget(trx, document);
    }

    await trx
      .updateTable('families')
      .set({ journalBytes: sql`(select coalesce(sum(size_bytes), 0) from documents where family_id = ${familyId})` })
      .where('id', '=', familyId)
      .execute();
  });
}

/** The documents that had lost their last member before the oldest backup was made, and have not changed since. */
function ownerlessInEveryBackup(db: Db, familyId: string): Promise<{ id: string }[]> {
  const oldestBackupSeq = sql<number>`(select min(seq) from backups where family_id = ${familyId})`;
  const forgottenMemberIds = selectDeletedMemberIds(db, familyId).where('seq', '<=', oldestBackupSeq);

  return db
    .selectFrom('documents')
    .select('id')
    .where('familyId', '=', familyId)
    .where('seq', '<=', oldestBackupSeq)
    .where(sql<boolean>`owner_ids <@ array(${forgottenMemberIds})`)
    .execute();
}

/** A check-in that has lost a reader loses only its text, since a phone that is offline may still count it for them. */
async function forget(db: Db, document: SyncedDocument): Promise<void> {
  const { id, familyId } = document;

  if (!hasLostAReader(document)) {
    await db
      .deleteFrom('documents')
      .where((eb) => eb.and({ id, familyId }))
      .execute();
  } else if (document.thoughts) {
    const body = JSON.stringify(omit(document, ['thoughts']));
    await db
      .updateTable('documents')
      .set({ body, sizeBytes: Buffer.byteLength(body) })
      .where((eb) => eb.and({ id, familyId }))
      .execute();
  }
}
