import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

type Props = {
  width: number;
  height: number;
  children: ReactNode;
};

/** Art is decoration: screen readers and touches pass it by, and its caller gives the label. */
export function ArtFrame({ width, height, children }: Props): ReactElement {
  return (
    <View aria-hidden style={{ width, height, pointerEvents: 'none' }}>
      {children}
    </View>
  );
}
