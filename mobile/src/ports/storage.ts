export type SqliteConnection = {
  /** Runs one statement and returns its rows, if it has any. */
  query: <Row>(sql: string, params: readonly unknown[]) => Promise<Row[]>;
  close: () => Promise<void>;
};

export type Databases = {
  open: (fileName: string) => Promise<SqliteConnection>;
  /** The database must exist and be closed. */
  remove: (fileName: string) => Promise<void>;
};

/** Keep a value under 2 KB. */
export type SecureStore = {
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
};
