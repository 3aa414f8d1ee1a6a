import { BADGES, type BadgeRule } from '@journal/domain/badges';
import type { Day } from '@journal/domain/days';
import { listEarnedBadges, type EarnedBadge } from '../../store/badges.ts';
import { totalMinOf } from '../../store/minutes.ts';
import { currentStreakOf } from '../../store/streaks.ts';
import type { Database } from '../../store/tables.ts';

/** `count` is in the unit of its `target`. */
export type UnearnedBadge = BadgeRule & { count: number };

export type BadgeCollection = { earned: EarnedBadge[]; unearned: UnearnedBadge[] };

export async function readBadgeCollection(db: Database, memberId: string, today: Day): Promise<BadgeCollection> {
  const earned = await listEarnedBadges(db, memberId);
  const counts = {
    // Not the longest streak: only the current one can still grow.
    streak: await currentStreakOf(db, memberId, today),
    time: await totalMinOf(db, memberId),
    excerpts: await countOf(db, 'excerpts', memberId),
    'check-ins': await countOf(db, 'readings', memberId),
  };

  const rest = BADGES.filter((rule) => !earned.some(({ code }) => code === rule.code));
  return { earned, unearned: rest.map((rule) => ({ ...rule, count: Math.min(counts[rule.kind], rule.target) })) };
}

async function countOf(db: Database, table: 'excerpts' | 'readings', memberId: string): Promise<number> {
  const { count } = await db
    .selectFrom(table)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('memberId', '=', memberId)
    .executeTakeFirstOrThrow();
  return count;
}
