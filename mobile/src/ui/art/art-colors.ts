export const SCHEMES = ['light', 'dark'] as const;
export type Scheme = (typeof SCHEMES)[number];

/** The paint box. Drawings name a paint, and the scheme decides whether daylight or lamplight falls on it. */
export const PAINTS = {
  sky: { light: '#F7EACB', dark: '#2D2833' },
  openSky: { light: '#FDF6E3', dark: '#1C2338' },
  hillFar: { light: '#E8E6B9', dark: '#2B3344' },
  hill: { light: '#D3DEA6', dark: '#2E4046' },
  wall: { light: '#E6F1EE', dark: '#1F2B2C' },
  shadow: { light: '#E6D2A8', dark: '#1F1B24' },
  paper: { light: '#FFFDF8', dark: '#E6D7C0' },
  paperShade: { light: '#E8D8BA', dark: '#C0AD8F' },
  ink: { light: '#33261C', dark: '#241A12' },

  leafDeep: { light: '#2A6142', dark: '#3A6145' },
  leaf: { light: '#3F8452', dark: '#568556' },
  leafLight: { light: '#72AA60', dark: '#80AA6D' },
  leafPale: { light: '#B7D38B', dark: '#B1CB92' },

  woodDeep: { light: '#6B4329', dark: '#6C4932' },
  wood: { light: '#94613B', dark: '#946947' },
  woodPale: { light: '#D09A5E', dark: '#C1925F' },
  soilDeep: { light: '#553826', dark: '#412D20' },
  soil: { light: '#704B33', dark: '#563C2B' },

  honeyDeep: { light: '#D68F28', dark: '#A8762C' },
  honey: { light: '#F2B84B', dark: '#D3A048' },
  honeyPale: { light: '#FDE5A6', dark: '#EACD8B' },
  clayDeep: { light: '#A8481F', dark: '#934528' },
  clay: { light: '#D9643A', dark: '#C46A45' },
  blush: { light: '#F2A585', dark: '#E09E80' },
  blueDeep: { light: '#2F5878', dark: '#3B5C77' },
  blue: { light: '#4C82A9', dark: '#5B85A6' },
  bluePale: { light: '#C4DEE6', dark: '#9DBBCB' },
  plumDeep: { light: '#6A3F68', dark: '#6B4B69' },
  plum: { light: '#96638F', dark: '#946F8F' },

  unearned: { light: '#F1E7D6', dark: '#2F251C' },
  unearnedMark: { light: '#8F7B66', dark: '#85735F' },
} as const satisfies Record<string, Record<Scheme, string>>;

export type Paint = keyof typeof PAINTS;

/** Each disc is a mid-tone that its animal stands out from, be the fur white or black. */
export const AVATAR_DISCS = {
  fox: { light: '#6FA9A6', dark: '#3F7472' },
  bear: { light: '#EBC06A', dark: '#A98440' },
  owl: { light: '#A5B4DC', dark: '#6C7AA3' },
  rabbit: { light: '#B9749A', dark: '#824E6C' },
  panda: { light: '#93BE7C', dark: '#5F8750' },
  frog: { light: '#EBA99B', dark: '#A0655B' },
  lion: { light: '#8CC0D6', dark: '#528399' },
  cat: { light: '#9A82BE', dark: '#675589' },
  dog: { light: '#6BA383', dark: '#467559' },
  koala: { light: '#D9825F', dark: '#9C573C' },
  penguin: { light: '#9CCFC3', dark: '#64988C' },
  tiger: { light: '#5F8DB8', dark: '#416588' },
} as const satisfies Record<string, Record<Scheme, string>>;
