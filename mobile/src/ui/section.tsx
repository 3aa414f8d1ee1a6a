import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './button.tsx';
import { Column } from './layout.tsx';
import { Spread } from './spread.tsx';
import { Text } from './text.tsx';
import { SPACE } from './theme.ts';

type Props = { title: string; action?: { label: string; onPress: () => void }; children: ReactNode };

export function Section({ title, action, children }: Props): ReactNode {
  return (
    <Column gap={action ? undefined : 'sm'}>
      <Spread>
        <Text variant="subheading" role="heading">
          {title}
        </Text>
        {action && (
          <View style={styles.action}>
            <Button kind="quiet" {...action} />
          </View>
        )}
      </Spread>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The button's text, not its padding, lines up with the gutter, also when it has moved below the title.
  action: { marginHorizontal: -SPACE.lg },
});
