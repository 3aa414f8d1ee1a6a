import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { Spread } from '../../ui/spread.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACE } from '../../ui/theme.ts';

type Props = { title: string; aside?: ReactNode; children: ReactNode };

export function ChartCard({ title, aside, children }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <Spread>
        <Text variant="strong" role="heading">
          {title}
        </Text>
        {aside}
      </Spread>
      {children}
    </Card>
  );
}

/** The line under a card's title. A bar chart brings its own. */
export function CardNote({ children }: { children: string }): ReactNode {
  return (
    <Text variant="caption" tone="muted" style={styles.note}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  note: { marginTop: 2, paddingVertical: SPACE.xs },
});
