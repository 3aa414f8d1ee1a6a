import type { Day } from '@journal/domain/days';
import { dayOnPageAfter, dayOnPageBefore, pageWith, type Unit } from '@journal/domain/stats/pages';
import type { Period } from '@journal/domain/stats/periods';
import { useState } from 'react';
import { useJournalQuery } from '../../journal/queries.ts';
import { useServices } from '../../services.ts';
import { readOverview, type Overview } from './overview.ts';

export type Paging = { chooseUnit: (unit: Unit) => void; onPrevious?: () => void; onNext?: () => void };

/** `history` runs from the first check-in to today. A change of unit stays at the same time, so old weeks are near. */
export function useOverview(memberId: string, history: Period): { overview?: Overview; paging: Paging } {
  const { firstWeekday } = useServices().locale();
  const [unit, chooseUnit] = useState<Unit>('day');
  // Left out while the charts show the present, so that they move on at midnight.
  const [pastDay, setPastDay] = useState<Day>();

  const choice = { unit, day: pastDay ?? history.to, firstWeekday };
  const overview = useJournalQuery(['stats-overview', memberId, choice], (db) => readOverview(db, memberId, choice));
  const page = pageWith(choice.day, unit, firstWeekday);

  function turnTo(day: Day): void {
    const isPresent = pageWith(day, unit, firstWeekday).to >= history.to;
    setPastDay(isPresent ? undefined : day);
  }

  return {
    overview,
    paging: {
      chooseUnit,
      onPrevious: page.from > history.from ? () => turnTo(dayOnPageBefore(page)) : undefined,
      onNext: page.to < history.to ? () => turnTo(dayOnPageAfter(page)) : undefined,
    },
  };
}
