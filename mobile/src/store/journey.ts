import type { Day } from '@journal/domain/days';
import { LEVELS, type Level } from '@journal/domain/levels';
import { sql } from 'kysely';
import { totalMinOf } from './minutes.ts';
import type { Database } from './tables.ts';

/** Seed's day is that of the first check-in. */
export type JourneyStep = { level: Level; reachedOn: Day | null };

export type Journey = {
  totalMin: number;
  /** All five levels, Seed first. */
  steps: JourneyStep[];
  /** Re-reads included. */
  booksReadToEnd: number;
};

export async function readJourney(db: Database, memberId: string): Promise<Journey> {
  const steps: JourneyStep[] = [];
  for (const level of LEVELS) {
    const reading = await readingThatReached(db, memberId, level.fromMin);
    steps.push({ level, reachedOn: reading?.day ?? null });
  }

  const { booksReadToEnd } = await db
    .selectFrom('readings')
    .select(({ fn }) => fn.countAll<number>().as('booksReadToEnd'))
    .where('memberId', '=', memberId)
    .where('readToEnd', '=', 1)
    .executeTakeFirstOrThrow();

  return { totalMin: await totalMinOf(db, memberId), steps, booksReadToEnd };
}

/** The check-in that brought a member's total to `targetMin`. */
export function readingThatReached(
  db: Database,
  memberId: string,
  targetMin: number,
): Promise<{ day: Day; startMs: number } | undefined> {
  // In the table's own order, so SQLite sorts nothing and stops at the first match.
  const minutesSoFar = sql<number>`sum(durationMin) over (order by day, startMs, id)`;
  const history = db
    .selectFrom('readings')
    .select(['day', 'startMs', minutesSoFar.as('minutesSoFar')])
    .where('memberId', '=', memberId);

  return db
    .selectFrom(history.as('history'))
    .select(['day', 'startMs'])
    .where('minutesSoFar', '>=', targetMin)
    .limit(1)
    .executeTakeFirst();
}
