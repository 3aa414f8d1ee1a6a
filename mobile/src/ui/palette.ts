/** Paper by day. */
export const LIGHT = {
  background: '#FBF5EA',
  surface: '#FFFDF8',
  sunken: '#F1E7D6',
  text: '#33261C',
  muted: '#6B5948',
  outline: '#8F7B66',
  primary: '#2F6B45',
  onPrimary: '#FFFDF8',
  growth: '#3F8452',
  accent: '#A8481F',
  honey: '#F2B84B',
  danger: '#B02A30',
  ripple: '#33261C22',
  shadow: '#33261C29',
  /** For charts and cloth covers. `onPrimary` is legible on each. */
  series: ['#2F6B45', '#A8481F', '#35688F', '#8A6410', '#7D4B7A', '#6B5948'],
};

export type Palette = typeof LIGHT;

/** Lamplight by night. */
export const DARK: Palette = {
  background: '#16110D',
  surface: '#221A14',
  sunken: '#2F251C',
  text: '#E6D7C0',
  muted: '#B09E87',
  outline: '#85735F',
  primary: '#D39A4A',
  onPrimary: '#1E1409',
  growth: '#8DB57A',
  accent: '#E0906A',
  honey: '#B98C3E',
  danger: '#EE8F85',
  ripple: '#E6D7C022',
  shadow: '#00000066',
  series: ['#8DB57A', '#E0906A', '#86ABC6', '#CFAE5C', '#BE96BA', '#B09E87'],
};

export function seriesColor(colors: Palette, index: number): string {
  return colors.series[index % colors.series.length] ?? colors.primary;
}
