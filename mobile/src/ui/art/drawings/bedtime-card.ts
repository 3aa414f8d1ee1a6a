import type { Paint } from '../art-colors.ts';
import { fill, line, place, type Group, type Placement } from '../drawing.ts';
import { cardDesign } from './card-design.ts';
import { box, circle, sparkle, star } from './paths.ts';
import { cloud, crescent } from './sky.ts';
import { pine, roundTree } from './trees.ts';

function hangingStar(x: number, y: number, radius: number): Group {
  return place({ x }, line('honeyDeep', 0.6, `M0 0V${y}`), fill('honey', star(0, y, radius)));
}

function cottage(at: Placement, walls: Paint, roof: Paint): Group {
  return place(
    at,
    fill(roof, box(8, -37, 5, 14, 1)),
    fill(walls, 'M-16 0V-20L0 -35L16 -20V0Z'),
    line(roof, 4.5, 'M-19 -18L0 -36L19 -18'),
    fill('honeyPale', box(-11, -16, 10, 10, 1), circle(0, -24, 2.8)),
    line(walls, 0.9, 'M-6 -16V-6M-11 -11H-1'),
    fill('honey', 'M4 0V-11a3.8 3.8 0 0 1 7.6 0V0Z'),
  );
}

const TOP = [
  cloud({ x: 46, y: 23, scale: 0.95, mirror: true }, 'hillFar'),
  crescent({ x: 268, y: 30, scale: 1.6, rotate: -8 }),
  cloud({ x: 288, y: 54, scale: 0.95 }, 'blueDeep'),
  hangingStar(22, 46, 8),
  hangingStar(50, 30, 6),
  hangingStar(82, 38, 5),
  hangingStar(114, 20, 5.5),
  hangingStar(214, 24, 5),
  fill('honeyPale', sparkle(160, 22, 5), sparkle(236, 44, 3), sparkle(188, 10, 2.5)),
  fill(
    'bluePale',
    circle(136, 34, 0.9),
    circle(140, 10, 0.8),
    circle(98, 12, 0.8),
    circle(188, 36, 0.9),
    circle(234, 12, 1),
    circle(60, 52, 0.8),
  ),
];

const BOTTOM = [
  fill('honeyPale', sparkle(112, 20, 3), circle(206, 16, 0.9), circle(72, 10, 0.8), circle(156, 26, 0.8)),
  fill('hillFar', 'M-1 32C50 14 100 40 160 38S270 12 321 26V69H-1Z'),
  fill('hill', 'M-1 46C60 36 110 52 170 50S270 38 321 44V69H-1Z'),
  pine({ x: 72, y: 48, scale: 0.2 }),
  cottage({ x: 104, y: 50, scale: 0.5 }, 'plumDeep', 'blue'),
  cottage({ x: 214, y: 51, scale: 0.6 }, 'blueDeep', 'plum'),
  fill('leafDeep', 'M-1 57C70 50 120 64 180 62S270 50 321 56V69H-1Z'),
  pine({ x: 20, y: 61, scale: 0.41 }),
  pine({ x: 48, y: 60, scale: 0.3 }),
  roundTree({ x: 298, y: 60, scale: 0.5 }, 'leaf', 'leafDeep', 'leafLight'),
  cottage({ x: 260, y: 60, scale: 1.1 }, 'wood', 'clay'),
  fill('honey', circle(140, 54, 1), circle(152, 47, 0.8), circle(176, 55, 1.1)),
];

export const BEDTIME = cardDesign('openSky', TOP, BOTTOM);
