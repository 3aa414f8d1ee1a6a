import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ServerQuery } from '../journal/server-query.ts';
import { Notice } from './notice.tsx';
import { SPACE, useColors } from './theme.ts';

/** Stands where the server's reply will be: a spinner, or why there is none. */
export function AwaitingServer({ query }: { query: ServerQuery<unknown> }): ReactNode {
  const colors = useColors();

  if (query.failure === undefined) {
    return <ActivityIndicator aria-label="Loading" color={colors.primary} style={styles.spinner} />;
  }
  return (
    <Notice tone="warning" action={{ label: 'Try again', onPress: () => void query.askAgain() }}>
      {query.failure}
    </Notice>
  );
}

const styles = StyleSheet.create({
  spinner: { padding: SPACE.xxl },
});
