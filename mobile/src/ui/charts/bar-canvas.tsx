import { Paint } from '@shopify/react-native-skia';
import { zipObject } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { CartesianChart, StackedBar } from 'victory-native';
import { useColors } from '../theme.ts';
import { PLOT_HEIGHT, type Bar } from './bar.ts';

type Props = { bars: readonly Bar[]; colors: string[]; top: number; chosen: Bar | undefined; width: number };

const MOST_BAR_WIDTH = 28;
const ROUND_TOP = { topLeft: 7, topRight: 7 };

/** The bars and the grid. The words around them are native text, which follows the phone's text size. */
export function BarCanvas({ bars, colors, top, chosen, width }: Props): ReactNode {
  const { sunken, surface } = useColors();
  const partKeys = colors.map((_, part) => `part${part}`);

  // From 0 to 1, because Victory rounds a range's ends, which would part the bars from the axis's labels.
  const fractions = bars.map((bar, index): Record<string, number> => {
    const parts = bar.parts.map((value) => value / top);
    return { index, ...zipObject(partKeys, parts) };
  });

  return (
    <CartesianChart
      explicitSize={{ width, height: PLOT_HEIGHT }}
      data={fractions}
      xKey="index"
      yKeys={partKeys}
      domain={{ x: [-0.5, bars.length - 0.5], y: [0, 1] }}
      padding={{ top: 1, bottom: 1 }}
      yAxis={[{ tickValues: [0, 0.5, 1], lineColor: sunken, lineWidth: 1 }]}
    >
      {({ points, chartBounds }) => (
        <StackedBar
          points={partKeys.map((key) => points[key] ?? [])}
          chartBounds={chartBounds}
          colors={colors}
          barWidth={Math.min(MOST_BAR_WIDTH, (0.7 * width) / bars.length)}
          barOptions={({ isTop, datumIndex }) => ({
            color: bars[datumIndex]?.color,
            roundedCorners: isTop ? ROUND_TOP : undefined,
            opacity: chosen && chosen !== bars[datumIndex] ? 0.35 : 1,
            // The colours are close in lightness, so a gap tells them apart.
            children: colors.length > 1 && <Paint style="stroke" strokeWidth={1.5} color={surface} />,
          })}
        />
      )}
    </CartesianChart>
  );
}
