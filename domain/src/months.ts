import { addDays, toIso, type Day } from './days.ts';

export function startOfMonth(day: Day): Day {
  return `${day.slice(0, 7)}-01`;
}

/** The first day of the month that is `count` months from this day's. */
export function addMonths(day: Day, count: number): Day {
  const first = new Date(startOfMonth(day));
  return toIso(first.setUTCMonth(first.getUTCMonth() + count)).slice(0, 10);
}

export function endOfMonth(day: Day): Day {
  return addDays(addMonths(day, 1), -1);
}
