import { sum } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GridText, useGridType } from '../grid-text.tsx';
import { SPACE } from '../theme.ts';
import { PLOT_HEIGHT, type Bar } from './bar.ts';
import type { Scale } from './scales.ts';

type Props = { bars: readonly Bar[]; slotWidth: number };

const LETTER_WIDTH_EM = 0.6;
/** Each divides a day's hours evenly. */
const LABEL_STEPS = [1, 2, 3, 4, 6, 8, 12];

export function ScaleLabels({ scale }: { scale: Scale }): ReactNode {
  const { lineHeight } = useGridType();

  return (
    <View style={[styles.scale, { height: PLOT_HEIGHT + lineHeight, marginTop: -lineHeight / 2 }]}>
      {scale.labels.map((label) => (
        <GridText key={label} variant="caption" tone="muted">
          {label}
        </GridText>
      ))}
    </View>
  );
}

/** Under every bar, or under every few when they would touch. */
export function BarLabels({ bars, slotWidth }: Props): ReactNode {
  const height = useGridType().lineHeight;
  const neededWidth = useWidthOf(bars.map(({ label }) => label));
  const step = LABEL_STEPS.find((each) => each * slotWidth >= neededWidth) ?? bars.length;
  const width = step * slotWidth;

  return (
    <View style={{ height }}>
      {bars.map(({ name, label }, index) => {
        const left = (index + 0.5) * slotWidth - width / 2;
        return (
          index % step === 0 && (
            <GridText key={name} variant="caption" tone="muted" centered style={[styles.placed, { left, width }]}>
              {label}
            </GridText>
          )
        );
      })}
    </View>
  );
}

/** Above every bar, or above none when they would touch. */
export function BarFigures({ bars, slotWidth, top }: Props & { top: number }): ReactNode {
  const neededWidth = useWidthOf(bars.map(({ figure = '' }) => figure));
  if (neededWidth > slotWidth) return null;

  return bars.map(({ name, figure, parts }, index) => {
    const place = { left: index * slotWidth, width: slotWidth, bottom: (PLOT_HEIGHT * sum(parts)) / top };
    return (
      figure !== undefined && (
        <GridText key={name} variant="label" tone="muted" centered style={[styles.placed, place]}>
          {figure}
        </GridText>
      )
    );
  });
}

/** An estimate for the longest, with a little air. */
function useWidthOf(texts: string[]): number {
  const letterCount = Math.max(...texts.map(({ length }) => length));
  return letterCount * LETTER_WIDTH_EM * useGridType().fontSize + SPACE.xs;
}

const styles = StyleSheet.create({
  scale: { alignItems: 'flex-end', justifyContent: 'space-between' },
  placed: { position: 'absolute' },
});
