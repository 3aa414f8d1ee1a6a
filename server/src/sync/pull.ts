import type { PullReply, PullRequest } from '@journal/domain/api/sync';
import { sql } from 'kysely';
import type { Context } from '../context.ts';
import { refusalOfOutsider, type Caller } from '../families/access.ts';
import { toFamily, type FamilyRow } from '../families/family.ts';
import { hasCommits, unknownCommit } from './seen-commits.ts';

// Large enough that round trips don't matter, and small enough that a phone parses a page without a stutter.
const PAGE_DOCUMENTS = 2_500;
const PAGE_BYTES = 1024 ** 2;

export type Page = {
  hasNews: boolean;
  /** A `PullReply`. */
  json: string;
};

type PageRow = FamilyRow & {
  hasSeenCommits: boolean;
  /** The documents' stored text, joined by commas. */
  bodies: string;
  lastSeq: number;
  hasMore: boolean;
};

/**
 * One statement, so that access, the head and the documents all come from one snapshot. A page is a range of numbers:
 * given a LIMIT, PostgreSQL takes a large family for an average one and sorts all of its rows for every page.
 */
export async function readPage({ clock, db }: Context, caller: Caller, request: PullRequest): Promise<Page> {
  const { accountId, familyId } = caller;
  const { afterSeq, seenCommits } = request;

  const { rows } = await sql<PageRow>`
    with start as (
      select min(seq) as first_seq from documents where family_id = ${familyId} and seq > ${afterSeq}
    ), candidates as (
      select seq, body, sum(size_bytes) over (order by seq rows unbounded preceding) as bytes_so_far
      from documents
      where family_id = ${familyId} and seq > ${afterSeq} and seq < (select first_seq from start) + ${PAGE_DOCUMENTS}
    ), page as (
      select
        coalesce(string_agg(body::text, ',' order by seq), '') as bodies,
        coalesce(max(seq), ${afterSeq}) as last_seq
      from candidates
      where bytes_so_far <= ${PAGE_BYTES}
    )
    select
      families.*,
      page.*,
      page.last_seq < (select coalesce(max(seq), 0) from documents where family_id = ${familyId}) as has_more,
      ${hasCommits(familyId, seenCommits)} as has_seen_commits
    from families
    join adults on adults.family_id = families.id and adults.account_id = ${accountId}
    cross join page
    where families.id = ${familyId}
  `.execute(db);

  const [row] = rows;
  if (!row) throw await refusalOfOutsider(db, accountId);
  if (!row.hasSeenCommits || afterSeq > row.headSeq) throw unknownCommit();

  const position: Omit<PullReply, 'documents'> = {
    seq: row.hasMore ? row.lastSeq : row.headSeq,
    headSeq: row.headSeq,
    commit: row.headCommit,
    family: toFamily(row, clock.nowMs()),
    serverTimeMs: clock.nowMs(),
  };

  // The documents go in as text. Parsing them only to write them out again would be most of the work.
  const json = `{"documents":[${row.bodies}],${JSON.stringify(position).slice(1)}`;
  return { hasNews: row.headSeq > afterSeq, json };
}
