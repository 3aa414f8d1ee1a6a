import type { Icon } from 'phosphor-react-native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './card.tsx';
import { Column, useIsLargeText } from './layout.tsx';
import { Spread } from './spread.tsx';
import { Text } from './text.tsx';
import { SPACE, useColors } from './theme.ts';
import { Touchable } from './touchable.tsx';

type Props = {
  title: string;
  /** Beside the title, or below it where both do not fit. */
  aside?: ReactNode;
  detail?: string;
  icon?: Icon;
  /** In place of an icon: an avatar or a cover. */
  leading?: ReactNode;
  /** In place of the caret. */
  trailing?: ReactNode;
  tone?: 'text' | 'danger';
  onPress?: () => void;
};

/** With large text, the words take the picture's room. */
export function ListRow(props: Props): ReactNode {
  const { title, aside, detail, icon: Glyph, leading, trailing, tone = 'text', onPress } = props;
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const picture = Glyph ? <Glyph size={24} color={tone === 'danger' ? colors.danger : colors.primary} /> : leading;
  const content = (
    <>
      {!isLargeText && picture}
      <Column grow>
        <Spread>
          <Text variant="strong" tone={tone} numberOfLines={3}>
            {title}
          </Text>
          {aside}
        </Spread>
        {detail !== undefined && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
      </Column>
      {trailing ?? (onPress && <CaretRightIcon size={18} color={colors.outline} weight="bold" />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable label={detail ? `${title}, ${detail}` : title} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

/** A card of ListRows. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 56,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  card: { padding: 0, paddingVertical: SPACE.xs, gap: 0, overflow: 'hidden' },
});
