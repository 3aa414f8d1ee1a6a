import type { FastifyBaseLogger } from 'fastify';
import { PgBoss } from 'pg-boss';
import type { Config } from '../config.ts';

export const QUEUES = {
  nightly: 'nightly',
  mailFeedback: 'mail-feedback',
  eraseFiles: 'erase-files',
} as const;

export function createJobQueue(config: Config, log: FastifyBaseLogger): PgBoss {
  const jobs = new PgBoss({ connectionString: config.DATABASE_URL, max: 2 });
  jobs.on('error', (error) => log.warn({ err: error }, 'The job queue met an error and will try again'));
  return jobs;
}
