import type { ReactElement } from 'react';
import type { Scheme } from './art-colors.ts';
import { SPOT_DRAWINGS } from './drawings/spots.ts';
import { Picture } from './picture.tsx';

type SpotName = keyof typeof SPOT_DRAWINGS;

type Props = {
  name: SpotName;
  /** The width. The height is three quarters of it. */
  size: number;
  scheme?: Scheme;
};

export function SpotArt({ name, size, scheme }: Props): ReactElement {
  return <Picture drawing={SPOT_DRAWINGS[name]} width={size} scheme={scheme} />;
}
