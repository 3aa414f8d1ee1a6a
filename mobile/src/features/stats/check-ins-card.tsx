import { sumOf, type PeriodTotals } from '@journal/domain/stats/periods';
import { plural } from '@journal/domain/text';
import type { ReactNode } from 'react';
import { BarChart } from '../../ui/charts/bar-chart.tsx';
import { nameBar } from '../../ui/charts/period-bars.ts';
import { countScale } from '../../ui/charts/scales.ts';
import { useFormat } from '../../ui/use-format.ts';
import { ChartCard } from './chart-card.tsx';

export function CheckInsCard({ weeks }: { weeks: PeriodTotals[] }): ReactNode {
  const format = useFormat();
  const note = `${plural(sumOf(weeks).checkInCount, 'check-in')} in ${weeks.length} weeks`;

  const bars = weeks.map((week) => ({
    ...nameBar(week, 'week', format),
    valueText: plural(week.checkInCount, 'check-in'),
    figure: `${week.checkInCount}`,
    parts: [week.checkInCount],
  }));

  return (
    <ChartCard title="Check-ins per week">
      <BarChart
        sentence={`Check-ins per week: ${note}`}
        note={note}
        bars={bars}
        scale={countScale(weeks.map(({ checkInCount }) => checkInCount))}
      />
    </ChartCard>
  );
}
