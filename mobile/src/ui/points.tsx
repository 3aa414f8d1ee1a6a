import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row, useIsLargeText } from './layout.tsx';
import { Text } from './text.tsx';
import { RADIUS, SPACE, useColors } from './theme.ts';

export type Point = { icon: Icon; title: string; detail: string };

/** A few things to know before a decision. Unlike ListRows, they do not look as if they could be tapped. */
export function Points({ points }: { points: readonly Point[] }): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();

  return (
    <Column gap="md">
      {points.map(({ icon: Glyph, title, detail }) => (
        <Row key={title} accessible gap="md" style={styles.point}>
          {!isLargeText && (
            <View style={[styles.disc, { backgroundColor: colors.sunken }]}>
              <Glyph size={24} color={colors.primary} />
            </View>
          )}
          <Column grow>
            <Text variant="strong">{title}</Text>
            <Text variant="caption" tone="muted">
              {detail}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  point: { alignItems: 'flex-start' },
  disc: { marginTop: 2, padding: SPACE.sm, borderRadius: RADIUS.pill },
});
