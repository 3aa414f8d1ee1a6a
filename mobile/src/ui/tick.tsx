import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, useColors } from './theme.ts';

/** Marks the corner of what is chosen, so that colour is not the only sign. */
export function Tick(): ReactNode {
  const colors = useColors();

  return (
    <View style={[styles.tick, { backgroundColor: colors.primary, borderColor: colors.background }]}>
      <CheckIcon size={12} color={colors.onPrimary} weight="bold" />
    </View>
  );
}

const styles = StyleSheet.create({
  tick: { position: 'absolute', end: -2, bottom: -2, padding: 4, borderWidth: 2, borderRadius: RADIUS.pill },
});
