import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SpotArt } from './art/spot-art.tsx';
import { Column } from './layout.tsx';
import { Text } from './text.tsx';
import { SPACE } from './theme.ts';

type Props = { art: ComponentProps<typeof SpotArt>['name']; title: string; message: string };

/** Says what to do next. The button that does it goes in the screen's footer. */
export function EmptyState({ art, title, message }: Props): ReactNode {
  const { height } = useWindowDimensions();

  return (
    <Column centered gap="sm" style={styles.empty}>
      <SpotArt name={art} size={Math.min(240, height * 0.28)} />
      <Text variant="heading" role="heading" centered>
        {title}
      </Text>
      <Text tone="muted" centered>
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACE.lg, paddingHorizontal: SPACE.sm },
});
