import { sumBy } from 'es-toolkit/math';
import { addDays, startOfWeek, type Day } from '../days.ts';
import { endOfMonth } from '../months.ts';

/** Both ends included. */
export type Period = { from: Day; to: Day };

type Totals = { minutes: number; checkInCount: number };
export type PeriodTotals = Period & Totals;

export function includesDay({ from, to }: Period, day: Day): boolean {
  return from <= day && day <= to;
}

export function daysIn(period: Period): Period[] {
  return split(period, (day) => day);
}

export function weeksIn(period: Period, firstWeekday: number): Period[] {
  return split(period, (day) => addDays(startOfWeek(day, firstWeekday), 6));
}

export function monthsIn(period: Period): Period[] {
  return split(period, endOfMonth);
}

/** The parts never reach outside the period, so they add up to it. */
function split(period: Period, endOfPartWith: (day: Day) => Day): Period[] {
  const parts: Period[] = [];
  let from = period.from;

  while (from <= period.to) {
    const end = endOfPartWith(from);
    parts.push({ from, to: end < period.to ? end : period.to });
    from = addDays(end, 1);
  }
  return parts;
}

/** A period with no reading is there too, as zero. */
export function totalsBy(periods: readonly Period[], days: readonly (Totals & { day: Day })[]): PeriodTotals[] {
  return periods.map((period) => {
    const within = days.filter(({ day }) => includesDay(period, day));
    return { ...period, ...sumOf(within) };
  });
}

export function sumOf(parts: readonly Totals[]): Totals {
  return {
    minutes: sumBy(parts, ({ minutes }) => minutes),
    checkInCount: sumBy(parts, ({ checkInCount }) => checkInCount),
  };
}

/** An empty period outside `history`, before the first check-in or still to come, was not missed and is left out. */
export function averageMinutes(periods: readonly PeriodTotals[], history: Period): number {
  const counted = periods.filter(({ from, to, minutes }) => minutes > 0 || (to >= history.from && from <= history.to));
  return counted.length === 0 ? 0 : Math.round(sumOf(counted).minutes / counted.length);
}
