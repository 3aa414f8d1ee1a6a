import { FireIcon } from 'phosphor-react-native/src/icons/Fire';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useColors } from '../../ui/theme.ts';
import { describeStreak } from './words.ts';

export function Streak({ days }: { days: number }): ReactNode {
  const colors = useColors();
  const tone = days > 0 ? 'accent' : 'muted';

  return (
    <Row gap="xs" style={styles.shrink}>
      <FireIcon size={18} color={colors[tone]} weight={days > 0 ? 'fill' : 'regular'} />
      <Text variant="label" tone={tone} style={styles.shrink}>
        {describeStreak(days)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
});
