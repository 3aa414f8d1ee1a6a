import { isLive } from '@journal/domain/documents';
import { fromKysely } from 'pg-boss';
import { findAccount } from '../accounts/accounts.ts';
import type { Context } from '../context.ts';
import type { Db, DbTransaction } from '../db/database.ts';
import type { Caller } from '../families/access.ts';
import { QUEUES } from '../jobs/queue.ts';
import { findDocuments } from '../sync/find-documents.ts';

/** Ids only, so that the queue holds nothing that erasing the family would miss. */
export type FeedbackJob = Caller & {
  documentId: string;
};

export async function countFeedback(db: Db, familyId: string): Promise<number> {
  const { count } = await db
    .selectFrom('documents')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where((eb) => eb.and({ familyId, type: 'feedback' }))
    .executeTakeFirstOrThrow();
  return count;
}

/** Queued in the transaction that first stores the feedback, so a repeated push queues nothing. */
export async function queueFeedbackMail({ jobs }: Context, trx: DbTransaction, job: FeedbackJob): Promise<void> {
  await jobs.send(QUEUES.mailFeedback, job, { db: fromKysely(trx) });
}

export async function mailFeedback({ config, db, mailer }: Context, job: FeedbackJob): Promise<void> {
  const { accountId, familyId, documentId } = job;
  const feedback = (await findDocuments(db, familyId, [documentId])).get(documentId);
  if (!isLive(feedback, 'feedback')) return;

  const sender = await findAccount(db, accountId);
  const details = [`App version: ${feedback.appVersion}`, `Written: ${feedback.sentAt}`, `Family: ${familyId}`];

  await mailer.send({
    to: config.FEEDBACK_EMAIL,
    replyTo: sender?.email,
    subject: 'Feedback on Shared Reading Journal',
    text: [feedback.text, '', ...details].join('\n'),
    // If the server dies just after sending, the job runs again. The same id lets a mailbox drop the copy.
    messageId: `<${familyId}.${encodeURIComponent(documentId)}@feedback.invalid>`,
  });
}
