import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACE, useColors } from './theme.ts';
import { Touchable, type TouchableProps } from './touchable.tsx';

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View style={[useCardStyle(), style]} {...props} />;
}

/** One stop for a screen reader, so its label says all that the card shows. */
export function TouchableCard({ style, ...props }: TouchableProps): ReactNode {
  return <Touchable style={[useCardStyle(), style]} {...props} />;
}

function useCardStyle(): ViewProps['style'] {
  const colors = useColors();
  return [styles.card, { backgroundColor: colors.surface, borderColor: colors.sunken }];
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, padding: SPACE.lg, gap: SPACE.md },
});
