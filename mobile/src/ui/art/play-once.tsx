import LottieView from 'lottie-react-native';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { Scheme } from './art-colors.ts';
import { ArtFrame } from './art-frame.tsx';
import type { LottieFiles } from './lottie-files.ts';
import { useScheme } from './use-scheme.ts';

type Props = {
  files: LottieFiles;
  /** The last frame, shown in place of the animation when the phone asks for reduced motion. */
  still: ReactElement;
  size: number;
  scheme?: Scheme;
};

export function PlayOnce({ files, still, size, scheme }: Props): ReactElement {
  const shownScheme = useScheme(scheme);
  const isMotionReduced = useReducedMotion();
  if (isMotionReduced) return still;

  return (
    <ArtFrame width={size} height={size}>
      <LottieView source={files[shownScheme]} autoPlay loop={false} style={{ width: size, height: size }} />
    </ArtFrame>
  );
}
