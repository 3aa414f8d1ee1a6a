import type { ReactNode } from 'react';
import { Text as NativeText, useWindowDimensions, type TextProps } from 'react-native';
import { TYPE, useColors } from './theme.ts';

export type Tone = 'text' | 'muted' | 'primary' | 'onPrimary' | 'accent' | 'danger';

type Props = TextProps & { variant?: keyof typeof TYPE; tone?: Tone; centered?: boolean };

/** `numberOfLines` counts at the usual text size. Larger text gets more lines, so that it shows as many words. */
export function Text({ variant = 'body', tone = 'text', centered, numberOfLines, style, ...props }: Props): ReactNode {
  const color = useColors()[tone];
  const fontScale = Math.max(1, useWindowDimensions().fontScale);
  // As in the system's own type, a title grows by no more points than body text. Doubled, its words would not fit a line.
  const addedPoints = TYPE.body.fontSize * (fontScale - 1);
  const lineScale = props.adjustsFontSizeToFit ? 1 : fontScale;

  return (
    <NativeText
      maxFontSizeMultiplier={1 + addedPoints / TYPE[variant].fontSize}
      numberOfLines={numberOfLines && Math.round(numberOfLines * lineScale)}
      style={[TYPE[variant], { color }, centered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
