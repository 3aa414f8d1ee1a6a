import { sql } from 'kysely';
import type { Database } from './tables.ts';

/** A released step is never changed: add another. SQLite's `user_version` counts the steps that a file has had. */
const MIGRATIONS = [
  [
    `create table documents (id text primary key, type text not null, body text not null)`,
    `create index documentsByType on documents (type)`,
    `create table outbox (id text primary key, refusal text, serverCopy text)`,
    `create table photoUploads (key text primary key, failures integer not null, refusal text)`,
    `create table settings (key text primary key, value text not null)`,

    `create table readings (
      id text not null, memberId text not null, bookId text, sittingId text not null,
      day text not null, hour integer not null, startMs integer not null, endMs integer not null,
      durationMin integer not null, mode text, readToEnd integer not null,
      pageFrom integer, pageTo integer, rating integer,
      primary key (memberId, day, startMs, id)
    ) without rowid`,
    `create index readingsById on readings (id)`,
    `create index readingsByBook on readings (bookId, memberId, startMs)`,

    `create table books (
      id text primary key, title text not null, author text, isbn text, coverImageKey text, totalPages integer,
      tags text not null, titleAuthorKey text not null, searchKey text not null
    ) without rowid`,

    `create table shelfEntries (
      id text primary key, memberId text not null, bookId text not null, status text not null, addedMs integer not null
    )`,
    // It holds all that a shelf needs, in the order of `books` and `readingsByBook`, so the three are read in step.
    `create index shelfEntriesByMember on shelfEntries (memberId, bookId, status, addedMs)`,

    `create table excerpts (
      id text primary key, memberId text not null, bookId text, photoKey text, createdMs integer not null,
      searchKey text not null
    )`,
    `create index excerptsByMember on excerpts (memberId, createdMs)`,

    `create table photoUses (id text not null, key text not null)`,
    `create index photoUsesById on photoUses (id)`,
    `create index photoUsesByKey on photoUses (key)`,
  ],
];

export async function migrate(db: Database): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
  const steps = MIGRATIONS.slice(rows[0]?.user_version);
  if (steps.length === 0) return;

  await db.transaction().execute(async (transaction) => {
    for (const statement of steps.flat()) await sql.raw(statement).execute(transaction);
    await sql`pragma user_version = ${sql.lit(MIGRATIONS.length)}`.execute(transaction);
  });
}
