import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';
import type { Databases } from '../ports/storage.ts';

// With anything less than FULL, a flat battery can undo the last commits. Apple's fsync also needs fullfsync for that.
const DURABLE_COMMITS = 'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA fullfsync = ON;';

export const deviceDatabases: Databases = {
  async open(fileName) {
    const database = await openDatabaseAsync(fileName);
    await database.execAsync(DURABLE_COMMITS);

    return {
      query: (sql, params) => database.getAllAsync(sql, params as SQLiteBindValue[]),
      close: () => database.closeAsync(),
    };
  },
  remove: (fileName) => deleteDatabaseAsync(fileName),
};
