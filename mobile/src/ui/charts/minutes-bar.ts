import type { Unit } from '@journal/domain/stats/pages';
import type { PeriodTotals } from '@journal/domain/stats/periods';
import { formatMinutes, type Format } from '../format.ts';
import { formatMonthAndYear, formatPeriod } from '../period-words.ts';
import type { Bar } from './bar.ts';

export function minutesBar(totals: PeriodTotals, unit: Unit, format: Format): Bar {
  const { from, minutes } = totals;
  const value = { parts: [minutes], valueText: formatMinutes(minutes) };

  switch (unit) {
    case 'day': {
      const weekday = format.weekday(from);
      const figure = minutes > 0 ? `${minutes}` : undefined;
      return { ...value, figure, name: `${weekday} ${format.shortDate(from)}`, label: weekday.charAt(0) };
    }
    case 'week':
      return { ...value, name: formatPeriod(totals, format), label: format.dayAndMonth(from) };
    case 'month':
      return { ...value, name: formatMonthAndYear(from, format), label: format.month(from).charAt(0) };
  }
}
