import { fill, line, onBothSides, place, type Drawing, type Part } from '../../mobile/src/ui/art/drawing.ts';
import { leaf, LEAF_OUTLINE } from '../../mobile/src/ui/art/drawings/garden.ts';
import { circle } from '../../mobile/src/ui/art/drawings/paths.ts';

const PAGE = 'M1.2 23C10 14 24 13 35 15.5L39 31C25 28 12 30 1.2 37Z';
const COVER = 'M0 42C12 35 26 33.5 41 36.5';
const STEM = 'M0 23C-2 12 -1.5 2 2.5 -7M-0.8 6Q-2 1 -5 -1';
const LEAVES = [
  { x: -3, y: 0.5, rotate: -52, scale: 0.68 },
  { x: 1.5, y: -4.5, rotate: 40, scale: 0.82 },
];

/** A sprout rising from an open book, before the sun. */
export const EMBLEM = [
  fill('honey', circle(0, -8, 36)),
  fill('honeyPale', circle(0, -8, 29)),
  line('leafDeep', 3.4, STEM),
  ...LEAVES.map((at) => leaf(at, 'leaf', 'leafDeep')),
  ...onBothSides(fill('paperShade', 'M-0.2 23.5L10 19L37 19L41 36L20 35L-0.2 42Z'), fill('paper', PAGE)),
  ...onBothSides(line('clay', 3.6, COVER)),
];

/** The same in one colour, for places where the system keeps only the shape. */
export const SILHOUETTE = [
  line('paper', 4.5, STEM),
  ...LEAVES.map((at) => place({ ...at, scale: at.scale * 1.3 }, fill('paper', LEAF_OUTLINE))),
  ...onBothSides(fill('paper', PAGE), line('paper', 3.6, COVER)),
];

/** At a scale of 1 the emblem fills nine tenths of the square. */
export function centred(parts: Part[], scale: number): Drawing {
  return { width: 100, height: 100, parts: [place({ x: 50, y: 50, scale }, ...parts)] };
}
