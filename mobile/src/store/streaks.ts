import { addDays, type Day } from '@journal/domain/days';
import { currentStreakDays } from '@journal/domain/streaks';
import type { Database } from './tables.ts';

const RECENT_DAYS = 100;

/** Each day on which a member read, earliest first. */
export async function readingDaysOf(db: Database, memberId: string, from?: Day): Promise<Day[]> {
  let days = db.selectFrom('readings').select('day').distinct().where('memberId', '=', memberId);
  if (from) days = days.where('day', '>=', from);

  // Ten years of days come several times faster in one text than in a row each.
  const { joined } = await db
    .selectFrom(days.as('days'))
    .select(({ fn }) => fn.agg<string | null>('group_concat', ['day']).as('joined'))
    .executeTakeFirstOrThrow();
  return joined?.split(',').sort() ?? [];
}

/** Few streaks are long, so the whole history is read only for one that fills the recent days. */
export async function currentStreakOf(db: Database, memberId: string, today: Day): Promise<number> {
  const recentStreak = currentStreakDays(await readingDaysOf(db, memberId, addDays(today, -RECENT_DAYS)), today);
  if (recentStreak < RECENT_DAYS) return recentStreak;

  return currentStreakDays(await readingDaysOf(db, memberId), today);
}
