import type { ReactElement } from 'react';
import { LevelArt, type LevelArtProps } from './level-art.tsx';
import { LEVEL_LOTTIES } from './lottie-files.ts';
import { PlayOnce } from './play-once.tsx';

export function LevelUpAnimation({ level, size, scheme }: LevelArtProps): ReactElement {
  const still = <LevelArt level={level} size={size} scheme={scheme} />;
  return <PlayOnce key={level} files={LEVEL_LOTTIES[level]} still={still} size={size} scheme={scheme} />;
}
