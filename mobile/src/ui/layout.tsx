import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { SPACE } from './theme.ts';

type Props = ViewProps & {
  gap?: keyof typeof SPACE;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  centered?: boolean;
};

/** An equal share of a Row that stacks. With `flex: 1`, Yoga would share out the stack's height too, or give it none. */
export const EQUAL_SHARE = { width: '100%', flexShrink: 1 } as const;

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > 1.4;
}

export function Column({ gap, grow, centered, style, ...props }: Props): ReactNode {
  return (
    <View
      style={[gap && { gap: SPACE[gap] }, grow && styles.grow, centered && styles.centeredColumn, style]}
      {...props}
    />
  );
}

type RowProps = Props & {
  wrap?: boolean;
  /** Becomes a column when the phone's text is large. */
  stacks?: boolean;
};

export function Row({ wrap, stacks, centered, style, ...props }: RowProps): ReactNode {
  const isLargeText = useIsLargeText();
  if (stacks && isLargeText) return <Column style={style} {...props} />;

  return <Column style={[styles.row, wrap && styles.wrap, centered && styles.centeredRow, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
  centeredColumn: { alignItems: 'center' },
  centeredRow: { justifyContent: 'center' },
});
