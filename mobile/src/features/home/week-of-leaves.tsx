import type { Day } from '@journal/domain/days';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../journal/today.ts';
import { line, place, type Drawing } from '../../ui/art/drawing.ts';
import { leaf, LEAF_OUTLINE } from '../../ui/art/drawings/garden.ts';
import { Picture } from '../../ui/art/picture.tsx';
import { GridText } from '../../ui/grid-text.tsx';
import { Row } from '../../ui/layout.tsx';
import { RADIUS, SPACE, useColors } from '../../ui/theme.ts';
import { useFormat } from '../../ui/use-format.ts';

const LEAF_PLACE = { x: 13, y: 42, rotate: 24 };
const GREEN_LEAF: Drawing = { width: 44, height: 46, parts: [leaf(LEAF_PLACE)] };
const EMPTY_LEAF: Drawing = { ...GREEN_LEAF, parts: [place(LEAF_PLACE, line('unearnedMark', 2, LEAF_OUTLINE))] };

/** A green leaf for each day of the week that has a check-in. */
export function WeekOfLeaves({ week, readDays }: { week: Day[]; readDays: Day[] }): ReactNode {
  const today = useToday();
  const format = useFormat();
  const colors = useColors();

  return (
    <Row style={styles.week}>
      {week.map((day) => (
        <View key={day} style={[styles.day, day === today && { backgroundColor: colors.sunken }]}>
          <Picture drawing={readDays.includes(day) ? GREEN_LEAF : EMPTY_LEAF} width={24} />
          <GridText variant={day === today ? 'label' : 'caption'} tone={day === today ? 'text' : 'muted'}>
            {format.weekday(day).charAt(0)}
          </GridText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  week: { flexGrow: 1, justifyContent: 'space-between' },
  day: { alignItems: 'center', paddingTop: SPACE.xs, paddingBottom: 2, borderRadius: RADIUS.pill },
});
