import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './button.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { SPACE } from './theme.ts';

type Props = { title: string; action?: { label: string; onPress: () => void }; children: ReactNode };

export function Section({ title, action, children }: Props): ReactNode {
  return (
    <Column gap={action ? undefined : 'sm'}>
      <Row>
        <Text variant="subheading" role="heading" style={styles.title}>
          {title}
        </Text>
        {action && (
          <View style={styles.action}>
            <Button kind="quiet" {...action} />
          </View>
        )}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  // The button's text, not its padding, lines up with the gutter.
  action: { marginEnd: -SPACE.lg },
});
