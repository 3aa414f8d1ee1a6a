import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { RADIUS } from '../../ui/theme.ts';

export function LegendRow({ color, name, percent }: { color: string; name: string; percent: number }): ReactNode {
  return (
    <Row gap="sm">
      <View style={[styles.dot, { backgroundColor: color }]} />
      <Text variant="caption" style={styles.name}>
        {name}
      </Text>
      <Text variant="label">{percent}%</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 12, height: 12, borderRadius: RADIUS.pill },
  name: { flex: 1 },
});
