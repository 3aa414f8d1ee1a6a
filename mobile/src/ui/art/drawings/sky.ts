import type { Paint } from '../art-colors.ts';
import { fill, line, place, type Group, type Placement } from '../drawing.ts';
import { circle } from './paths.ts';

export function sun(at: Placement): Group {
  return place(
    at,
    fill('honey', circle(0, 0, 9)),
    line('honey', 2, 'M0 -13V-16M0 13V16M-13 0H-16M13 0H16M9 -9l2.3 -2.3M9 9l2.3 2.3M-9 9l-2.3 2.3M-9 -9l-2.3 -2.3'),
  );
}

export function crescent(at: Placement): Group {
  return place(at, fill('honeyPale', 'M1 -12A10 10 0 0 0 11 5A12 12 0 1 1 1 -12Z'));
}

export function sunOrMoon(at: Placement): Group {
  return place(at, sun({ only: 'light' }), crescent({ only: 'dark' }));
}

export function cloud(at: Placement, paint: Paint = 'paper'): Group {
  return place(at, fill(paint, 'M-14 0A5.5 5.5 0 0 1 -12 -11A9.5 9.5 0 0 1 6 -13A6 6 0 0 1 14 -9A4.5 4.5 0 0 1 15 0Z'));
}
