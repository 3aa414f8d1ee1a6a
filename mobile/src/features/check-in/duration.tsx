import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatMinutes } from '../../ui/format.ts';
import { Text } from '../../ui/text.tsx';
import { TYPE } from '../../ui/theme.ts';

/** Large figures with small units. A finish before the start counts as no time at all. */
export function Duration({ minutes }: { minutes: number }): ReactNode {
  const parts = formatMinutes(Math.max(0, minutes)).split(/([\d,]+)/);

  return (
    <Text variant="timer">
      {parts.map((part, index) =>
        /\d/.test(part) ? (
          part
        ) : (
          <Text key={index} variant="timer" tone="muted" style={styles.unit}>
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  // It keeps the figures' line height, since on Android a smaller one would clip them.
  unit: { fontSize: TYPE.figure.fontSize },
});
