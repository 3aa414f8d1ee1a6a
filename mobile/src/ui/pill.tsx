import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, type Tone } from './text.tsx';
import { RADIUS, SPACE, useColors } from './theme.ts';

/** A word or two of status. Unlike a Chip, it cannot be tapped. */
export function Pill({ tone, children }: { tone: Tone; children: string }): ReactNode {
  const colors = useColors();

  return (
    <View style={[styles.pill, { backgroundColor: colors.sunken }]}>
      <Text variant="label" tone={tone}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: SPACE.md, paddingVertical: 2, borderRadius: RADIUS.pill },
});
