import { useMemo, type ReactElement } from 'react';
import type { Scheme } from './art-colors.ts';
import { badgeDrawing, type BadgeKind, type BadgeRank } from './drawings/badges.ts';
import { Picture } from './picture.tsx';

export type BadgeArtProps = {
  kind: BadgeKind;
  rank: BadgeRank;
  earned: boolean;
  size: number;
  scheme?: Scheme;
};

export function BadgeArt({ kind, rank, earned, size, scheme }: BadgeArtProps): ReactElement {
  const drawing = useMemo(() => badgeDrawing(kind, rank, earned), [kind, rank, earned]);
  return <Picture drawing={drawing} width={size} scheme={scheme} />;
}
