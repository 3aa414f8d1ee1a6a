import { fill, place, type Drawing, type Part } from '../drawing.ts';
import { circle, oval, sparkle } from './paths.ts';

const BACKDROP = fill(
  'sky',
  'M22 104C14 58 52 14 112 12C172 10 222 42 221 96C220 146 182 170 122 170C66 170 29 148 22 104Z',
);
const STARS = place(
  { only: 'dark' },
  fill('honeyPale', sparkle(42, 72, 4), circle(62, 42, 1.1), circle(204, 70, 1.1), circle(166, 28, 0.9)),
);

export const FLOOR_SHADOW = fill('shadow', oval(121, 151, 66, 6));

/** A 4:3 vignette on a wash of sky. The floor is at y = 150. */
export function spotScene(...parts: Part[]): Drawing {
  return { width: 240, height: 180, parts: [BACKDROP, STARS, ...parts] };
}
