import type { Paint } from '../art-colors.ts';
import type { Drawing, Part } from '../drawing.ts';

/** A plain ground of any height, between two bands of ornament that keep their proportions. */
export type CardDesign = {
  ground: Paint;
  top: Drawing;
  bottom: Drawing;
};

export const TOP_BAND = { width: 320, height: 60 };
export const BOTTOM_BAND = { width: 320, height: 68 };

export function cardDesign(ground: Paint, top: Part[], bottom: Part[]): CardDesign {
  return { ground, top: { ...TOP_BAND, parts: top }, bottom: { ...BOTTOM_BAND, parts: bottom } };
}
