import type { Day } from '@journal/domain/days';
import type { Period } from '@journal/domain/stats/periods';
import { yearOf } from '@journal/domain/stats/years';
import type { Format } from './format.ts';

/** "1 Mar – 7 Mar", and "1 Mar – 7 Mar 2021" in another year. */
export function formatPeriod({ from, to }: Period, format: Format): string {
  if (from === to) return format.shortDate(from);

  const start = yearOf(from) === yearOf(to) ? format.dayAndMonth(from) : format.shortDate(from);
  return `${start} – ${format.shortDate(to)}`;
}

export function formatMonthAndYear(day: Day, format: Format): string {
  return `${format.month(day)} ${yearOf(day)}`;
}

/** "Feb 2026 – Jan 2027" */
export function formatMonths({ from, to }: Period, format: Format): string {
  return [from, to].map((day) => `${format.month(day).slice(0, 3)}\u00A0${yearOf(day)}`).join(' – ');
}
