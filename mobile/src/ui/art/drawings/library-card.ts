import type { Paint } from '../art-colors.ts';
import { fill, line, place, type Group, type Placement } from '../drawing.ts';
import { lyingBook, openBook, standingBook } from './books.ts';
import { cardDesign } from './card-design.ts';
import { apple, bird, pottedSeedling } from './garden.ts';
import { circle, sparkle, star } from './paths.ts';

function pennant(at: Placement, cloth: Paint): Group {
  return place(at, fill(cloth, 'M-11 0H11L0 25Z'), fill('paper', star(0, 8.5, 3.8)));
}

const SWAG = [
  pennant({ x: 22, y: 14.5, rotate: 20 }, 'clay'),
  pennant({ x: 51, y: 22.4, rotate: 10 }, 'honey'),
  pennant({ x: 80, y: 25 }, 'leaf'),
  pennant({ x: 109, y: 22.4, rotate: -10 }, 'blue'),
  pennant({ x: 138, y: 14.5, rotate: -20 }, 'plum'),
  line('wood', 1.3, 'M0 5Q80 45 160 5'),
  fill('honey', sparkle(80, 11, 4)),
];

const TOP = [...SWAG, place({ x: 160 }, ...SWAG), fill('honeyDeep', circle(160, 5, 2.8))];

const BOTTOM = [
  standingBook({ x: 15, y: 57 }, 52, 'leafDeep'),
  standingBook({ x: 29.5, y: 57 }, 44, 'clay'),
  standingBook({ x: 44, y: 57 }, 48, 'honeyDeep'),
  standingBook({ x: 69, y: 55.5, rotate: -18 }, 40, 'blue'),
  pottedSeedling({ x: 98, y: 57, scale: 0.68 }),
  openBook({ x: 158, y: 55.5, scale: 0.5 }, 'clayDeep'),
  lyingBook({ x: 244, y: 57, scale: 0.8 }, 62, 'blueDeep'),
  lyingBook({ x: 246, y: 45.8, scale: 0.8 }, 52, 'clay'),
  bird({ x: 246, y: 34.6, mirror: true }),
  apple({ x: 207, y: 45, scale: 0.9 }, 'honey'),
  standingBook({ x: 281, y: 57 }, 42, 'leaf'),
  standingBook({ x: 295.5, y: 57 }, 52, 'plum'),
  standingBook({ x: 308.5, y: 57, scale: 0.8 }, 58, 'honeyDeep'),
  fill('wood', 'M-1 57H321V69H-1Z'),
  fill('woodPale', 'M-1 57H321V61H-1Z'),
];

export const LIBRARY = cardDesign('wall', TOP, BOTTOM);
