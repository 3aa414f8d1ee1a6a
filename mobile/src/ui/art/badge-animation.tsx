import type { ReactElement } from 'react';
import { BadgeArt, type BadgeArtProps } from './badge-art.tsx';
import { BADGE_LOTTIES } from './lottie-files.ts';
import { PlayOnce } from './play-once.tsx';

export function BadgeAnimation({ kind, rank, size, scheme }: Omit<BadgeArtProps, 'earned'>): ReactElement {
  const still = <BadgeArt kind={kind} rank={rank} earned size={size} scheme={scheme} />;
  const files = BADGE_LOTTIES[kind][rank];
  if (!files) return still;

  return <PlayOnce key={`${kind}-${rank}`} files={files} still={still} size={size} scheme={scheme} />;
}
