import { backUpIfChanged, remakeNewestBackupIfLost, removeExpiredBackups } from '../backups/back-up.ts';
import { forgetDeletedMembers } from '../backups/forget-members.ts';
import { forgetExpiredLookups } from '../catalogue/cache.ts';
import type { Context } from '../context.ts';
import { removeUnusedFiles } from '../files/remove-unused.ts';

/** Backs up and tidies every family. Each step is safe to repeat, so a run that fails or is cut off is just run again. */
export async function runNightly(context: Context, signal?: AbortSignal): Promise<void> {
  const { db, log } = context;
  const families = await db.selectFrom('families').select('id').orderBy('createdAt').execute();
  let failures = 0;

  for (const { id: familyId } of families) {
    signal?.throwIfAborted();
    try {
      await tendFamily(context, familyId);
    } catch (error) {
      log.error({ err: error, familyId }, 'The nightly job failed for a family');
      failures += 1;
    }
  }
  await removeExpiredRows(context);
  await forgetExpiredLookups(context);

  log.info({ families: families.length, failures }, 'The nightly job finished');
  if (failures > 0) throw new Error(`The nightly job failed for ${failures} of ${families.length} families.`);
}

export async function tendFamily(context: Context, familyId: string): Promise<void> {
  await removeExpiredBackups(context, familyId);
  await forgetDeletedMembers(context, familyId);
  await backUpIfChanged(context, familyId);
  await remakeNewestBackupIfLost(context, familyId);
  await removeUnusedFiles(context, familyId);
}

async function removeExpiredRows({ clock, db }: Context): Promise<void> {
  const now = new Date(clock.nowMs());
  await db.deleteFrom('emailedCodes').where('expiresAt', '<', now).execute();
  await db.deleteFrom('sessions').where('expiresAt', '<', now).execute();
  await db.deleteFrom('deletedAccounts').where('expiresAt', '<', now).execute();
  await db.deleteFrom('rateLimits').where('expire', '<', now.getTime()).execute();
}
