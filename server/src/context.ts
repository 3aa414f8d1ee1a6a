import type { FastifyBaseLogger } from 'fastify';
import type { PgBoss } from 'pg-boss';
import type { Config } from './config.ts';
import { createDb, createPool, type Db } from './db/database.ts';
import { migrate } from './db/migrate.ts';
import { RateLimits } from './http/rate-limits.ts';
import { createJobQueue } from './jobs/queue.ts';
import type { Services } from './services.ts';
import { News } from './sync/news.ts';

const JOB_STOP_TIMEOUT_MS = 3_000;

/** What routes and jobs work with: the services that were handed in, and what the server opens itself. */
export type Context = Services & {
  config: Config;
  log: FastifyBaseLogger;
  db: Db;
  jobs: PgBoss;
  news: News;
  rateLimits: RateLimits;
};

export function createContext(config: Config, services: Services, log: FastifyBaseLogger): Context {
  const pool = createPool(config, log);
  return {
    ...services,
    config,
    log,
    db: createDb(pool),
    jobs: createJobQueue(config, log),
    news: new News(),
    rateLimits: new RateLimits(pool, config),
  };
}

export async function openContext({ db, jobs, news }: Context): Promise<void> {
  await migrate(db);
  await jobs.start();
  await news.listen(jobs.getDb());
}

export async function closeContext({ db, jobs, news }: Context): Promise<void> {
  await news.close();
  await jobs.stop({ timeout: JOB_STOP_TIMEOUT_MS });
  await db.destroy();
}
