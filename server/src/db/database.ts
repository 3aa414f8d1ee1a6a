import { noop } from 'es-toolkit';
import type { FastifyBaseLogger } from 'fastify';
import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction } from 'kysely';
import pg from 'pg';
import type { Config } from '../config.ts';
import type { Tables } from './tables.ts';

export type Db = Kysely<Tables>;
export type DbTransaction = Transaction<Tables>;

export function createPool(config: Config, log: FastifyBaseLogger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    application_name: 'reading-journal',
    connectionTimeoutMillis: 10_000,
    query_timeout: 60_000,
    // A server that vanishes in mid-transaction must not keep a family's row locked.
    idle_in_transaction_session_timeout: 30_000,
  });

  // Unheard, either event would end the process. The query that was cut off rejects, and the pool connects afresh.
  pool.on('error', (error) => log.warn({ err: error }, 'An idle database connection was lost'));
  pool.on('connect', (client) => {
    client.on('error', noop);
    // Our bigints are counts and sizes, far below 2^53.
    client.setTypeParser(pg.types.builtins.INT8, Number);
  });
  return pool;
}

export function createDb(pool: pg.Pool): Db {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** Whether PostgreSQL is down, full, closed or out of reach. node-postgres gives some of these only a message. */
export function isConnectionError(error: Error): boolean {
  const code = 'code' in error ? String(error.code) : '';
  return (
    /^(08...|57P0.|53300|55000|ECONNREFUSED|ECONNRESET|ETIMEDOUT|EPIPE)$/.test(code) ||
    /^(Connection terminated|Client has encountered a connection error|timeout exceeded|Query read timeout)/.test(
      error.message,
    )
  );
}
