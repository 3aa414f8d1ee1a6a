import { addDays, startOfWeek, type Day } from '../days.ts';
import { daysIn, monthsIn, weeksIn, type Period } from './periods.ts';
import { wholeYear, yearOf } from './years.ts';

export type Unit = 'day' | 'week' | 'month';

export const WEEKS_PER_PAGE = 8;
const PAGE_DAYS = { day: 7, week: 7 * WEEKS_PER_PAGE, month: 365 };

/** What a chart shows at once: the days of a week, eight weeks, or the months of a year. */
export type Page = Period & { unit: Unit; parts: Period[] };

/** A page of weeks ends with this day's week. */
export function pageWith(day: Day, unit: Unit, firstWeekday: number): Page {
  if (unit === 'month') {
    const year = wholeYear(yearOf(day));
    return { ...year, unit, parts: monthsIn(year) };
  }

  const to = addDays(startOfWeek(day, firstWeekday), 6);
  const weeks = { from: addDays(to, 1 - PAGE_DAYS[unit]), to };
  return { ...weeks, unit, parts: unit === 'day' ? daysIn(weeks) : weeksIn(weeks, firstWeekday) };
}

export function dayOnPageBefore(page: Page): Day {
  return addDays(page.from, -1);
}

export function dayOnPageAfter(page: Page): Day {
  return addDays(page.to, PAGE_DAYS[page.unit]);
}
