import { upperFirst } from 'es-toolkit/string';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Pie, PolarChart } from 'victory-native';
import { Column, Row } from '../../ui/layout.tsx';
import { seriesColor } from '../../ui/palette.ts';
import { Text } from '../../ui/text.tsx';
import { SPACE, useColors } from '../../ui/theme.ts';
import { useFormat } from '../../ui/use-format.ts';
import { CardNote, ChartCard } from './chart-card.tsx';
import { LegendRow } from './legend-row.tsx';
import type { Overview } from './overview.ts';
import { namePage } from './words.ts';

type Slice = { name: string; minutes: number; color: string };

const DONUT_SIZE = 132;
/** At the usual text size. With less room the legend goes under the donut. */
const LEAST_LEGEND_WIDTH = 140;

export function TagsCard({ overview }: { overview: Overview }): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const { fontScale } = useWindowDimensions();

  const hasTags = overview.tags.some(({ kind }) => kind === 'tag');
  const untaggedColor = hasTags ? colors.outline : colors.sunken;
  const slices = overview.tags.map((tag, index) => ({
    ...tag,
    name: upperFirst(tag.name),
    color: tag.kind === 'untagged' ? untaggedColor : seriesColor(colors, index),
  }));
  const shares = slices.map(({ name, percent }) => `${name} ${percent}%`).join(', ');
  const emptyRing = { name: 'Nothing', minutes: 1, color: colors.sunken };

  return (
    <ChartCard title="Kinds of books">
      <CardNote>{`Minutes by tag · ${namePage(overview.page, format)}`}</CardNote>
      <Row wrap centered accessible role="img" aria-label={`Minutes by tag: ${shares || 'none'}`} style={styles.chart}>
        <Donut slices={slices.length > 0 ? slices : [emptyRing]} />
        <Column gap="xs" style={[styles.legend, { flexBasis: LEAST_LEGEND_WIDTH * fontScale }]}>
          {slices.map(({ color, name, percent }) => (
            <LegendRow key={color} color={color} name={name} percent={percent} />
          ))}
          {!hasTags && (
            <Text variant="caption" tone="muted">
              Read a book with a tag, such as “animals”, and it gets a slice.
            </Text>
          )}
        </Column>
      </Row>
    </ChartCard>
  );
}

function Donut({ slices }: { slices: Slice[] }): ReactNode {
  const gap = { angularStrokeWidth: 3, angularStrokeColor: useColors().surface };

  return (
    <View style={styles.donut}>
      <PolarChart
        explicitSize={{ width: DONUT_SIZE, height: DONUT_SIZE }}
        data={slices}
        labelKey="name"
        valueKey="minutes"
        colorKey="color"
      >
        <Pie.Chart innerRadius="58%" startAngle={-90}>
          {() => (
            <>
              <Pie.Slice />
              {slices.length > 1 && <Pie.SliceAngularInset angularInset={gap} />}
            </>
          )}
        </Pie.Chart>
      </PolarChart>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACE.gutter, paddingTop: SPACE.sm },
  donut: { width: DONUT_SIZE, height: DONUT_SIZE, pointerEvents: 'none' },
  legend: { flexGrow: 1, flexShrink: 1 },
});
