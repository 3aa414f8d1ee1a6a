import type { Paint } from '../art-colors.ts';
import { fill, line, place, type Group, type Placement } from '../drawing.ts';
import { apple } from './garden.ts';
import { puff } from './paths.ts';

const FRUIT = [
  { x: -44, y: -80 },
  { x: -24, y: -112 },
  { x: 12, y: -124 },
  { x: 3, y: -99 },
  { x: 35, y: -97 },
  { x: 47, y: -73 },
];

/** A pair of small leaves, which give a treetop its texture. */
function sprig(x: number, y: number): string {
  return `M${x} ${y}q-6 0 -6 -6q6 0 6 6Zm1.5 0q0 -6 6 -7q0 6 -6 7Z`;
}

function bough(at: Placement, paint: Paint, highlight: Paint): Group {
  return place(at, fill(paint, puff(0, -18, 27, 19, 9)), fill(highlight, sprig(-9, -22), sprig(12, -9)));
}

/** 140 units tall and 136 wide. */
export function fruitTree(at: Placement, fruit: Paint): Group {
  return place(
    at,
    place({ y: -50, growsAtMs: 120 }, fill('leafDeep', puff(0, -36, 61, 40, 14))),
    fill(
      'wood',
      'M-19 2C-8 -3 -7 -18 -8 -36C-10 -48 -22 -56 -33 -68L-28 -72C-20 -63 -11 -58 -5 -53L-4 -92H3L5 -56C13 -61 21 -66 28 -74L32 -70C22 -57 10 -50 9 -38C8 -18 9 -3 20 2Q10 4 4 1Q0 5 -5 1Q-11 4 -19 2Z',
    ),
    line('woodDeep', 1.3, 'M4 -36Q3 -26 4 -19M-3 -20Q-3 -11 -6 -5M5 -11Q6 -6 8 -3M-2 -43V-35'),
    bough({ x: -35, y: -63, rotate: -8, growsAtMs: 200 }, 'leaf', 'leafLight'),
    bough({ x: 35, y: -63, rotate: 8, mirror: true, growsAtMs: 250 }, 'leaf', 'leafLight'),
    bough({ x: -2, y: -86, scale: 1.32, growsAtMs: 300 }, 'leafLight', 'leafPale'),
    ...FRUIT.map((stalk, index) => apple({ ...stalk, growsAtMs: 420 + index * 25 }, fruit)),
  );
}

/** 140 units tall. */
export function pine(at: Placement): Group {
  return place(
    at,
    fill('woodDeep', 'M-5 -40H5L7 1H-7Z'),
    fill('leafDeep', 'M0 -96Q18 -54 42 -36Q32 -27 21 -32Q11 -24 0 -30Q-11 -24 -21 -32Q-32 -27 -42 -36Q-18 -54 0 -96Z'),
    fill('leaf', 'M0 -120Q14 -86 34 -70Q26 -62 17 -67Q9 -59 0 -65Q-9 -59 -17 -67Q-26 -62 -34 -70Q-14 -86 0 -120Z'),
    fill('leafLight', 'M0 -142Q9 -116 24 -102Q16 -95 8 -99Q0 -92 -8 -99Q-16 -95 -24 -102Q-9 -116 0 -142Z'),
    line('leafPale', 1.3, 'M-3 -118l-2 5M5 -111l2 4M-12 -81l-3 5M1 -84v6M14 -79l3 4'),
  );
}

/** 96 units tall. */
export function roundTree(at: Placement, lit: Paint, shaded: Paint, highlight: Paint): Group {
  return place(
    at,
    fill(shaded, puff(0, -58, 29, 33, 11)),
    fill(lit, puff(-3, -63, 24, 27, 9)),
    fill(highlight, sprig(-8, -76), sprig(11, -68), sprig(-17, -59)),
    fill('wood', 'M-6 1Q-2 -20 -1 -64H1Q2 -20 6 1Z'),
    line('wood', 2.2, 'M0 -32Q-9 -37 -12 -47M0 -41Q8 -45 11 -55'),
  );
}
