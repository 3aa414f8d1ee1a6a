import type { Job, Queue } from 'pg-boss';
import type { Context } from '../context.ts';
import { eraseFiles } from '../families/erase-family.ts';
import { mailFeedback, type FeedbackJob } from '../feedback/mail-feedback.ts';
import { runNightly } from './nightly.ts';
import { QUEUES } from './queue.ts';

const HOUR_S = 60 * 60;

/** A job that fails is tried again, at most an hour apart, for about a week. */
const PERSISTENT = { retryLimit: 170, retryDelay: 1, retryBackoff: true, retryDelayMax: HOUR_S };

/** One run at a time. If its server dies, the heartbeat stops and another server takes over. */
const NIGHTLY: Queue = {
  name: QUEUES.nightly,
  policy: 'exclusive',
  expireInSeconds: 20 * HOUR_S,
  heartbeatSeconds: 120,
  retryLimit: 3,
  retryDelay: HOUR_S / 4,
};

/** Every server works on every queue. PostgreSQL hands each job to one of them. */
export async function startWorkers(context: Context): Promise<void> {
  const { jobs, log } = context;

  async function work<Data>({ name, ...options }: Queue, handle: (job: Job<Data>) => Promise<void>): Promise<void> {
    await jobs.createQueue(name, options);
    await jobs.work<Data>(name, async (batch) => {
      try {
        for (const job of batch) await handle(job);
      } catch (error) {
        log.error({ err: error, queue: name }, 'A job failed');
        throw error;
      }
    });
  }

  await work<FeedbackJob>({ name: QUEUES.mailFeedback, ...PERSISTENT }, (job) => mailFeedback(context, job.data));
  await work<{ familyId: string }>({ name: QUEUES.eraseFiles, ...PERSISTENT }, (job) => eraseFiles(context, job.data));
  await work(NIGHTLY, (job) => runNightly(context, job.signal));
  await jobs.schedule(QUEUES.nightly, '0 3 * * *', null, { tz: 'UTC', missed: 'once' });
}
