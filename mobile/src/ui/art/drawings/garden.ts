// A motif's origin is its foot or its stalk, so that it is placed by that point and grows from there.
import type { Paint } from '../art-colors.ts';
import { fill, line, place, type Group, type Placement } from '../drawing.ts';
import { circle, oval } from './paths.ts';

export const LEAF_OUTLINE = 'M0 0C-16 -6 -17 -27 0 -42C17 -27 16 -6 0 0Z';

export function leaf(at: Placement, lit: Paint = 'leafLight', shaded: Paint = 'leaf'): Group {
  return place(
    at,
    fill(lit, LEAF_OUTLINE),
    fill(shaded, 'M0 -42C17 -27 16 -6 0 0Z'),
    line('leafPale', 0.9, 'M0 -2V-33M0 -8L-7 -15M0 -12L7 -19M0 -18L-5.5 -24M0 -22L4.5 -27'),
  );
}

export function flower(at: Placement, petals: Paint): Group {
  return place(
    at,
    line('leaf', 1.6, 'M0 0Q-2 -8 0 -16'),
    fill('leaf', 'M-1 -2Q0 -9 7 -9Q6 -2 -1 -2Z'),
    fill(
      petals,
      circle(0, -22, 2.9),
      circle(3.8, -19.2, 2.9),
      circle(2.4, -14.8, 2.9),
      circle(-2.4, -14.8, 2.9),
      circle(-3.8, -19.2, 2.9),
    ),
    fill('honey', circle(0, -18, 2.3)),
  );
}

export function tuft(at: Placement, paint: Paint = 'leaf'): Group {
  return place(at, fill(paint, 'M-3 0Q-4 -5 -8 -8Q-3 -8 -1.5 -4Q-2 -9 1 -13Q2.5 -8 2 -4Q4 -8 8 -8Q4 -5 3.5 0Z'));
}

export function toadstool(at: Placement): Group {
  return place(
    at,
    fill('paper', 'M-2.5 -9H2.5L3.5 -1Q0 1.5 -3.5 -1Z'),
    fill('clay', 'M-10 -9C-9 -20 9 -20 10 -9Q0 -5 -10 -9Z'),
    fill('paper', circle(-4.5, -11.5, 1.4), circle(0.5, -14.2, 1.5), circle(5, -10.8, 1.2)),
  );
}

export function apple(at: Placement, paint: Paint): Group {
  return place(
    at,
    fill(paint, 'M0 2C7 -2 10 8 4 12.5Q2 14 0 13Q-2 14 -4 12.5C-10 8 -7 -2 0 2Z'),
    line('honeyPale', 1.2, 'M-4 7Q-4.2 4.5 -2.5 4'),
    line('soilDeep', 1.2, 'M0 2.5Q0 0 1.5 -1.5'),
  );
}

export function bird(at: Placement): Group {
  return place(
    at,
    line('woodDeep', 1, 'M-1.5 0V-4M2 0V-4'),
    fill('honeyDeep', 'M9 -17L14.5 -15L9 -13Z'),
    fill('blue', 'M-15 -15Q-7 -11 -2 -15C-1 -23 10 -22 10 -14C11 -1 -11 3 -15 -15Z'),
    fill('blush', 'M10 -13C10 -6 4 -3 -1 -3C1 -9 5 -13 10 -13Z'),
    fill('blueDeep', 'M-9 -11Q-3 -12 2 -12C1 -5 -6 -5 -9 -11Z'),
    fill('ink', circle(6, -16.3, 1.1)),
  );
}

export function ladybird(at: Placement): Group {
  return place(
    at,
    fill('ink', circle(6, -2.8, 2.8)),
    fill('clay', 'M-7 0C-7 -10 6 -10 6 0Z'),
    fill('ink', circle(-3.6, -2.4, 1.1), circle(-0.4, -5, 1.1), circle(2.4, -2.2, 1.1)),
    fill('paper', circle(7, -3.3, 0.8)),
  );
}

export function butterfly(at: Placement): Group {
  return place(
    at,
    fill('honey', oval(-4, 3.5, 3.8, 3.6), oval(4, 3.5, 3.8, 3.6)),
    fill('clay', 'M0 1C-14 3 -12 -15 0 -2C12 -15 14 3 0 1Z'),
    line('woodDeep', 1.6, 'M0 -4V5'),
    line('woodDeep', 0.5, 'M0 -4Q-0.5 -7.5 -2.5 -9M0 -4Q0.5 -7.5 2.5 -9'),
  );
}

export function seedling(at: Placement): Group {
  return place(
    at,
    line('leaf', 2.4, 'M0 -1Q-2 -9 2 -17M0 -10L-3 -14'),
    leaf({ x: -2, y: -13, rotate: -58, scale: 0.48 }),
    leaf({ x: 1, y: -16, rotate: 46, scale: 0.58 }),
  );
}

export function pottedSeedling(at: Placement): Group {
  return place(
    at,
    seedling({ y: -20 }),
    fill('clay', 'M-11 -18H11L8.5 -2Q8 0 6 0H-6Q-8 0 -8.5 -2Z'),
    line('clayDeep', 6, 'M-10.5 -19H10.5'),
  );
}
