import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { DARK, LIGHT, type Palette } from './palette.ts';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;
export const RADIUS = { cover: 6, field: 16, card: 24, pill: 999 } as const;
export const TOUCH = { adult: 48, child: 64 } as const;

export const FONT = {
  regular: 'Nunito_600SemiBold',
  bold: 'Nunito_800ExtraBold',
  serif: 'Literata_400Regular',
  serifBold: 'Literata_600SemiBold',
} as const;

export const TYPE = {
  timer: { fontFamily: FONT.bold, fontSize: 56, lineHeight: 68 },
  title: { fontFamily: FONT.serifBold, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: FONT.serifBold, fontSize: 22, lineHeight: 30 },
  subheading: { fontFamily: FONT.serifBold, fontSize: 19, lineHeight: 26 },
  figure: { fontFamily: FONT.bold, fontSize: 22, lineHeight: 28 },
  excerpt: { fontFamily: FONT.serif, fontSize: 19, lineHeight: 29 },
  body: { fontFamily: FONT.regular, fontSize: 17, lineHeight: 24 },
  strong: { fontFamily: FONT.bold, fontSize: 17, lineHeight: 24 },
  caption: { fontFamily: FONT.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONT.bold, fontSize: 14, lineHeight: 20 },
} as const;

/** Without a line height, which pushes an iOS text input's text off centre. */
export const INPUT_TYPE = { fontFamily: TYPE.body.fontFamily, fontSize: TYPE.body.fontSize } as const;

/** True under a screen that is dark by day too. */
export const AlwaysDarkContext = createContext(false);

export function useIsDark(): boolean {
  const isAlwaysDark = use(AlwaysDarkContext);
  return useColorScheme() === 'dark' || isAlwaysDark;
}

export function useColors(): Palette {
  return useIsDark() ? DARK : LIGHT;
}
