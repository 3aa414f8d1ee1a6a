import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE, useColors } from '../../ui/theme.ts';

export const PLANK_HEIGHT = 10;

/** What covers stand on. */
export function Plank({ style }: Pick<ViewProps, 'style'>): ReactNode {
  const { outline, shadow } = useColors();

  return (
    <View style={[styles.plank, { backgroundColor: outline, boxShadow: `0 4px 6px ${shadow}` }, style]}>
      <View style={[styles.edge, { backgroundColor: shadow }]} />
    </View>
  );
}

/** One cover, on a plank of its own. */
export function OnPlank({ children }: { children: ReactNode }): ReactNode {
  return (
    <View>
      <View style={styles.cover}>{children}</View>
      <Plank />
    </View>
  );
}

const styles = StyleSheet.create({
  plank: { height: PLANK_HEIGHT, justifyContent: 'flex-end', borderRadius: 4 },
  cover: { alignItems: 'center', paddingHorizontal: SPACE.sm },
  edge: { height: 4, borderBottomStartRadius: 4, borderBottomEndRadius: 4 },
});
