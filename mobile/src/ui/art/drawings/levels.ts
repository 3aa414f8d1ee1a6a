import type { LevelName } from '@journal/domain/levels';
import { fill, line, place, type Drawing, type Group, type Part } from '../drawing.ts';
import { bird, butterfly, flower, ladybird, leaf, toadstool, tuft } from './garden.ts';
import { circle, oval, sparkle } from './paths.ts';
import { cloud, sunOrMoon } from './sky.ts';
import { fruitTree, pine, roundTree } from './trees.ts';

const SKY = place(
  {},
  fill('sky', circle(100, 104, 92)),
  fill('hillFar', 'M60 156C100 134 142 110 189.9 123.500A92 92 0 0 1 173 160Z'),
  fill('hill', 'M11.7 130C50 118 86 138 140 156L27 160A92 92 0 0 1 11.7 130Z'),
  place(
    { only: 'dark' },
    fill(
      'honeyPale',
      sparkle(46, 50, 5),
      sparkle(178, 106, 4),
      circle(70, 28, 1),
      circle(22, 100, 1.2),
      circle(128, 26, 1.2),
      circle(32, 76, 0.8),
    ),
  ),
);

const SOIL = place(
  {},
  fill('soil', 'M27 160C55 146 145 146 173 160A92 92 0 0 1 27 160Z'),
  fill('soilDeep', 'M44 177C66 172 78 184 102 182S138 173 156 177A92 92 0 0 1 44 177Z'),
  fill(
    'wood',
    oval(54, 170, 4, 2.4),
    oval(63, 174, 2, 1.4),
    oval(143, 170, 3.4, 2.2),
    oval(128, 185, 2.6, 1.6),
    oval(76, 187, 2.2, 1.4),
  ),
);

const GRASS = fill(
  'leafLight',
  'M26 157C55 143 145 143 174 157C177 163 168 167 162 162Q153 167 145 160Q135 165 126 158Q116 164 107 158Q100 162 93 158Q84 164 74 158Q65 165 55 160Q47 167 38 162C32 167 23 163 26 157Z',
);

function roots(scale: number): Group {
  return place(
    { x: 100, y: 156, scale, growsAtMs: 0 },
    line(
      'woodPale',
      1.8,
      'M0 0C-3 12 3 20 0 32M-1 4C-8 14 -18 10 -27 20M1 5C8 15 19 11 28 20M-13 12Q-12 20 -16 25M14 13Q13 20 16 25',
    ),
  );
}

function scene(...parts: Part[]): Drawing {
  return { width: 200, height: 200, parts: [SKY, ...parts] };
}

const SEED = scene(
  sunOrMoon({ x: 76, y: 48 }),
  cloud({ x: 42, y: 96, scale: 0.9, only: 'light' }),
  place(
    { x: 101, y: 158, rotate: -7, growsAtMs: 0 },
    fill('wood', 'M4 -80C14 -64 34 -52 34 -28C34 -8 18 2 0 2S-34 -8 -34 -28C-34 -56 -6 -62 4 -80Z'),
    fill('woodPale', 'M4 -80C9 -63 27 -52 27 -29C27 -10 15 1 0 2C-18 2 -34 -8 -34 -28C-34 -56 -6 -62 4 -80Z'),
    line('honeyPale', 2.4, 'M-23 -46Q-19 -53 -12 -58M-7 -62l1 -1'),
    fill('blush', oval(-21, -24, 5.5, 3.6), oval(16, -24, 5.5, 3.6)),
    line('ink', 2.2, 'M-20 -34Q-14.5 -28 -9 -34M4 -34Q9.5 -28 15 -34M-6 -23Q-2.5 -19.5 1 -23'),
    leaf({ x: 3.5, y: -77, rotate: 50, scale: 0.42, growsAtMs: 260 }),
  ),
  SOIL,
  fill('soil', oval(72, 153, 12, 6), oval(92, 153, 14, 6), oval(112, 153, 13, 6), oval(129, 153, 11, 7)),
  tuft({ x: 46, y: 156, rotate: -10, growsAtMs: 200 }),
  tuft({ x: 155, y: 156, rotate: 10, scale: 0.85, growsAtMs: 260 }, 'leafLight'),
  place({ x: 138, y: 98, rotate: 8, growsAtMs: 400 }, line('blue', 2.2, 'M0 -7H7L0 0H7')),
  place({ x: 149, y: 80, rotate: 12, growsAtMs: 520 }, line('blue', 2.8, 'M0 -11H11L0 0H11')),
);

