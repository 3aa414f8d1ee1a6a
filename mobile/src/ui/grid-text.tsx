import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Text } from './text.tsx';
import { TYPE } from './theme.ts';

const MOST_SCALE = 1.35;

export function useGridType(): { fontSize: number; lineHeight: number } {
  const scale = Math.min(MOST_SCALE, useWindowDimensions().fontScale);
  return { fontSize: TYPE.caption.fontSize * scale, lineHeight: TYPE.caption.lineHeight * scale };
}

type Props = ComponentProps<typeof Text> & { variant: 'caption' | 'label' };

/**
 * Small text in a calendar or a chart. Their columns cannot stack, so it stops growing before its neighbours touch.
 * It is scaled here because Android's maxFontSizeMultiplier does not cap the line height.
 */
export function GridText({ style, ...props }: Props): ReactNode {
  return <Text allowFontScaling={false} style={[useGridType(), style]} {...props} />;
}
