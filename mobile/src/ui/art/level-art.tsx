import type { LevelName } from '@journal/domain/levels';
import type { ReactElement } from 'react';
import type { Scheme } from './art-colors.ts';
import { LEVEL_DRAWINGS } from './drawings/levels.ts';
import { Picture } from './picture.tsx';

export type LevelArtProps = {
  level: LevelName;
  size: number;
  scheme?: Scheme;
};

export function LevelArt({ level, size, scheme }: LevelArtProps): ReactElement {
  return <Picture drawing={LEVEL_DRAWINGS[level]} width={size} scheme={scheme} />;
}
