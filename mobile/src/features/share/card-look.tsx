import { createContext, use, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import type { Scheme } from '../../ui/art/art-colors.ts';
import { LIGHT, type Palette } from '../../ui/palette.ts';
import type { Tone } from '../../ui/text.tsx';
import { FONT } from '../../ui/theme.ts';

/** A card is designed this wide, and every size on it is multiplied by `unit` to reach the width that it is drawn at. */
export const DESIGN_WIDTH = 320;

export type CardLook = { unit: number; scheme: Scheme; colors: Palette };

export const CardLookContext = createContext<CardLook>({ unit: 1, scheme: 'light', colors: LIGHT });

export function useCardLook(): CardLook {
  return use(CardLookContext);
}

type Props = TextProps & { size: number; font?: keyof typeof FONT; tone?: Tone; leading?: number };

/** A card is a picture: it looks the same whatever the sender's theme and text size. */
export function CardText({ size, font = 'regular', tone = 'text', leading = 1.3, style, ...props }: Props): ReactNode {
  const { unit, colors } = useCardLook();
  const fontSize = size * unit;
  const look = { fontFamily: FONT[font], fontSize, lineHeight: fontSize * leading, color: colors[tone] };

  return (
    <Text allowFontScaling={false} style={[look, { alignSelf: 'stretch', textAlign: 'center' }, style]} {...props} />
  );
}

export function CardHeading({ children }: { children: string }): ReactNode {
  return (
    <CardText size={13} font="bold" tone="accent">
      {children}
    </CardText>
  );
}
