import type { Day } from '@journal/domain/days';
import type { Unit } from '@journal/domain/stats/pages';
import type { Period, PeriodTotals } from '@journal/domain/stats/periods';
import { formatMinutes, type Format } from '../format.ts';
import { formatMonthAndYear, formatPeriod } from '../period-words.ts';
import type { Bar } from './bar.ts';

export function minutesBar(totals: PeriodTotals, unit: Unit, format: Format, today: Day): Bar {
  const { from, minutes } = totals;
  // Only a day's minutes fit above its bar. A zero always does, but what is still to come is not a zero.
  const hasFigure = minutes > 0 ? unit === 'day' : from <= today;

  return {
    ...nameBar(totals, unit, format),
    valueText: formatMinutes(minutes),
    figure: hasFigure ? `${minutes}` : undefined,
    parts: [minutes],
  };
}

export function nameBar(period: Period, unit: Unit, format: Format): Pick<Bar, 'name' | 'label'> {
  const { from } = period;

  switch (unit) {
    case 'day':
      return { name: `${format.weekday(from)} ${format.shortDate(from)}`, label: format.weekday(from).charAt(0) };
    case 'week':
      return { name: formatPeriod(period, format), label: format.dayAndMonth(from) };
    case 'month':
      return { name: formatMonthAndYear(from, format), label: format.month(from).charAt(0) };
  }
}
