import type { Day } from '@journal/domain/days';
import { includesDay, type Period } from '@journal/domain/stats/periods';
import { plural } from '@journal/domain/text';
import type { ReactNode } from 'react';
import { useJournalQuery } from '../../../journal/queries.ts';
import { useToday } from '../../../journal/today.ts';
import { Column } from '../../../ui/layout.tsx';
import { MonthCalendar, type DayMark } from '../../../ui/month-calendar.tsx';
import { formatPeriod } from '../../../ui/period-words.ts';
import { Spread } from '../../../ui/spread.tsx';
import { Text } from '../../../ui/text.tsx';
import { useFormat } from '../../../ui/use-format.ts';
import { CardNote, ChartCard } from '../chart-card.tsx';
import { readStreakHistory } from './queries.ts';

export function StreaksCard({ memberId, history }: { memberId: string; history: Period }): ReactNode {
  const format = useFormat();
  const today = useToday();
  const streaks = useJournalQuery(['streak-history', memberId, today], (db) => readStreakHistory(db, memberId, today));
  if (!streaks) return null;

  const { readingDays, currentDayCount, longest } = streaks;

  function markOf(day: Day): DayMark {
    if (readingDays.includes(day)) return { look: 'full', spoken: 'read' };
    return { look: includesDay(history, day) ? 'empty' : 'outside', spoken: 'no reading' };
  }

  return (
    <ChartCard title="Streak history">
      <CardNote>
        {currentDayCount > 0
          ? `Current streak: ${plural(currentDayCount, 'day')}`
          : 'The next story starts a new streak'}
      </CardNote>
      <Column gap="lg">
        <MonthCalendar {...history} markOf={markOf} />
        {longest.length > 0 && (
          <Column gap="xs" accessible>
            <Text variant="label">Longest so far</Text>
            {longest.map((streak) => (
              <Spread key={streak.from}>
                <Text variant="caption" tone="muted">
                  {formatPeriod(streak, format)}
                </Text>
                <Text variant="label" tone="accent">
                  {plural(streak.dayCount, 'day')}
                </Text>
              </Spread>
            ))}
          </Column>
        )}
      </Column>
    </ChartCard>
  );
}
