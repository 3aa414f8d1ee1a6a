import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table catalogue_entries (
      isbn text primary key,
      entry jsonb,
      expires_at timestamptz not null
    );

    create table catalogue_covers (
      cover_id text primary key,
      jpeg bytea,
      expires_at timestamptz not null
    );
  `.execute(db);
}
