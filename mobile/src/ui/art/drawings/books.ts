import type { Paint } from '../art-colors.ts';
import { fill, line, onBothSides, place, type Group, type Placement } from '../drawing.ts';
import { box } from './paths.ts';

/** Lies open, 140 units wide, with the foot of its spine on the origin. */
export function openBook(at: Placement, cover: Paint): Group {
  const half = [
    fill(cover, 'M-1 -20L62 -28L71 -3Q72 0 68 0Q34 -4 9 1Q5 4 -1 4Z'),
    fill('paperShade', 'M-0.5 -24L59 -32L66 -5Q28 -11 -0.5 -1Z'),
    fill('paper', 'M0 -27C14 -39 36 -39 56 -35L63 -11C38 -16 14 -14 0.6 -3Z'),
    line('paperShade', 1.5, 'M10 -26Q26 -34 49 -29.5M10.5 -20.5Q27 -28.5 51 -24M11 -15Q22 -21 38 -20.3'),
  ];
  return place(at, ...onBothSides(...half));
}

/** Lies flat with its spine towards us, 14 units thick, centred above the origin. */
export function lyingBook(at: Placement, length: number, cover: Paint): Group {
  const end = length / 2;
  return place(
    at,
    fill(cover, box(-end, -14, length, 14, 3)),
    line('honeyPale', 1.5, `M${6 - end} -11.5v9M${end - 6} -11.5v9M${-end / 3} -7H${end / 3}`),
  );
}

/** Stands on the origin, 14 units thick. */
export function standingBook(at: Placement, height: number, cover: Paint): Group {
  return place(at, lyingBook({ x: -7, y: -height / 2, rotate: 90 }, height, cover));
}
