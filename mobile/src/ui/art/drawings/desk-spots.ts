import { fill, line, place, type Part } from '../drawing.ts';
import { lyingBook } from './books.ts';
import { bird, flower, ladybird, leaf, pottedSeedling, seedling } from './garden.ts';
import { box, circle, oval, sparkle, star } from './paths.ts';
import { sunOrMoon } from './sky.ts';
import { FLOOR_SHADOW, spotScene } from './spot-scene.ts';

function quoteMark(x: number, y: number): string {
  return `M${x} ${y}c0 -8 4 -13 11 -15l1 3q-5 2 -6 6a6 6 0 1 1 -6 6Z`;
}

export const EXCERPTS = spotScene(
  place({ x: 108, y: 92, rotate: -12 }, fill('leafLight', box(-46, -56, 88, 112, 6))),
  place(
    { x: 118, y: 92, rotate: 3 },
    fill('paperShade', box(-43, -55, 90, 116, 6)),
    fill('paper', box(-45, -58, 90, 116, 6)),
    fill('clay', quoteMark(-33, -30), quoteMark(-17, -30)),
    fill('blue', 'M20 -61H34V-28L27 -34L20 -28Z'),
    line('honey', 10, 'M-30 5H30'),
    line('paperShade', 3, 'M-31 -9H31M-31 19H24M-31 33H2'),
    line('wood', 3, 'M-29 5H-8M-2 5H10M16 5H29'),
  ),
  place(
    { x: 146, y: 138, rotate: 36 },
    fill('honeyPale', 'M-6 -15H6L0 0Z'),
    fill('ink', 'M-2.2 -5.5H2.2L0 0Z'),
    fill('blush', box(-6, -84, 12, 16, 4)),
    fill('clay', 'M-6 -72H6V-15H-6Z'),
    fill('clayDeep', 'M2 -72H6V-15H2Z'),
    fill('honey', box(-6.5, -75, 13, 6, 1)),
  ),
  fill('honey', sparkle(46, 108, 7), sparkle(182, 48, 6)),
);

export const STATS = spotScene(
  fill('shadow', oval(121, 150, 76, 6)),
  sunOrMoon({ x: 80, y: 58 }),
  lyingBook({ x: 72, y: 149 }, 44, 'clay'),
  lyingBook({ x: 120, y: 149 }, 44, 'blueDeep'),
  lyingBook({ x: 121, y: 135 }, 40, 'honeyDeep'),
  lyingBook({ x: 119, y: 121 }, 42, 'leaf'),
  lyingBook({ x: 168, y: 149 }, 44, 'leafDeep'),
  lyingBook({ x: 167, y: 135 }, 40, 'plum'),
  lyingBook({ x: 169, y: 121 }, 43, 'clay'),
  lyingBook({ x: 167, y: 107 }, 41, 'blue'),
  lyingBook({ x: 168, y: 93 }, 38, 'honeyDeep'),
  ladybird({ x: 72, y: 135, scale: 1.4 }),
  seedling({ x: 119, y: 107, scale: 0.75 }),
  seedling({ x: 167, y: 79, scale: 1.25 }),
);

const DAYS_IN_ROW = 4;
const DAYS_READ = 6;

function calendarDay(index: number): Part {
  const x = 81 + (index % DAYS_IN_ROW) * 22;
  const y = 84 + Math.floor(index / DAYS_IN_ROW) * 23;
  if (index < DAYS_READ) return leaf({ x: x - 5, y: y + 7, rotate: 36, scale: 0.44 });
  if (index === DAYS_READ) return fill('honeyDeep', star(x, y, 9));
  return fill('paperShade', circle(x, y, 5));
}

export const PLANS = spotScene(
  FLOOR_SHADOW,
  fill('paperShade', box(65, 44, 104, 107, 9)),
  fill('paper', box(62, 42, 104, 105, 9)),
  fill('clay', 'M62 67V50Q62 41 71 41H160Q169 41 169 50V67Z'),
  fill('clayDeep', circle(86, 53, 4.5), circle(144, 53, 4.5)),
  line('honey', 4.5, 'M86 52V35M144 52V35'),
  ...Array.from({ length: 3 * DAYS_IN_ROW }, (_, index) => calendarDay(index)),
  pottedSeedling({ x: 183, y: 153, scale: 1.05 }),
  bird({ x: 115, y: 41, scale: 0.95 }),
);

export const CAMERA = spotScene(
  FLOOR_SHADOW,
  fill('clay', box(72, 60, 18, 12, 3)),
  fill('leafDeep', 'M98 70L104 55Q105 52 109 52H133Q137 52 138 55L144 70Z', box(60, 67, 122, 83, 14)),
  fill('leaf', 'M60 88H182V132H60Z'),
  fill('honeyPale', box(157, 74, 16, 9, 3)),
  fill('honeyDeep', circle(121, 110, 33)),
  fill('honey', circle(121, 108, 32)),
  fill('bluePale', circle(121, 108, 25)),
  fill('soil', 'M103 125Q121 117 139 125A25 25 0 0 1 103 125Z'),
  seedling({ x: 121, y: 123, scale: 0.9 }),
  line('honey', 2.6, 'M168 57L170 46M180 60L188 51M188 70L199 67'),
  flower({ x: 49, y: 146, rotate: -8, scale: 1.3 }, 'clay'),
);
