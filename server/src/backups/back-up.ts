import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { DAY_MS } from '@journal/domain/days';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { lockFamily } from '../families/family.ts';
import { backupKey } from '../files/keys.ts';
import { journalJson } from '../journal/journal-json.ts';
import { photoKeysInJournal } from '../journal/read-journal.ts';

/**
 * Counted from the night on which a newer backup is made. Counted from its own date, a family that came back after a
 * quiet month and deleted something by mistake would lose its only good backup that very night.
 */
const KEPT_FOR_MS = 30 * DAY_MS;

type Snapshot = {
  gzippedJson: Buffer;
  seq: number;
  photoKeys: string[];
};

export async function backUpIfChanged({ clock, db, files }: Context, familyId: string): Promise<void> {
  if ((await highestSeq(db, 'documents', familyId)) <= (await highestSeq(db, 'backups', familyId))) return;

  const id = randomUUID();
  const nowMs = clock.nowMs();
  const { gzippedJson, ...contents } = await takeSnapshot(db, familyId, nowMs);

  // The file comes first, so that no backup is ever listed without one.
  await files.put(backupKey(familyId, id), gzippedJson);

  await db.transaction().execute(async (trx) => {
    const family = await lockFamily(trx, familyId);
    if (!family || (await highestSeq(trx, 'backups', familyId)) >= contents.seq) return;

    await trx
      .updateTable('backups')
      .set({ expiresAt: new Date(nowMs + KEPT_FOR_MS) })
      .where('familyId', '=', familyId)
      .where('expiresAt', 'is', null)
      .execute();
    await trx
      .insertInto('backups')
      .values({ id, familyId, createdAt: new Date(nowMs), ...contents })
      .execute();
  });
}

/** The file store may have been restored from an older copy, and a quiet family would get no other backup. */
export async function remakeNewestBackupIfLost({ db, files }: Context, familyId: string): Promise<void> {
  const newest = await db
    .selectFrom('backups')
    .select(['id', 'seq', 'createdAt'])
    .where('familyId', '=', familyId)
    .where('expiresAt', 'is', null)
    .executeTakeFirst();
  if (!newest || (await files.exists(backupKey(familyId, newest.id)))) return;

  const snapshot = await takeSnapshot(db, familyId, newest.createdAt.getTime());
  const isUnchanged = snapshot.seq <= newest.seq;
  if (isUnchanged) await files.put(backupKey(familyId, newest.id), snapshot.gzippedJson);
}

export async function removeExpiredBackups({ clock, db, files }: Context, familyId: string): Promise<void> {
  const expired = await db
    .selectFrom('backups')
    .select('id')
    .where('familyId', '=', familyId)
    .where('expiresAt', '<=', new Date(clock.nowMs()))
    .execute();

  for (const { id } of expired) {
    await files.delete(backupKey(familyId, id));
    await db.deleteFrom('backups').where('id', '=', id).execute();
  }
}

/** How far a family's documents, or its backups of them, have got. 0 if it has none. */
async function highestSeq(db: Db, table: 'documents' | 'backups', familyId: string): Promise<number> {
  const newest = await db
    .selectFrom(table)
    .select('seq')
    .where('familyId', '=', familyId)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return newest?.seq ?? 0;
}

function takeSnapshot(db: Db, familyId: string, nowMs: number): Promise<Snapshot> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (trx) => ({
      gzippedJson: await pipeline(journalJson(trx, familyId, nowMs), createGzip(), buffer),
      seq: await highestSeq(trx, 'documents', familyId),
      photoKeys: await photoKeysInJournal(trx, familyId),
    }));
}
