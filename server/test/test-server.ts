import { readConfig } from '../src/config.ts';
import type { Services } from '../src/services.ts';
import { startServer, type RunningServer } from '../src/start-server.ts';
import { createTestDatabase, type TestDatabase } from './database.ts';
import { RecordingMailer } from './recording-mailer.ts';
import { TestClock } from './test-clock.ts';
import { createTestFiles } from './test-files.ts';

/** All that `readConfig` needs but DATABASE_URL. */
export const TEST_SETTINGS = {
  DATABASE_POOL_SIZE: '3',
  PORT: '0',
  LOG_LEVEL: 'warn',
  JWT_SECRET: 'a-secret-that-signs-tokens-in-tests',
  HASH_SECRET: 'a-secret-that-hashes-codes-in-tests',
  TRIES_PER_IP_PER_HOUR: '1000000',
  FEEDBACK_EMAIL: 'operator@example.com',
  TERMS_URL: 'https://example.com/terms',
  PRIVACY_URL: 'https://example.com/privacy',
  ACCOUNT_DELETION_URL: 'https://example.com/delete-account',
};

export type TestServer = RunningServer & {
  database: TestDatabase;
  mailer: RecordingMailer;
  clock: TestClock;
  logLines: string[];
};

export type TestServerOptions = {
  /** A database to share or to restart on. It outlives the server. Without one, the server has its own. */
  database?: TestDatabase;
  settings?: Record<string, string>;
  services?: Partial<Services>;
};

/** The real server on a free port of loopback. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const database = options.database ?? (await createTestDatabase());
  const { files, remove: removeFiles } = await createTestFiles();
  const mailer = new RecordingMailer();
  const clock = new TestClock();
  const logLines: string[] = [];

  const config = readConfig({ ...TEST_SETTINGS, DATABASE_URL: database.url, ...options.settings });
  const server = await startServer(config, {
    clock,
    mailer,
    files,
    stores: {},
    catalogue: { findBook: () => Promise.resolve(null), findCover: () => Promise.resolve(null) },
    logStream: { write: (line) => logLines.push(line) },
    ...options.services,
  });

  async function close(): Promise<void> {
    await server.close();
    await removeFiles();
    if (!options.database) await database.drop();
  }

  return { ...server, close, database, mailer, clock, logLines };
}
