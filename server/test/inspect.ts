import { vi } from 'vitest';
import type { PullRequest } from '@journal/domain/api/sync';
import { sql } from 'kysely';
import type { Reply } from './client.ts';
import type { Parent } from './sign-in.ts';
import type { TestServer } from './test-server.ts';

/** Every row of our own tables, present and future, as text. */
export async function dumpDatabase({ context: { db } }: TestServer): Promise<string> {
  const tables = await db.introspection.getTables();
  const dumps = tables
    .filter((table) => table.schema === 'public')
    .map(async (table) => (await sql`select * from ${sql.id(table.name)}`.execute(db)).rows);
  return JSON.stringify(await Promise.all(dumps));
}

/** Starts a pull with nothing to fetch, and returns once the server is holding it. */
export async function startWaitingPull(server: TestServer, parent: Parent): Promise<{ reply: Promise<Reply> }> {
  const { seq, commit } = await parent.pull();
  const request: PullRequest = { seenCommits: [commit], afterSeq: seq, wait: true };

  const watch = vi.spyOn(server.context.news, 'watch');
  const reply = parent.sendToFamily('POST', '/sync/pull', request);
  await vi.waitUntil(() => watch.mock.calls.length > 0, { timeout: 10_000, interval: 5 });
  watch.mockRestore();

  // By the time that a later pull has read the database, this one has too.
  await parent.pull();
  return { reply };
}

/** For tests of waking: a pull that nothing wakes takes longer than this. */
export const BEFORE_THE_WAIT_ENDS = { timeout: 20_000 };
