import type { Paint } from '../art-colors.ts';
import { fill, line, type Part } from '../drawing.ts';
import { star } from './paths.ts';

/** Centred on its origin, about 40 units across. */
export type Emblem = {
  painted: Part[];
  /** The same thing as a line drawing, waiting to be coloured in. */
  outline: string;
  ribbon: Paint;
};

const FLAME_EDGE =
  'M1 -22C3 -12 15 -8 15 5C15 14 8 20 0 20S-15 14 -15 5C-15 -1 -12 -7 -9 -10Q-8 -6 -6 -4C-7 -12 -4 -18 1 -22Z';
const FLAME_HEART = 'M0 0C3 4 7 6 7 11C7 18 -7 18 -7 11C-7 6 -2 5 0 0Z';

export const FLAME: Emblem = {
  painted: [
    fill('clay', FLAME_EDGE),
    fill('clayDeep', 'M1 -22C3 -12 15 -8 15 5C15 14 8 20 0 20C21 8 0 -10 1 -22Z'),
    fill('honey', FLAME_HEART),
  ],
  outline: FLAME_EDGE + 'M0 3C7 9 5 14 0 14S-7 9 0 3Z',
  ribbon: 'clay',
};

const GLASS = 'M-11 -17H11C12 -6 3 -4 3 0S12 6 11 17H-11C-12 6 -3 4 -3 0S-12 -6 -11 -17Z';
const GLASS_ENDS = 'M-13.5 -17.5H13.5M-13.5 17.5H13.5';

export const HOURGLASS: Emblem = {
  painted: [
    fill('paper', GLASS),
    fill('blue', 'M-9 -9.5H9L1 0V7Q7 10 11 16H-11Q-7 10 -1 7V0Z'),
    line('blueDeep', 2, GLASS),
    line('blueDeep', 4.5, GLASS_ENDS),
  ],
  outline: GLASS + GLASS_ENDS,
  ribbon: 'blue',
};

const BOOKMARK_EDGE = 'M-13 -15Q-13 -19 -9 -19H9Q13 -19 13 -15V20L0 11L-13 20Z';

export const BOOKMARK: Emblem = {
  painted: [
    fill('plum', BOOKMARK_EDGE),
    fill('plumDeep', 'M0 -19H9Q13 -19 13 -15V20L0 11Z'),
    fill('honeyPale', star(0, -4, 8)),
  ],
  outline: BOOKMARK_EDGE,
  ribbon: 'plum',
};

const PAGES = 'M0 -10Q8 -17 18 -14V10Q8 8 0 14Q-8 8 -18 10V-14Q-8 -17 0 -10Z';

export const BOOK: Emblem = {
  painted: [
    fill('leafDeep', 'M-22 -11H22V15Q10 13 4 17H-4Q-10 13 -22 15Z'),
    fill('paper', PAGES),
    line('leafDeep', 1.6, PAGES, 'M0 -10V14'),
    line('leafLight', 1.5, 'M4 -6q5 -3.5 10 -2.5M4 -0.5q5 -3.5 10 -2.5M4 5q5 -3.5 10 -2.5'),
    line('leafLight', 1.5, 'M-4 -6q-5 -3.5 -10 -2.5M-4 -0.5q-5 -3.5 -10 -2.5M-4 5q-5 -3.5 -10 -2.5'),
  ],
  outline: PAGES + 'M0 -10V14',
  ribbon: 'leaf',
};
