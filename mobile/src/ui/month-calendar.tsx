import { addDays, eachDay, startOfWeek, type Day } from '@journal/domain/days';
import { addMonths, endOfMonth, startOfMonth } from '@journal/domain/months';
import { chunk } from 'es-toolkit/array';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../journal/today.ts';
import { useServices } from '../services.ts';
import { GridText } from './grid-text.tsx';
import { Column, Row } from './layout.tsx';
import { formatMonthAndYear } from './period-words.ts';
import { Stepper } from './stepper.tsx';
import { RADIUS, useColors } from './theme.ts';
import { useFormat } from './use-format.ts';

/** A disc that is filled, ringed, plain or absent. `spoken` follows the date for a screen reader: "met, 25 min". */
export type DayMark = { look: 'full' | 'partial' | 'empty' | 'outside'; spoken: string };

type Props = { from: Day; to: Day; markOf: (day: Day) => DayMark };

/** The months between two days, one at a time. It opens on the one nearest today. */
export function MonthCalendar({ from, to, markOf }: Props): ReactNode {
  const { firstWeekday } = useServices().locale();
  const format = useFormat();
  const [wantedDay, setWantedDay] = useState(useToday());

  const month = startOfMonth(clampDay(wantedDay, from, to));
  const firstCell = startOfWeek(month, firstWeekday);
  const lastCell = addDays(startOfWeek(endOfMonth(month), firstWeekday), 6);

  return (
    <Column gap="xs">
      <Stepper
        label={formatMonthAndYear(month, format)}
        unit="month"
        onPrevious={month > from ? () => setWantedDay(addMonths(month, -1)) : undefined}
        onNext={endOfMonth(month) < to ? () => setWantedDay(addMonths(month, 1)) : undefined}
      />
      <Row aria-hidden>
        {eachDay(firstCell, addDays(firstCell, 6)).map((day) => (
          <GridText key={day} variant="caption" tone="muted" centered style={styles.cell}>
            {format.weekday(day).charAt(0)}
          </GridText>
        ))}
      </Row>
      {chunk(eachDay(firstCell, lastCell), 7).map((week) => (
        <Row key={week[0]}>
          {week.map((day) => (
            <View key={day} style={styles.cell}>
              {startOfMonth(day) === month && <DayDisc day={day} mark={markOf(day)} />}
            </View>
          ))}
        </Row>
      ))}
    </Column>
  );
}

function clampDay(day: Day, from: Day, to: Day): Day {
  if (day < from) return from;
  return day > to ? to : day;
}

const TONES = { full: 'onPrimary', partial: 'text', empty: 'text', outside: 'muted' } as const;

function DayDisc({ day, mark }: { day: Day; mark: DayMark }): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const isToday = day === useToday();

  const look = {
    full: { backgroundColor: colors.series[0] },
    partial: { borderWidth: 2, borderColor: colors.growth },
    empty: { backgroundColor: colors.sunken },
    outside: {},
  }[mark.look];

  return (
    <View
      accessible
      role="img"
      aria-label={`${isToday ? 'Today' : format.shortDate(day)}, ${mark.spoken}`}
      style={[styles.disc, look]}
    >
      <GridText variant={isToday ? 'label' : 'caption'} tone={TONES[mark.look]} style={isToday && styles.today}>
        {Number(day.slice(8))}
      </GridText>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center' },
  disc: { minWidth: 33, minHeight: 33, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  today: { textDecorationLine: 'underline' },
});
