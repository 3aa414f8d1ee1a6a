import { icons } from '@iconify-json/fluent-emoji-flat';
import { mapValues } from 'es-toolkit';
import type { AvatarKey } from '../../mobile/src/ui/art/avatars.ts';

type AnimalPath = {
  fill: string;
  d: string;
};

const EMOJI_NAMES: Record<AvatarKey, string> = {
  fox: 'fox',
  bear: 'bear',
  owl: 'owl',
  rabbit: 'rabbit-face',
  panda: 'panda',
  frog: 'frog',
  lion: 'lion',
  cat: 'cat-face',
  dog: 'dog-face',
  koala: 'koala',
  penguin: 'penguin',
  tiger: 'tiger-face',
};

const FILLED_PATH = /<path fill="([^"]+)" d="([^"]+)"\/>/g;

/** Copies our twelve out of a set of three thousand, so that the app ships only those. */
export function animalPaths(): Record<AvatarKey, AnimalPath[]> {
  return mapValues(EMOJI_NAMES, emojiPaths);
}

function emojiPaths(name: string): AnimalPath[] {
  const body = icons.icons[name]?.body ?? '';
  if (body.replace(FILLED_PATH, '') !== '<g fill="none"></g>') {
    throw new Error(`The emoji "${name}" is missing, or is not made of filled paths alone.`);
  }
  return [...body.matchAll(FILLED_PATH)].map(([, fill = '', d = '']) => ({ fill, d }));
}
