import { Migrator, type Migration } from 'kysely/migration';
import type { Db } from './database.ts';
import * as journal from './migrations/001-journal.ts';
import * as purchases from './migrations/002-purchases.ts';
import * as catalogue from './migrations/003-catalogue.ts';

const MIGRATIONS: Record<string, Migration> = {
  '001-journal': journal,
  '002-purchases': purchases,
  '003-catalogue': catalogue,
};

/** Safe when servers start together: the migrator holds an advisory lock, and the others wait for it. */
export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: () => Promise.resolve(MIGRATIONS) } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('The database at DATABASE_URL could not be reached or migrated.', { cause: error });
}
