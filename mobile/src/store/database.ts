import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Driver,
} from 'kysely';
import type { SqliteConnection } from '../ports/storage.ts';
import type { Database } from './tables.ts';

/** Kysely queues queries and transactions on the one connection, so none can slip into another's transaction. */
export function databaseOver(sqlite: SqliteConnection): Database {
  return new Kysely({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => driverOver(sqlite),
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
}

function driverOver(sqlite: SqliteConnection): Driver {
  const connection: DatabaseConnection = {
    executeQuery: async ({ sql, parameters }) => ({ rows: await sqlite.query(sql, parameters) }),
    streamQuery: () => {
      throw new Error('The phone database does not stream.');
    },
  };

  async function run(statement: string): Promise<void> {
    await sqlite.query(statement, []);
  }

  return {
    init: () => Promise.resolve(),
    acquireConnection: () => Promise.resolve(connection),
    releaseConnection: () => Promise.resolve(),
    beginTransaction: () => run('begin'),
    commitTransaction: () => run('commit'),
    // On a full disk SQLite may have rolled back already. Its complaint about that would hide the real error.
    rollbackTransaction: () => run('rollback').catch(() => undefined),
    destroy: () => sqlite.close(),
  };
}
