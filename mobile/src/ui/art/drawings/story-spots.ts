import type { Paint } from '../art-colors.ts';
import { fill, line, place, type Group, type Placement } from '../drawing.ts';
import { lyingBook, openBook } from './books.ts';
import { bird, butterfly, flower, leaf, pottedSeedling, seedling, tuft } from './garden.ts';
import { circle, oval, sparkle, star } from './paths.ts';
import { cloud, sunOrMoon } from './sky.ts';
import { FLOOR_SHADOW, spotScene } from './spot-scene.ts';
import { fruitTree } from './trees.ts';

export const WELCOME = spotScene(
  sunOrMoon({ x: 199, y: 96, scale: 0.7 }),
  cloud({ x: 45, y: 103, scale: 0.8, only: 'light' }),
  flower({ x: 70, y: 132, rotate: -10 }, 'plum'),
  tuft({ x: 86, y: 130 }),
  tuft({ x: 148, y: 131, scale: 0.8 }, 'leafLight'),
  openBook({ x: 120, y: 171, scale: 1.16 }, 'clayDeep'),
  fruitTree({ x: 120, y: 138, scale: 0.92 }, 'honey'),
  bird({ x: 171, y: 129, mirror: true, scale: 0.9 }),
);

function bear(at: Placement, fur: Paint, jumper: Paint): Group {
  return place(
    at,
    fill(jumper, 'M-30 0C-42 -8 -34 -62 0 -62S42 -8 30 0Z'),
    fill(fur, circle(-19, -94, 9.5), circle(19, -94, 9.5), oval(0, -76, 27, 24)),
    fill('blush', circle(-20, -95.5, 4.5), circle(20, -95.5, 4.5), oval(-18, -70, 4, 2.8), oval(18, -70, 4, 2.8)),
    fill('honeyPale', oval(0, -67, 11, 9)),
    fill('ink', oval(0, -71, 3.8, 2.7)),
    line(
      'ink',
      1.6,
      'M-15 -80Q-11.5 -76 -8 -80M8 -80Q11.5 -76 15 -80M0 -70V-66M-4.5 -64.5Q-2 -62.5 0 -66Q2 -62.5 4.5 -64.5',
    ),
  );
}

export const FAMILY = spotScene(
  fill('shadow', oval(121, 152, 72, 7)),
  bear({ x: 80, y: 150, rotate: 5, scale: 1.08 }, 'wood', 'blue'),
  bear({ x: 162, y: 150, rotate: -6 }, 'woodPale', 'clay'),
  bear({ x: 121, y: 152, scale: 0.7 }, 'honeyDeep', 'honey'),
  line('blueDeep', 16, 'M59 108Q54 134 78 138'),
  line('clayDeep', 15, 'M181 111Q186 134 164 138'),
  place(
    { x: 121, y: 158 },
    fill('paper', 'M0 -32Q14 -43 31 -40V-10H-31V-40Q-14 -43 0 -32Z'),
    fill('leaf', 'M0 -29L35 -37V-7L0 0Z'),
    fill('leafDeep', 'M0 -29L-35 -37V-7L0 0Z'),
    fill('honey', star(17, -18, 7)),
    line('leafPale', 1.6, 'M-25 -26L-9 -22.5M-22 -19L-12 -17'),
    fill('wood', oval(-37, -19, 8, 7)),
    fill('woodPale', oval(37, -19, 8, 7)),
  ),
  fill('clay', 'M123 42C108 32 116 21 123 29C130 21 138 32 123 42Z'),
);

export const MOON = spotScene(
  line('honeyDeep', 1, 'M158 18V48M186 32V76'),
  fill('honey', star(158, 54, 9), star(186, 81, 7), sparkle(132, 36, 5), sparkle(40, 108, 5)),
  fill('honeyDeep', 'M112 28C88 54 98 108 166 108A59 59 0 1 1 112 28Z'),
  fill('honey', 'M112 28C88 54 98 108 166 108C150 140 110 146 83 128C48 104 54 38 112 28Z'),
  fill('blush', oval(82, 103, 7, 4.5)),
  line('ink', 2, 'M76 88Q82 96 91 91M96 110Q103 117 112 113'),
  openBook({ x: 137, y: 103, rotate: 16, scale: 0.46 }, 'blue'),
  cloud({ x: 74, y: 154, scale: 1.5 }),
  cloud({ x: 164, y: 150, scale: 1.7, mirror: true }),
);