const SPROUT = scene(
  sunOrMoon({ x: 78, y: 44 }),
  cloud({ x: 140, y: 54, scale: 0.85, only: 'light' }),
  SOIL,
  roots(0.62),
  GRASS,
  place(
    { x: 100, y: 152, growsAtMs: 0 },
    line('leaf', 5.5, 'M0 -1C-4 -16 -2 -32 5 -45M-1 -28Q-3 -35 -8 -39'),
    leaf({ x: -5, y: -37, rotate: -60, scale: 1.35, growsAtMs: 180 }),
    leaf({ x: 3, y: -42, rotate: 52, scale: 1.6, growsAtMs: 290 }),
  ),
  ladybird({ x: 66, y: 87, rotate: 8, growsAtMs: 520 }),
  tuft({ x: 54, y: 154, rotate: -8, growsAtMs: 300 }),
  tuft({ x: 144, y: 153, rotate: 8, scale: 0.85, growsAtMs: 380 }),
);

const SAPLING = scene(
  cloud({ x: 36, y: 90, scale: 0.75, only: 'light' }),
  SOIL,
  roots(0.85),
  GRASS,
  place(
    { x: 100, y: 153, growsAtMs: 0 },
    fill('wood', 'M-6 0C0 -30 -5 -60 -1 -102H2C1 -60 5 -30 6 0Q0 2 -6 0Z'),
    line('wood', 2.8, 'M0 -24Q-5 -31 -13 -33M1 -38Q7 -45 14 -47M0 -60Q-5 -67 -11 -70M0 -72Q5 -79 11 -82'),
    leaf({ x: -11, y: -32, rotate: -70, scale: 1.15, growsAtMs: 160 }, 'leaf', 'leafDeep'),
    leaf({ x: 12, y: -46, rotate: 68, scale: 1.15, growsAtMs: 230 }),
    leaf({ x: -9, y: -69, rotate: -58, scale: 1.05, growsAtMs: 300 }),
    leaf({ x: 9, y: -81, rotate: 56, growsAtMs: 370 }, 'leaf', 'leafDeep'),
    leaf({ x: 0.5, y: -98, rotate: -4, growsAtMs: 440 }),
  ),
  butterfly({ x: 164, y: 72, rotate: -20, scale: 0.9, growsAtMs: 540 }),
  tuft({ x: 56, y: 154, rotate: -8, growsAtMs: 300 }),
  flower({ x: 138, y: 154, rotate: 6, growsAtMs: 420 }, 'clay'),
);

const TREE = scene(
  SOIL,
  roots(1.08),
  GRASS,
  fruitTree({ x: 100, y: 151, scale: 1.04, growsAtMs: 0 }, 'clay'),
  flower({ x: 52, y: 156, rotate: -8, growsAtMs: 380 }, 'paper'),
  tuft({ x: 68, y: 153, scale: 0.85, growsAtMs: 300 }),
  bird({ x: 143, y: 154, mirror: true, growsAtMs: 540 }),
);

const FOREST = scene(
  SOIL,
  roots(1.08),
  GRASS,
  pine({ x: 100, y: 151, growsAtMs: 0 }),
  roundTree({ x: 48, y: 156, rotate: -5, scale: 1.1, growsAtMs: 150 }, 'leafLight', 'leaf', 'leafPale'),
  roundTree({ x: 153, y: 156, rotate: 5, scale: 1.04, growsAtMs: 280 }, 'honey', 'honeyDeep', 'honeyPale'),
  toadstool({ x: 75, y: 155, growsAtMs: 440 }),
  flower({ x: 125, y: 154, scale: 0.85, growsAtMs: 480 }, 'paper'),
  bird({ x: 158, y: 61, mirror: true, growsAtMs: 540 }),
);

export const LEVEL_DRAWINGS: Record<LevelName, Drawing> = {
  Seed: SEED,
  Sprout: SPROUT,
  Sapling: SAPLING,
  Tree: TREE,
  Forest: FOREST,
};
