import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout.tsx';
import { SPACE } from './theme.ts';

/** Two things at the two ends of a line. When they do not fit, the second moves below the first. */
export function Spread({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wrap style={styles.spread}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between', columnGap: SPACE.sm },
});
