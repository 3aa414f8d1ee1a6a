import { WEEKS_PER_PAGE } from '@journal/domain/stats/pages';
import { averageMinutes, type Period } from '@journal/domain/stats/periods';
import { plural } from '@journal/domain/text';
import { compact } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card.tsx';
import { BarChart } from '../../ui/charts/bar-chart.tsx';
import { minutesBar } from '../../ui/charts/period-bars.ts';
import { minutesScale } from '../../ui/charts/scales.ts';
import { ChipTrack } from '../../ui/chip-track.tsx';
import { formatMinutes } from '../../ui/format.ts';
import { Column } from '../../ui/layout.tsx';
import { Stepper } from '../../ui/stepper.tsx';
import { Text } from '../../ui/text.tsx';
import { useFormat } from '../../ui/use-format.ts';
import type { Overview } from './overview.ts';
import type { Paging } from './use-overview.ts';
import { describeTotal, namePage } from './words.ts';

const UNITS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;

const STEP_NAMES = { day: 'week', week: `${WEEKS_PER_PAGE} weeks`, month: 'year' };
const QUIET_NOTE = 'A quiet stretch between stories';

type Props = { overview: Overview; history: Period; paging: Paging };

export function MinutesCard({ overview, history, paging }: Props): ReactNode {
  const format = useFormat();
  const { page, parts, totalMin, bookCount } = overview;
  const { chooseUnit, ...steps } = paging;

  const total = describeTotal(totalMin, page, history.to);
  const average = `About ${formatMinutes(averageMinutes(parts, history))} a ${page.unit}`;
  const note = totalMin > 0 ? compact([average, bookCount > 0 && plural(bookCount, 'book')]).join(' · ') : QUIET_NOTE;

  return (
    <Card>
      <Column>
        <Text variant="figure" role="heading">
          {total}
        </Text>
        <BarChart
          sentence={`Minutes by ${page.unit}: ${total}, ${note}`}
          note={note}
          bars={parts.map((part) => minutesBar(part, page.unit, format, history.to))}
          scale={minutesScale(parts.map(({ minutes }) => minutes))}
        />
      </Column>
      <Column>
        <Stepper label={namePage(page, format)} unit={STEP_NAMES[page.unit]} {...steps} />
        <ChipTrack choices={UNITS} chosen={page.unit} onChoose={chooseUnit} />
      </Column>
    </Card>
  );
}
