import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

/** Only used to create and drop other databases, so its role needs CREATEDB. */
const ADMIN_URL = process.env.DATABASE_URL ?? `postgres://${userInfo().username}@127.0.0.1:5432/postgres`;

export type TestDatabase = {
  name: string;
  url: string;
  /** Ends every connection to it, as a restart of PostgreSQL would. */
  cutConnections: () => Promise<void>;
  /** While false, no new connection gets in. */
  allowConnections: (isAllowed: boolean) => Promise<void>;
  drop: () => Promise<void>;
};

/** An empty database, or a copy of one to which nothing is connected. */
export async function createTestDatabase(original?: TestDatabase): Promise<TestDatabase> {
  const name = `journal_test_${randomBytes(8).toString('hex')}`;
  const url = new URL(ADMIN_URL);
  url.pathname = name;

  await administer(`create database ${name} template ${original?.name ?? 'template0'} encoding 'UTF8'`);
  return {
    name,
    url: url.href,
    cutConnections: () =>
      administer(`select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`),
    allowConnections: (isAllowed) => administer(`alter database ${name} allow_connections ${String(isAllowed)}`),
    drop: () => administer(`drop database if exists ${name} with (force)`),
  };
}

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(ADMIN_URL);
  await client.connect().catch((cause: unknown) => {
    throw new Error('The tests need PostgreSQL. Start it, or set DATABASE_URL to where it runs.', { cause });
  });
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}
