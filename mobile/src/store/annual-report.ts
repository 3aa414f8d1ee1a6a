import type { Member } from '@journal/domain/documents';
import { monthsIn, sumOf, totalsBy, type Period, type PeriodTotals } from '@journal/domain/stats/periods';
import { wholeYear } from '@journal/domain/stats/years';
import { streaksOf, type Streak } from '@journal/domain/streaks';
import { maxBy } from 'es-toolkit/array';
import { listBooksRead, type BookRead } from './books-read.ts';
import { listMembers } from './members.ts';
import { minutesByDay } from './minutes.ts';
import { readingsIn } from './readings-in.ts';
import type { Database } from './tables.ts';

export type Companion = { member: Member; minutes: number };

export type AnnualReport = {
  year: number;
  totalMin: number;
  readingDayCount: number;
  bookCount: number;
  /** All twelve. */
  months: PeriodTotals[];
  /** Of equals the earliest, as is the longest streak, which counts only this year's days. */
  bestMonth: PeriodTotals;
  longestStreak: Streak;
  /** Null when every book was unknown. */
  mostReadBook: BookRead | null;
  runnersUp: BookRead[];
  /** Null unless a book was read to the end twice or more. */
  mostRereadBook: BookRead | null;
  /** Whom they read with most. */
  companion: Companion | null;
};

const RUNNERS_UP = 3;

/** Null for a year with no check-ins. Its keywords take longer, and come from `readKeywords`. */
export async function readAnnualReport(db: Database, memberId: string, year: number): Promise<AnnualReport | null> {
  const period = wholeYear(year);
  const days = await minutesByDay(db, memberId, period);
  const months = totalsBy(monthsIn(period), days);
  const bestMonth = maxBy(months, ({ minutes }) => minutes);
  const longestStreak = maxBy(streaksOf(days.map(({ day }) => day)), ({ dayCount }) => dayCount);
  if (!bestMonth || !longestStreak) return null;

  const books = await listBooksRead(db, memberId, period);
  const rereadBooks = books.filter(({ timesReadToEnd }) => timesReadToEnd > 1);

  return {
    year,
    totalMin: sumOf(days).minutes,
    readingDayCount: days.length,
    bookCount: books.length,
    months,
    bestMonth,
    longestStreak,
    mostReadBook: books[0] ?? null,
    runnersUp: books.slice(1, 1 + RUNNERS_UP),
    mostRereadBook: maxBy(rereadBooks, ({ timesReadToEnd }) => timesReadToEnd) ?? null,
    companion: await findCompanion(db, memberId, period),
  };
}

async function findCompanion(db: Database, memberId: string, period: Period): Promise<Companion | null> {
  const shared = await readingsIn(db, [memberId], period)
    .innerJoin('readings as theirs', 'theirs.id', 'readings.id')
    .select(({ fn }) => ['theirs.memberId', fn.sum<number>('readings.durationMin').as('minutes')])
    .where('theirs.memberId', '!=', memberId)
    .groupBy('theirs.memberId')
    .execute();

  const companions = (await listMembers(db)).flatMap((member) => {
    const minutes = shared.find((row) => row.memberId === member.id)?.minutes;
    return minutes ? { member, minutes } : [];
  });
  return maxBy(companions, ({ minutes }) => minutes) ?? null;
}
