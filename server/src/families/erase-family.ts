import { fromKysely } from 'pg-boss';
import type { Context } from '../context.ts';
import type { DbTransaction } from '../db/database.ts';
import { familyFolder } from '../files/keys.ts';
import { QUEUES } from '../jobs/queue.ts';
import { announce } from '../sync/news.ts';

/** Its rows go with its own. Its files go by a job, so that a file store that is down cannot leave them behind. */
export async function eraseFamily({ jobs }: Context, trx: DbTransaction, familyId: string): Promise<void> {
  await trx.deleteFrom('families').where('id', '=', familyId).execute();
  await announce(trx, familyId, Infinity);

  const db = fromKysely(trx);
  await jobs.send(QUEUES.eraseFiles, { familyId }, { db });
  // Once more, for a photo or a backup that is being written at this moment.
  await jobs.send(QUEUES.eraseFiles, { familyId }, { db, startAfter: '1 hour' });
}

export function eraseFiles({ files }: Context, job: { familyId: string }): Promise<void> {
  return files.deleteAll(familyFolder(job.familyId));
}
