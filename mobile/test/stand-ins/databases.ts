import { DatabaseSync, type SQLInputValue } from 'node:sqlite';
import type { Databases, SqliteConnection } from '../../src/ports/storage.ts';

export type DatabasesCopy = ReadonlyMap<string, Uint8Array>;

export type TestDatabases = Databases & {
  fileNames: () => string[];
  /** While the disk is full, every write fails and reads go on. */
  setDiskFull: (isFull: boolean) => void;
  /** Like the app being killed: open connections stop answering, and what they had not committed is lost. */
  kill: () => void;
  /** Like the phone's own backup. Take it between transactions. */
  copy: () => DatabasesCopy;
  /** Kills the open connections and puts the copied files in place of all others. */
  restore: (copy: DatabasesCopy) => void;
};

/** Real SQLite, in memory. A database keeps its contents when it is closed and opened again. */
export function testDatabases(): TestDatabases {
  const files = new Map<string, DatabaseSync>();
  const connections = new Map<SqliteConnection, DatabaseSync>();
  let isDiskFull = false;

  function fileNamed(fileName: string): DatabaseSync {
    const file = files.get(fileName) ?? new DatabaseSync(':memory:', { enableForeignKeyConstraints: false });
    files.set(fileName, file);
    return file;
  }

  function disconnect(connection: SqliteConnection): void {
    const file = connections.get(connection);
    if (file?.isTransaction) file.exec('ROLLBACK');
    connections.delete(connection);
  }

  function connect(file: DatabaseSync): SqliteConnection {
    const connection: SqliteConnection = {
      query: (sql, params) =>
        later(() => {
          if (!connections.has(connection)) throw new Error('Access to closed resource');
          return isDiskFull ? runOnFullDisk(file, sql, params) : run(file, sql, params);
        }),
      close: () => later(() => disconnect(connection)),
    };
    connections.set(connection, file);
    return connection;
  }

  function kill(): void {
    for (const connection of connections.keys()) disconnect(connection);
  }

  return {
    open: (fileName) => later(() => connect(fileNamed(fileName))),
    remove: (fileName) =>
      later(() => {
        const file = files.get(fileName);
        if (!file) throw new Error(`Database ${fileName} not found`);
        if ([...connections.values()].includes(file)) throw new Error(`Database ${fileName} is currently open`);
        files.delete(fileName);
      }),
    fileNames: () => [...files.keys()],
    setDiskFull(isFull) {
      isDiskFull = isFull;
    },
    kill,
    copy: () => new Map([...files].map(([fileName, file]) => [fileName, file.serialize()])),
    restore(copy) {
      kill();
      files.clear();
      for (const [fileName, bytes] of copy) fileNamed(fileName).deserialize(bytes);
    },
  };
}

function later<Result>(work: () => Result): Promise<Result> {
  return Promise.resolve().then(work);
}

/** As in expo-sqlite, a boolean is bound as 1 or 0 and undefined as null, and rows are plain objects. */
function run<Row>(file: DatabaseSync, sql: string, params: readonly unknown[]): Row[] {
  const values = params.map((value) => (typeof value === 'boolean' ? Number(value) : (value ?? null)));
  return Array.from(file.prepare(sql).all(...(values as SQLInputValue[])), (row) => ({ ...row }) as Row);
}

function runOnFullDisk<Row>(file: DatabaseSync, sql: string, params: readonly unknown[]): Row[] {
  file.exec('PRAGMA query_only = ON');
  try {
    return run(file, sql, params);
  } catch (error) {
    throw String(error).includes('readonly') ? new Error('database or disk is full') : error;
  } finally {
    file.exec('PRAGMA query_only = OFF');
  }
}
