import { SCHEMES } from '../../mobile/src/ui/art/art-colors.ts';
import { badgeDrawing } from '../../mobile/src/ui/art/drawings/badges.ts';
import { LEVEL_DRAWINGS } from '../../mobile/src/ui/art/drawings/levels.ts';
import { BADGE_WORDS } from '../../mobile/src/ui/badge-words.ts';
import { animalPaths } from './animals.ts';
import { toLottie } from './to-lottie.ts';

type JsonAsset = {
  file: string;
  content: object;
};

export const ASSETS_FOLDER = new URL('../../mobile/assets/', import.meta.url);

export function jsonAssets(): JsonAsset[] {
  const levels = Object.entries(LEVEL_DRAWINGS).map(([level, drawing]) => ({ name: level.toLowerCase(), drawing }));
  const badges = Object.values(BADGE_WORDS).map(({ kind, rank }) => ({
    name: `${kind}-${rank}`,
    drawing: badgeDrawing(kind, rank, true),
  }));
  const animations = [...levels, ...badges].flatMap(({ name, drawing }) =>
    SCHEMES.map((scheme) => ({ file: `lottie/${name}-${scheme}.json`, content: toLottie(drawing, scheme) })),
  );

  return [{ file: 'animals.json', content: animalPaths() }, ...animations];
}
