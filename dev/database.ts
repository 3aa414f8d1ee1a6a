import { userInfo } from 'node:os';
import pg from 'pg';

const DEV_DATABASE = 'reading_journal_dev';
const LOCAL_POSTGRES = `postgres://${userInfo().username}@127.0.0.1:5432/postgres`;

/** A problem with the developer's machine. Its message says how to cure it. */
export class SetupError extends Error {}

/** Creates the dev server's own database, if it isn't there yet, and returns its address. */
export async function ensureDevDatabase(postgresUrl: string = LOCAL_POSTGRES): Promise<string> {
  const url = URL.parse(postgresUrl);
  if (!url?.protocol.startsWith('postgres')) {
    throw new SetupError('DATABASE_URL must look like postgres://user:password@127.0.0.1:5432/postgres.');
  }

  const client = new pg.Client({ connectionString: postgresUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    const found = await client.query('select from pg_database where datname = $1', [DEV_DATABASE]);
    if (found.rowCount === 0) await client.query(`create database ${DEV_DATABASE} template template0 encoding 'UTF8'`);
  } catch (cause) {
    throw new SetupError(cureFor(cause, `${client.host}:${client.port}`), { cause });
  } finally {
    await client.end();
  }

  url.pathname = DEV_DATABASE;
  return url.href;
}

function cureFor(error: unknown, address: string): string {
  // node-postgres reports a missing password as a plain error of its own, before the server has its say.
  const wasRefused = error instanceof pg.DatabaseError || (error instanceof Error && error.message.startsWith('SASL'));
  if (!wasRefused) return `PostgreSQL is not answering at ${address}: start it, or set DATABASE_URL to where it runs.`;

  return (
    `PostgreSQL at ${address} refused (${error.message}): set DATABASE_URL to ` +
    `postgres://user:password@${address}/postgres, with a user who may create databases.`
  );
}
