import { addDays, type Day } from '@journal/domain/days';
import { WEEKS_PER_PAGE, type Page } from '@journal/domain/stats/pages';
import { includesDay } from '@journal/domain/stats/periods';
import { yearOf } from '@journal/domain/stats/years';
import { formatMinutes, type Format } from '../../ui/format.ts';
import { formatPeriod } from '../../ui/period-words.ts';

/** "2 h 35 min this week" */
export function describeTotal(totalMin: number, page: Page, today: Day): string {
  const nothing = includesDay(page, today) ? 'Nothing yet' : 'No reading';
  return `${totalMin > 0 ? formatMinutes(totalMin) : nothing} ${describeWhen(page, today)}`;
}

function describeWhen(page: Page, today: Day): string {
  const isPresent = includesDay(page, today);

  if (page.unit === 'month') return isPresent ? 'this year' : `in ${yearOf(page.from)}`;
  if (page.unit === 'week') return `in ${WEEKS_PER_PAGE} weeks`;
  if (isPresent) return 'this week';
  return includesDay(page, addDays(today, -7)) ? 'last week' : 'that week';
}

export function namePage(page: Page, format: Format): string {
  return page.unit === 'month' ? `${yearOf(page.from)}` : formatPeriod(page, format);
}
