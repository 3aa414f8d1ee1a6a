import { CAMERA, EXCERPTS, PLANS, STATS } from './desk-spots.ts';
import { FAMILY, MISHAP, MOON, PREMIUM, SEARCH, SHELF, WELCOME } from './story-spots.ts';

export const SPOT_DRAWINGS = {
  welcome: WELCOME,
  family: FAMILY,
  shelf: SHELF,
  excerpts: EXCERPTS,
  stats: STATS,
  plans: PLANS,
  search: SEARCH,
  camera: CAMERA,
  moon: MOON,
  premium: PREMIUM,
  mishap: MISHAP,
};
