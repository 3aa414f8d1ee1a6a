import { DAY_MS } from '@journal/domain/days';
import type { DriveFile } from 'flydrive';
import { sql } from 'kysely';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { backupKey } from './keys.ts';
import { listFamilyFiles } from './read-files.ts';

/** A photo can arrive before the document that names it, and the phone can then stay offline for a whole holiday. */
const GRACE_MS = 30 * DAY_MS;

/**
 * Removes a family's photos that no document or backup names. It goes by what the file store lists, so it also finds
 * what a crash left behind.
 */
export async function removeUnusedFiles({ clock, db, files }: Context, familyId: string): Promise<void> {
  const cutoff = new Date(clock.nowMs() - GRACE_MS);
  const stored = await listFamilyFiles(files, familyId);
  const usedKeys = await keysInUse(db, familyId);

  for (const file of stored.filter(({ key }) => !usedKeys.has(key))) {
    if (await wasWrittenBefore(file, cutoff)) await files.delete(file.key);
  }

  await db
    .deleteFrom('photos')
    .where('familyId', '=', familyId)
    .where('uploadedAt', '<', cutoff)
    .where('key', '!=', sql<string>`all(${[...usedKeys]})`)
    .execute();
}

async function wasWrittenBefore(file: DriveFile, cutoff: Date): Promise<boolean> {
  try {
    return (await file.getMetaData()).lastModified < cutoff;
  } catch (error) {
    // An upload under way is listed by a temporary name, which goes when it finishes.
    if (await file.exists()) throw error;
    return false;
  }
}

async function keysInUse(db: Db, familyId: string): Promise<Set<string>> {
  const backups = await db.selectFrom('backups').select('id').where('familyId', '=', familyId).execute();
  const photos = await sql<{ key: string }>`
    select unnest(photo_keys) as key from documents where family_id = ${familyId}
    union
    select unnest(photo_keys) from backups where family_id = ${familyId}
  `.execute(db);

  return new Set([...photos.rows.map(({ key }) => key), ...backups.map(({ id }) => backupKey(familyId, id))]);
}
