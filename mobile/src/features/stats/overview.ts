import type { Day } from '@journal/domain/days';
import { pageWith, type Page, type Unit } from '@journal/domain/stats/pages';
import { sumOf, totalsBy, type PeriodTotals } from '@journal/domain/stats/periods';
import { tagSlices, type TagSlice } from '@journal/domain/stats/tag-slices';
import { listBooksRead } from '../../store/books-read.ts';
import { minutesByDay } from '../../store/minutes.ts';
import type { Database } from '../../store/tables.ts';

export type OverviewChoice = { unit: Unit; day: Day; firstWeekday: number };

export type Overview = {
  page: Page;
  parts: PeriodTotals[];
  totalMin: number;
  bookCount: number;
  tags: TagSlice[];
  /** Those that lead up to the chosen day, whatever the unit. */
  weeks: PeriodTotals[];
};

/** Null before the first check-in. */
export async function firstReadingDay(db: Database, memberId: string): Promise<Day | null> {
  const first = await db
    .selectFrom('readings')
    .select('day')
    .where('memberId', '=', memberId)
    .orderBy('day')
    .limit(1)
    .executeTakeFirst();
  return first?.day ?? null;
}

export async function readOverview(db: Database, memberId: string, choice: OverviewChoice): Promise<Overview> {
  const page = pageWith(choice.day, choice.unit, choice.firstWeekday);
  const parts = await totalsOn(db, memberId, page);
  const weeks = await totalsOn(db, memberId, pageWith(choice.day, 'week', choice.firstWeekday));
  const books = await listBooksRead(db, memberId, page);
  const totalMin = sumOf(parts).minutes;

  return { page, parts, weeks, totalMin, bookCount: books.length, tags: tagSlices(books, totalMin) };
}

async function totalsOn(db: Database, memberId: string, page: Page): Promise<PeriodTotals[]> {
  return totalsBy(page.parts, await minutesByDay(db, memberId, page));
}
