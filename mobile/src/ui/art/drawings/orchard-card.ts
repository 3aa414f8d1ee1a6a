import { fill, line, place } from '../drawing.ts';
import { openBook } from './books.ts';
import { cardDesign } from './card-design.ts';
import { apple, bird, butterfly, flower, ladybird, leaf, toadstool, tuft } from './garden.ts';
import { sun } from './sky.ts';
import { fruitTree, roundTree } from './trees.ts';

const BOUGH = [
  leaf({ x: 2, y: 12, rotate: 50, scale: 0.7 }, 'leafPale', 'hill'),
  leaf({ x: 16, y: 18, rotate: 140, scale: 0.75 }, 'leafPale', 'hill'),
  leaf({ x: 62, y: 16, rotate: 135, scale: 0.6 }, 'leafPale', 'hill'),
  fill('wood', 'M-2 10C30 24 62 8 102 15C62 12 32 29 -2 17Z'),
  leaf({ x: 3, y: 16, rotate: 170, scale: 0.9 }, 'leaf', 'leafDeep'),
  leaf({ x: 22, y: 17, rotate: 48, scale: 0.68 }, 'leaf', 'leafDeep'),
  leaf({ x: 40, y: 19, rotate: 138, scale: 0.72 }),
  leaf({ x: 52, y: 16, rotate: 56, scale: 0.62 }),
  leaf({ x: 80, y: 14, rotate: 58, scale: 0.48 }, 'leaf', 'leafDeep'),
  leaf({ x: 86, y: 14, rotate: 140, scale: 0.5 }, 'leaf', 'leafDeep'),
  leaf({ x: 100, y: 15, rotate: 98, scale: 0.55 }),
  line('wood', 1.2, 'M28 20L27 32M72 15V23'),
  apple({ x: 26, y: 32, scale: 1.25 }, 'clay'),
  apple({ x: 71, y: 23 }, 'honey'),
];

const TOP = [...BOUGH, place({ x: 320, mirror: true }, ...BOUGH), sun({ x: 160, y: 27, scale: 0.9 })];

const BOTTOM = [
  fill('hillFar', 'M90 50C170 26 250 18 321 26V69H90Z'),
  fill('hill', 'M-1 28C60 20 130 40 220 52V69H-1Z'),
  roundTree({ x: 268, y: 40, scale: 0.3 }, 'honey', 'honeyDeep', 'honeyPale'),
  fill('leafLight', 'M-1 50C70 42 120 52 180 50S280 38 321 44V69H-1Z'),
  roundTree({ x: 296, y: 47, scale: 0.44 }, 'leaf', 'leafDeep', 'leafLight'),
  fruitTree({ x: 34, y: 53, scale: 0.37 }, 'clay'),
  fill('leaf', 'M-1 62C60 56 110 66 170 64S270 56 321 60V69H-1Z'),
  openBook({ x: 160, y: 58, scale: 0.46 }, 'clayDeep'),
  bird({ x: 208, y: 56, scale: 0.85, mirror: true }),
  flower({ x: 74, y: 61, rotate: -6, scale: 0.9 }, 'paper'),
  flower({ x: 90, y: 63, rotate: 8, scale: 0.75 }, 'clay'),
  flower({ x: 246, y: 61, scale: 0.9 }, 'plum'),
  toadstool({ x: 278, y: 61, scale: 0.7 }),
  tuft({ x: 12, y: 62, scale: 0.7 }),
  tuft({ x: 308, y: 61, scale: 0.7 }),
  ladybird({ x: 112, y: 62, scale: 0.7 }),
  butterfly({ x: 104, y: 24, rotate: 20, scale: 0.65 }),
];

export const ORCHARD = cardDesign('openSky', TOP, BOTTOM);
