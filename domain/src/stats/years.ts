import { rangeRight } from 'es-toolkit/math';
import type { Day } from '../days.ts';
import type { Period } from './periods.ts';

export function yearOf(day: Day): number {
  return Number(day.slice(0, 4));
}

export function wholeYear(year: number): Period {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

export function reportOpensOn(year: number): Day {
  return `${year}-12-01`;
}

export function isReportOpen(year: number, today: Day): boolean {
  return today >= reportOpensOn(year);
}

export function latestReportYear(today: Day): number {
  const year = yearOf(today);
  return isReportOpen(year, today) ? year : year - 1;
}

/** Latest first, back to the first check-in. There is always one whose report is open. */
export function reportYears(firstDay: Day, today: Day): number[] {
  return rangeRight(Math.min(yearOf(firstDay), latestReportYear(today)), yearOf(today) + 1);
}