export const MISHAP = spotScene(
  FLOOR_SHADOW,
  lyingBook({ x: 104, y: 150 }, 80, 'blue'),
  lyingBook({ x: 98, y: 136 }, 68, 'honeyDeep'),
  lyingBook({ x: 110, y: 122 }, 62, 'leaf'),
  lyingBook({ x: 157, y: 127, rotate: 50 }, 60, 'plum'),
  openBook({ x: 156, y: 72, rotate: 24, scale: 0.52 }, 'clay'),
  line('woodPale', 1.6, 'M122 94Q123 82 129 74M133 96Q134 88 138 82M85 66l-4 -6M96 61v-7M107 64l4 -6'),
  bird({ x: 96, y: 108, scale: 1.7 }),
  leaf({ x: 60, y: 104, rotate: -40, scale: 0.42 }),
);

export const SEARCH = spotScene(
  openBook({ x: 116, y: 160, scale: 1.08 }, 'blue'),
  line('honeyDeep', 6, 'M144 100L156 112'),
  line('wood', 11, 'M156 112L182 138'),
  fill('bluePale', circle(118, 74, 36)),
  butterfly({ x: 119, y: 78, rotate: 14, scale: 2.1 }),
  line('paper', 3, 'M91 68A28 28 0 0 1 108 48'),
  line('honeyDeep', 8, circle(118, 74, 38)),
  line('honey', 4, circle(117.5, 73, 38)),
  fill('honey', sparkle(180, 58, 8), sparkle(192, 76, 4), sparkle(58, 96, 6)),
);

export const SHELF = spotScene(
  line('woodDeep', 4, 'M68 134V152M68 151L82 136M172 134V152M172 151L158 136'),
  line('wood', 9, 'M42 132H198'),
  line('woodPale', 3, 'M41 129H199'),
  pottedSeedling({ x: 66, y: 127.5, scale: 1.15 }),
  line(
    'woodPale',
    2.2,
    'M100 63v-3q0 -5 5 -5h3M116 55h6M130 55h6M144 55h3q5 0 5 5v3M152 71v7M152 86v7M152 101v7M152 116v7M100 71v7M100 86v7M100 101v7M100 116v7',
  ),
  fill('honey', sparkle(126, 90, 15), sparkle(138, 74, 5), sparkle(170, 52, 6)),
  bird({ x: 179, y: 127.5, mirror: true, scale: 1.35 }),
);

export const PREMIUM = spotScene(
  fill('leafLight', 'M50 151C84 132 164 130 196 150C179 165 153 171 122 171C92 171 67 164 50 151Z'),
  place(
    { x: 84, y: 58, rotate: 38 },
    line('honeyDeep', 5, 'M-20 -12C-46 -18 -46 18 -22 16'),
    fill('honeyDeep', 'M20 6L46 -20L50 -16L22 20Z', 'M41 -20L48 -32L61 -17L48 -12Z'),
    fill('honey', 'M-20 -22H20L25 20Q25 26 19 26H-19Q-25 26 -25 20Z'),
    line('honeyDeep', 5, 'M-20 -22H20'),
    fill('paper', star(0, 4, 12)),
  ),
  fill(
    'honey',
    star(162, 84, 5),
    star(146, 97, 4),
    star(181, 96, 4.5),
    sparkle(165, 103, 5),
    sparkle(180, 76, 4),
    sparkle(194, 112, 4),
    sparkle(166, 48, 7),
  ),
  flower({ x: 84, y: 150, rotate: -8, scale: 1.2 }, 'paper'),
  flower({ x: 108, y: 152, rotate: -4, scale: 1.6 }, 'plum'),
  seedling({ x: 143, y: 150, scale: 1.25 }),
  flower({ x: 175, y: 150, rotate: 8, scale: 1.4 }, 'clay'),
  tuft({ x: 126, y: 163, scale: 0.8 }),
);
