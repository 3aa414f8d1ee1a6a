import { READING_MODES, type Member, type ReadingMode } from '@journal/domain/documents';
import { addMonths, endOfMonth } from '@journal/domain/months';
import { tierAllows } from '@journal/domain/premium';
import type { Period } from '@journal/domain/stats/periods';
import type { ModeMonth } from '@journal/domain/stats/reading-shift';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useJournalQuery } from '../../../journal/queries.ts';
import { useServices } from '../../../services.ts';
import { BarChart } from '../../../ui/charts/bar-chart.tsx';
import { PERCENT_SCALE } from '../../../ui/charts/scales.ts';
import { formatMinutes, type Format } from '../../../ui/format.ts';
import { MODE_LABELS } from '../../../ui/labels.ts';
import { Column } from '../../../ui/layout.tsx';
import { seriesColor } from '../../../ui/palette.ts';
import { formatMonthAndYear, formatMonths } from '../../../ui/period-words.ts';
import { Pill } from '../../../ui/pill.tsx';
import { Stepper } from '../../../ui/stepper.tsx';
import { Text } from '../../../ui/text.tsx';
import { SPACE, useColors } from '../../../ui/theme.ts';
import { useFormat } from '../../../ui/use-format.ts';
import { ChartCard } from '../chart-card.tsx';
import { LegendRow } from '../legend-row.tsx';
import { readModesByMonth } from './queries.ts';

const MONTHS_SHOWN = 12;
const FREE_TIER = { memberTier: 'free', premiumExpiresAt: null } as const;
const MODE_SERIES: Record<ReadingMode, number> = { 'read-to': 4, together: 2, 'read-back': 3, alone: 0 };

export function ReadingShiftCard({ child, history }: { child: Member; history: Period }): ReactNode {
  const format = useFormat();
  const isEarlyAccess = !tierAllows(FREE_TIER, 'listening-to-reading', useServices().clock.nowMs());
  const [monthsBack, setMonthsBack] = useState(0);

  const lastMonth = addMonths(history.to, -monthsBack);
  const period = { from: addMonths(lastMonth, 1 - MONTHS_SHOWN), to: endOfMonth(lastMonth) };
  const months = useJournalQuery(['modes-by-month', child.id, period], (db) => readModesByMonth(db, child.id, period));
  if (!months) return null;

  return (
    <ChartCard title="From listening to reading" aside={isEarlyAccess && <Pill tone="accent">Early access</Pill>}>
      <ShiftChart months={months} sentence={describeShift(child.name, months, format)} />
      {(monthsBack > 0 || period.from > history.from) && (
        <Stepper
          label={formatMonths(period, format)}
          unit={`${MONTHS_SHOWN} months`}
          onPrevious={period.from > history.from ? () => setMonthsBack(monthsBack + MONTHS_SHOWN) : undefined}
          onNext={monthsBack > 0 ? () => setMonthsBack(monthsBack - MONTHS_SHOWN) : undefined}
        />
      )}
    </ChartCard>
  );
}

function describeShift(name: string, months: ModeMonth[], format: Format): string {
  const [first, ...later] = months.filter(({ minutes }) => minutes > 0);
  if (!first) return `Say how you read in a check-in, and watch ${name} take over the reading, month by month.`;

  const last = later.at(-1) ?? first;
  const latest = `In ${formatMonthAndYear(last.month, format)}, ${name} did ${last.ownPercent}% of the reading`;
  // A dip goes unremarked: being read to is no step back.
  if (last.ownPercent <= first.ownPercent) return `${latest}.`;
  return `${latest}, up from ${first.ownPercent}% in ${formatMonthAndYear(first.month, format)}.`;
}

function ShiftChart({ months, sentence }: { months: ModeMonth[]; sentence: string }): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const colorOf = (mode: ReadingMode): string => seriesColor(colors, MODE_SERIES[mode]);

  // Reversed, so that reading alone grows up from the foot.
  const bars = months.map(({ month, minutes, shares }) => ({
    name: formatMonthAndYear(month, format),
    valueText: formatMinutes(minutes),
    spokenDetail: shares.map(({ mode, percent }) => `${MODE_LABELS[mode]} ${percent}%`).join(', '),
    label: format.month(month).charAt(0),
    parts: shares.map(({ percent }) => percent).reverse(),
  }));
  const latest = months.findLast(({ minutes }) => minutes > 0);

  return (
    <>
      <Text style={styles.sentence}>{sentence}</Text>
      {latest && (
        <BarChart
          sentence={`Ways of reading by month: ${sentence}`}
          note="Share of each month’s minutes"
          bars={bars}
          scale={PERCENT_SCALE}
          partColors={READING_MODES.map(colorOf).reverse()}
          legend={(chosen) => {
            const { month, shares } = months.find((_, index) => bars[index] === chosen) ?? latest;
            return (
              <Column gap="xs" style={styles.legend}>
                <Text variant="label">{formatMonthAndYear(month, format)}</Text>
                {shares.map(({ mode, percent }) => (
                  <LegendRow key={mode} color={colorOf(mode)} name={MODE_LABELS[mode]} percent={percent} />
                ))}
              </Column>
            );
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sentence: { paddingTop: SPACE.sm },
  legend: { paddingTop: SPACE.md, paddingBottom: SPACE.sm },
});
