import type { Day } from '@journal/domain/days';
import type { Member, ReadingMode } from '@journal/domain/documents';
import type { Period } from '@journal/domain/stats/periods';
import { modesByMonth, type ModeMonth } from '@journal/domain/stats/reading-shift';
import { currentStreakDays, streaksOf, type Streak } from '@journal/domain/streaks';
import { orderBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { sql } from 'kysely';
import { listMembers } from '../../../store/members.ts';
import { readingsIn } from '../../../store/readings-in.ts';
import { readingDaysOf } from '../../../store/streaks.ts';
import type { Database } from '../../../store/tables.ts';

const MINUTES = sql<number>`coalesce(sum(durationMin), 0)`.as('minutes');
const LONGEST_STREAKS = 3;

/** All 24 hours. A whole check-in counts in the hour that it started, as it does on that day. */
export async function minutesByHour(db: Database, memberId: string, period: Period): Promise<number[]> {
  const rows = await readingsIn(db, [memberId], period).select(['hour', MINUTES]).groupBy('hour').execute();
  return range(24).map((hour) => rows.find((row) => row.hour === hour)?.minutes ?? 0);
}

export type Comparison = { members: { member: Member; minutes: number }[]; familyMin: number };

/** A shared check-in counts for each of its readers, and once for the family. */
export async function compareMembers(db: Database, period: Period): Promise<Comparison> {
  const members = await listMembers(db);
  const memberIds = members.map(({ id }) => id);
  const readings = readingsIn(db, memberIds, period);

  const rows = await readings.select(['memberId', MINUTES]).groupBy('memberId').execute();
  const checkIns = readings.select(['id', 'durationMin']).distinct();
  const family = await db.selectFrom(checkIns.as('checkIns')).select(MINUTES).executeTakeFirstOrThrow();

  return {
    members: members.map((member) => ({
      member,
      minutes: rows.find(({ memberId }) => memberId === member.id)?.minutes ?? 0,
    })),
    familyMin: family.minutes,
  };
}

export type StreakHistory = { readingDays: Day[]; currentDayCount: number; longest: Streak[] };

export async function readStreakHistory(db: Database, memberId: string, today: Day): Promise<StreakHistory> {
  const readingDays = await readingDaysOf(db, memberId);
  const streaks = streaksOf(readingDays).filter(({ dayCount }) => dayCount > 1);

  return {
    readingDays,
    currentDayCount: currentStreakDays(readingDays, today),
    longest: orderBy(streaks, ['dayCount', 'from'], ['desc', 'asc']).slice(0, LONGEST_STREAKS),
  };
}

/** Check-ins that do not say how they were read are left out. */
export async function readModesByMonth(db: Database, memberId: string, period: Period): Promise<ModeMonth[]> {
  const rows = await readingsIn(db, [memberId], period)
    .select([sql<Day>`date(day, 'start of month')`.as('month'), 'mode', MINUTES])
    .where('mode', 'is not', null)
    .groupBy(['month', 'mode'])
    .$narrowType<{ mode: ReadingMode }>()
    .execute();
  return modesByMonth(period, rows);
}
