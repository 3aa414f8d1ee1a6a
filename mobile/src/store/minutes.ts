import type { Day } from '@journal/domain/days';
import type { Database } from './tables.ts';

export type DayMinutes = { day: Day; minutes: number; checkInCount: number };

export async function totalMinOf(db: Database, memberId: string): Promise<number> {
  const { minutes } = await db
    .selectFrom('readings')
    .select(({ fn }) => fn.sum<number | null>('durationMin').as('minutes'))
    .where('memberId', '=', memberId)
    .executeTakeFirstOrThrow();
  return minutes ?? 0;
}

type DayFilter = { from?: Day; to?: Day; bookId?: string | null };

/** The days on which a member read, earliest first. Home, streaks, plans, charts and reports all count from this. */
export function minutesByDay(db: Database, memberId: string, filter: DayFilter = {}): Promise<DayMinutes[]> {
  let query = db
    .selectFrom('readings')
    .select(({ fn }) => ['day', fn.sum<number>('durationMin').as('minutes'), fn.countAll<number>().as('checkInCount')])
    .where('memberId', '=', memberId)
    .groupBy('day')
    .orderBy('day');

  if (filter.from) query = query.where('day', '>=', filter.from);
  if (filter.to) query = query.where('day', '<=', filter.to);
  if (filter.bookId) query = query.where('bookId', '=', filter.bookId);
  return query.execute();
}
