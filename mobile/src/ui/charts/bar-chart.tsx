import { compact } from 'es-toolkit/array';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGridType } from '../grid-text.tsx';
import { Column, Row } from '../layout.tsx';
import { Text } from '../text.tsx';
import { RADIUS, SPACE, useColors } from '../theme.ts';
import { BarCanvas } from './bar-canvas.tsx';
import { BarFigures, BarLabels, ScaleLabels } from './bar-labels.tsx';
import { PLOT_HEIGHT, type Bar } from './bar.ts';
import type { Scale } from './scales.ts';
import { useChosenBar } from './use-chosen-bar.ts';

type Props = {
  /** What a screen reader says of the whole chart. It then steps through the bars, as through a slider. */
  sentence: string;
  /** One short line above the chart. A touched bar's value takes its place. */
  note: string;
  bars: readonly Bar[];
  scale: Scale;
  /** For bars of several parts. */
  partColors?: string[];
  legend?: (chosen: Bar | undefined) => ReactNode;
};

const SLIDER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function BarChart({ sentence, note, bars, scale, partColors, legend }: Props): ReactNode {
  const { growth } = useColors();
  const headroom = useGridType().lineHeight;
  const [width, setWidth] = useState(0);
  const slotWidth = width / bars.length;
  const { chosen, touchHandlers, step } = useChosenBar(bars, slotWidth);

  return (
    <Column
      accessible
      accessibilityRole="adjustable"
      aria-label={sentence}
      aria-valuetext={chosen && compact([chosen.name, chosen.valueText, chosen.spokenDetail]).join(', ')}
      accessibilityActions={SLIDER_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1)}
    >
      {chosen ? (
        <Callout bar={chosen} place={(bars.indexOf(chosen) + 1) / bars.length} />
      ) : (
        <Text variant="caption" tone="muted" style={styles.line}>
          {note}
        </Text>
      )}
      <Row gap="sm" style={[styles.axes, { paddingTop: headroom }]}>
        <ScaleLabels scale={scale} />
        <Column grow onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <View style={styles.touchArea} {...touchHandlers}>
            <View style={styles.plot}>
              {width > 0 && (
                <BarCanvas bars={bars} colors={partColors ?? [growth]} top={scale.top} chosen={chosen} width={width} />
              )}
              <BarFigures bars={bars} slotWidth={slotWidth} top={scale.top} />
            </View>
            <BarLabels bars={bars} slotWidth={slotWidth} />
          </View>
        </Column>
      </Row>
      {legend?.(chosen)}
    </Column>
  );
}

/** `place` runs from 0 at the left to 1 at the right, so it never leaves the card. */
function Callout({ bar, place }: { bar: Bar; place: number }): ReactNode {
  const backgroundColor = useColors().primary;

  return (
    <Row>
      <View style={{ flexGrow: place }} />
      <View style={[styles.line, styles.callout, { backgroundColor }]}>
        <Text variant="label" tone="onPrimary">
          {bar.name} · {bar.valueText}
        </Text>
      </View>
      <View style={{ flexGrow: 1 - place }} />
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { marginTop: 2, paddingVertical: SPACE.xs },
  callout: { flexShrink: 1, paddingHorizontal: SPACE.md, borderRadius: RADIUS.field },
  axes: { alignItems: 'flex-start' },
  // Victory lays a gesture view of its own over the canvas.
  touchArea: { gap: SPACE.xs, pointerEvents: 'box-only' },
  plot: { height: PLOT_HEIGHT },
});
