import type { ReactElement } from 'react';
import { Circle, G, Path, Svg } from 'react-native-svg';
import ANIMALS from '../../../assets/animals.json';
import { AVATAR_DISCS, type Scheme } from './art-colors.ts';
import { ArtFrame } from './art-frame.tsx';
import { knownAvatarKey } from './avatars.ts';
import { useScheme } from './use-scheme.ts';

type Props = {
  avatarKey: string;
  size: number;
  scheme?: Scheme;
};

/** The animals are 32 units square, centred on a disc of 44. */
export function Avatar({ avatarKey, size, scheme }: Props): ReactElement {
  const shownScheme = useScheme(scheme);
  const animal = knownAvatarKey(avatarKey);

  return (
    <ArtFrame width={size} height={size}>
      <Svg width="100%" height="100%" viewBox="0 0 44 44">
        <Circle cx={22} cy={22} r={22} fill={AVATAR_DISCS[animal][shownScheme]} />
        <G transform="translate(6 6)">
          {ANIMALS[animal].map((path, index) => (
            <Path key={index} {...path} />
          ))}
        </G>
      </Svg>
    </ArtFrame>
  );
}
