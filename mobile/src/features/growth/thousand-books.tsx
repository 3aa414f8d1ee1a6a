import { plural } from '@journal/domain/text';
import { clamp } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { Column } from '../../ui/layout.tsx';
import { seriesColor } from '../../ui/palette.ts';
import { Text } from '../../ui/text.tsx';
import { RADIUS, SPACE, useColors } from '../../ui/theme.ts';

/** As in libraries' "1,000 books before kindergarten" programmes. */
const BOOKS_GOAL = 1_000;
const SPINE_HEIGHTS = [40, 46, 36, 43, 48, 38, 44, 35, 47, 41, 37, 45, 48, 39, 43, 36, 46, 40, 44, 48];
const BOOKS_PER_SPINE = BOOKS_GOAL / SPINE_HEIGHTS.length;

/** A shelf whose spines are coloured in as books are read to the end. */
export function ThousandBooks({ count }: { count: number }): ReactNode {
  const colors = useColors();
  const goal = plural(BOOKS_GOAL, 'book');
  const figure =
    count < BOOKS_GOAL ? `${count.toLocaleString('en')} of ${goal}` : `${plural(count, 'book')}, and counting`;

  return (
    <Card accessible>
      <Column>
        <Text variant="figure">{figure}</Text>
        <Text variant="caption" tone="muted">
          Each book read to the end counts, re-reads too.
        </Text>
      </Column>
      <Column aria-hidden>
        <View style={styles.spines}>
          {SPINE_HEIGHTS.map((height, index) => {
            const filled = clamp(count / BOOKS_PER_SPINE - index, 0, 1);
            return (
              <View key={index} style={[styles.spine, { height, backgroundColor: colors.sunken }]}>
                <View style={{ height: height * filled, backgroundColor: seriesColor(colors, index) }} />
                <View style={[styles.bands, { borderColor: colors.surface }]} />
              </View>
            );
          })}
        </View>
        <View style={[styles.plank, { backgroundColor: colors.outline }]} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  spines: { flexDirection: 'row', alignItems: 'flex-end', gap: 2, paddingHorizontal: SPACE.xs },
  spine: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', borderRadius: 2 },
  bands: { position: 'absolute', top: 6, left: 0, right: 0, height: 5, borderTopWidth: 1, borderBottomWidth: 1 },
  plank: { height: 6, borderRadius: RADIUS.pill },
});
