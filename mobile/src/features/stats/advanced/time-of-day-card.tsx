import type { Period } from '@journal/domain/stats/periods';
import type { ReactNode } from 'react';
import { useJournalQuery } from '../../../journal/queries.ts';
import { BarChart } from '../../../ui/charts/bar-chart.tsx';
import { minutesScale } from '../../../ui/charts/scales.ts';
import { formatMinutes } from '../../../ui/format.ts';
import { useFormat } from '../../../ui/use-format.ts';
import { ChartCard } from '../chart-card.tsx';
import { minutesByHour } from './queries.ts';

export function TimeOfDayCard({ memberId, period }: { memberId: string; period: Period }): ReactNode {
  const format = useFormat();
  const hours = useJournalQuery(['minutes-by-hour', memberId, period], (db) => minutesByHour(db, memberId, period));
  if (!hours) return null;

  const clockAt = (hour: number): string => format.time(`${period.to}T${`${hour % 24}`.padStart(2, '0')}:00`);
  const mostMin = Math.max(...hours);
  const note =
    mostMin > 0 ? `The favourite hour starts at ${clockAt(hours.indexOf(mostMin))}` : 'No reading in these days';

  const bars = hours.map((minutes, hour) => ({
    name: `${clockAt(hour)} – ${clockAt(hour + 1)}`,
    valueText: formatMinutes(minutes),
    label: clockAt(hour),
    parts: [minutes],
  }));

  return (
    <ChartCard title="Time of day">
      <BarChart sentence={`Minutes by time of day: ${note}`} note={note} bars={bars} scale={minutesScale(hours)} />
    </ChartCard>
  );
}
