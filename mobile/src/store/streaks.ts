import type { Day } from '@journal/domain/days';
import { currentStreakDays } from '@journal/domain/streaks';
import type { Database } from './tables.ts';

/** Each day on which a member read, earliest first. */
export async function readingDaysOf(db: Database, memberId: string): Promise<Day[]> {
  const rows = await db
    .selectFrom('readings')
    .select('day')
    .distinct()
    .where('memberId', '=', memberId)
    .orderBy('day')
    .execute();
  return rows.map(({ day }) => day);
}

export async function currentStreakOf(db: Database, memberId: string, today: Day): Promise<number> {
  return currentStreakDays(await readingDaysOf(db, memberId), today);
}
