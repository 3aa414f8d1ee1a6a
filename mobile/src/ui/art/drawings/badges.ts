import type { Paint } from '../art-colors.ts';
import { fill, line, onBothSides, place, type Drawing, type Group, type Part } from '../drawing.ts';
import { BOOK, BOOKMARK, FLAME, HOURGLASS, type Emblem } from './badge-emblems.ts';
import { LEAF_OUTLINE } from './garden.ts';
import { circle, dashedRing, puff, sparkle, star } from './paths.ts';

export type BadgeKind = 'streak' | 'time' | 'excerpts' | 'check-ins';
export type BadgeRank = 1 | 2 | 3;

const EMBLEMS: Record<BadgeKind, Emblem> = { streak: FLAME, time: HOURGLASS, excerpts: BOOKMARK, 'check-ins': BOOK };

const COIN = [fill('honeyDeep', circle(0, 2, 42)), fill('honey', circle(0, -0.5, 41.5))];
const ROSETTE = [fill('honeyDeep', puff(0, 2, 40, 40, 16)), fill('honey', puff(0, -0.5, 39.5, 39.5, 16))];

const LAUREL_LEAVES = [
  { x: 30, y: 34, rotate: 88 },
  { x: 37, y: 26, rotate: 68 },
  { x: 42, y: 16, rotate: 50 },
  { x: 44, y: 5, rotate: 35 },
  { x: 44, y: -6, rotate: 20 },
  { x: 41, y: -17, rotate: 6 },
];

const LAUREL = place(
  { growsAtMs: 300 },
  ...onBothSides(
    ...LAUREL_LEAVES.map((at, index) =>
      place({ ...at, scale: 0.48 }, fill(index % 2 === 0 ? 'leaf' : 'leafLight', LEAF_OUTLINE)),
    ),
  ),
);

const CROWN_EDGE = 'M-13 0L-18 -18L-8 -11L0 -22L8 -11L18 -18L13 0Q0 -3 -13 0Z';
const CROWN = place(
  { y: -35, growsAtMs: 440 },
  fill('honeyPale', CROWN_EDGE),
  line('honeyDeep', 2.2, CROWN_EDGE),
  fill('clay', circle(0, -8.5, 2.8)),
);

const GLINTS = place({ growsAtMs: 500 }, fill('honey', sparkle(-43, -45, 7), sparkle(44, -47, 5)));

function ribbons(paint: Paint): Group {
  const tail = place(
    { rotate: -22 },
    fill(paint, 'M-10 10H10V61L0 55L-10 61Z'),
    line('honeyPale', 1, 'M-6 30V55M6 30V55'),
  );
  return place({ y: -2, growsAtMs: 240 }, ...onBothSides(tail));
}

function face(emblem: Emblem): Part[] {
  return [
    fill('honeyDeep', circle(0, -0.5, 33)),
    fill('honeyPale', circle(0, 0.3, 31.2)),
    line('honeyPale', 2, 'M-35 -13A37.3 37.3 0 0 1 -23 -30'),
    place({ scale: 1.06, growsAtMs: 160 }, ...emblem.painted),
  ];
}

/** A plain coin, then a rosette with ribbons, then a crowned rosette in a laurel wreath. */
function medallion(emblem: Emblem, rank: BadgeRank): Part[] {
  const medal = place({ growsAtMs: 0 }, ...(rank === 1 ? COIN : ROSETTE), ...face(emblem));
  if (rank === 1) return [place({ scale: 1.08 }, medal)];
  if (rank === 2) return [ribbons(emblem.ribbon), place({ y: -7, scale: 1.08 }, medal)];
  return [GLINTS, ribbons(emblem.ribbon), LAUREL, medal, CROWN];
}

/** With a small star for each rank, which tells two unearned badges of one kind apart. */
function emptyPlace(emblem: Emblem, rank: BadgeRank): Part[] {
  const stars = Array.from({ length: rank }, (_, index) => star(11 * index - 5.5 * (rank - 1), 28, 4.5));
  return [
    fill('unearned', circle(0, 0, 45)),
    line('unearnedMark', 2.2, dashedRing(45, 20)),
    place({ y: -5 }, line('unearnedMark', 2.8, emblem.outline)),
    fill('unearnedMark', ...stars),
  ];
}

export function badgeDrawing(kind: BadgeKind, rank: BadgeRank, earned: boolean): Drawing {
  const parts = earned ? medallion(EMBLEMS[kind], rank) : emptyPlace(EMBLEMS[kind], rank);
  return { width: 124, height: 124, parts: [place({ x: 62, y: 62 }, ...parts)] };
}
