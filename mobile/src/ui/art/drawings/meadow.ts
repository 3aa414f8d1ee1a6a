import type { LevelName } from '@journal/domain/levels';
import { fill, isGroup, place, type Drawing } from '../drawing.ts';
import { LEVEL_DRAWINGS } from './levels.ts';
import { circle, oval, sparkle } from './paths.ts';

/** The height of the meadow, and the side of the square in which its plant stands. */
export const MEADOW_HEIGHT = 200;

const GRASS_SCALLOP_WIDTH = 18;

const STARS = place(
  { only: 'dark' },
  fill('honeyPale', sparkle(30, 34, 5), sparkle(180, 30, 4), circle(56, 16, 1), circle(150, 14, 1.2), circle(4, 58, 1)),
);

const PEBBLES = fill('wood', oval(46, 180, 4, 2.4), oval(56, 186, 2, 1.4), oval(150, 176, 3.4, 2.2));

const SEED_MOUND = fill(
  'soil',
  oval(73, 156, 13, 8),
  oval(92, 155, 15, 8),
  oval(112, 155, 14, 8),
  oval(129, 156, 12, 8),
);

function hills(width: number): Drawing['parts'] {
  return [
    fill('hillFar', `M${width * 0.25} 156C${width * 0.55} 140 ${width * 0.75} 104 ${width} 118V156Z`),
    fill('hill', `M0 134C${width * 0.2} 124 ${width * 0.45} 138 ${width * 0.75} 156H0Z`),
  ];
}

function ground(width: number): Drawing['parts'] {
  const scallop = `q${GRASS_SCALLOP_WIDTH / 2} 6 ${GRASS_SCALLOP_WIDTH} 0`;
  const scallops = scallop.repeat(Math.ceil(width / GRASS_SCALLOP_WIDTH));
  return [fill('soil', `M0 152H${width}V${MEADOW_HEIGHT}H0Z`), fill('leafLight', `M0 156${scallops}V148H0Z`)];
}

/** A level's plant on wide open ground. It stands on the right, and leaves the sky on the left for words. */
export function meadowDrawing(level: LevelName, width: number): Drawing {
  // What grows, and the weather, each have a place of their own. The round picture's backdrop has none.
  const plants = LEVEL_DRAWINGS[level].parts.filter((part) => isGroup(part) && part.x !== undefined);
  if (level === 'Seed') plants.push(SEED_MOUND);

  const scene = place({ x: width - MEADOW_HEIGHT - 4 }, STARS, PEBBLES, ...plants);

  return { width, height: MEADOW_HEIGHT, parts: [...hills(width), ...ground(width), scene] };
}
