import { HOUR_MS } from '@journal/domain/days';
import { isLive } from '@journal/domain/documents';
import { fromKysely } from 'pg-boss';
import type { Context } from '../context.ts';
import type { DbTransaction } from '../db/database.ts';
import type { Caller } from '../families/access.ts';
import { QUEUES } from '../jobs/queue.ts';
import { findDocuments } from '../sync/find-documents.ts';

/** Past this the job fails, and its retries spread the flood out. */
const MAILS_PER_FAMILY = { name: 'feedback', tries: 20, periodMs: HOUR_MS };

/** Ids only, so that the queue holds nothing that erasing the family would miss. */
export interface FeedbackJob extends Caller {
  documentId: string;
}

/** Queued in the transaction that first stores the feedback, so a repeated push queues nothing. */
export async function queueFeedbackMail({ jobs }: Context, trx: DbTransaction, job: FeedbackJob): Promise<void> {
  await jobs.send(QUEUES.mailFeedback, job, { db: fromKysely(trx) });
}

export async function mailFeedback(context: Context, { accountId, familyId, documentId }: FeedbackJob): Promise<void> {
  const { config, db, mailer, rateLimits } = context;
  const feedback = (await findDocuments(db, familyId, [documentId])).get(documentId);
  if (!isLive(feedback, 'feedback')) return;

  const sender = await db.selectFrom('accounts').select('email').where('id', '=', accountId).executeTakeFirst();
  const details = [`App version: ${feedback.appVersion}`, `Written: ${feedback.sentAt}`, `Family: ${familyId}`];

  await rateLimits.spendOn(MAILS_PER_FAMILY, familyId, () =>
    mailer.send({
      to: config.FEEDBACK_EMAIL,
      replyTo: sender?.email,
      subject: 'Feedback on Shared Reading Journal',
      text: [feedback.text, '', ...details].join('\n'),
      // If the server dies just after sending, the job runs again. The same id lets a mailbox drop the copy.
      messageId: `<${familyId}.${encodeURIComponent(documentId)}@feedback.invalid>`,
    }),
  );
}
