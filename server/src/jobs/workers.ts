import type { Queue } from 'pg-boss';
import type { Context } from '../context.ts';
import { eraseFiles } from '../families/erase-family.ts';
import { mailFeedback } from '../feedback/mail-feedback.ts';
import { QUEUES } from './queue.ts';

type Handler<Data> = (context: Context, data: Data, signal: AbortSignal) => Promise<void>;

/** A job that fails is tried again, at most an hour apart, for about a week. */
const PERSISTENT = { retryLimit: 170, retryDelay: 5, retryBackoff: true, retryDelayMax: 60 * 60 };

/** Every server works on every queue. PostgreSQL hands each job to one of them. */
export async function startWorkers(context: Context): Promise<void> {
  await startWorker(context, { name: QUEUES.mailFeedback, ...PERSISTENT }, mailFeedback);
  await startWorker(context, { name: QUEUES.eraseFiles, ...PERSISTENT }, eraseFiles);
}

async function startWorker<Data>(context: Context, { name, ...options }: Queue, handle: Handler<Data>): Promise<void> {
  await context.jobs.createQueue(name, options);
  await context.jobs.work<Data>(name, async (jobs) => {
    try {
      for (const job of jobs) await handle(context, job.data, job.signal);
    } catch (error) {
      context.log.error({ err: error, queue: name }, 'A job failed');
      throw error;
    }
  });
}
