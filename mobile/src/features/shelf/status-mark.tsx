import type { ShelfStatus } from '@journal/domain/documents';
import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useColors } from '../../ui/theme.ts';

const MARKS = {
  reading: { Glyph: BookmarkSimpleIcon, weight: 'fill', color: 'accent' },
  finished: { Glyph: CheckIcon, weight: 'bold', color: 'growth' },
  paused: { Glyph: PauseIcon, weight: 'fill', color: 'muted' },
} as const;

/** A sticker in a cover's corner. A book that is still to be read has none. */
export function StatusMark({ status }: { status: ShelfStatus }): ReactNode {
  const colors = useColors();
  if (status === 'want') return null;

  const { Glyph, weight, color } = MARKS[status];
  return (
    <View style={[styles.sticker, { backgroundColor: colors.surface }]}>
      <Glyph size={14} weight={weight} color={colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  sticker: { position: 'absolute', end: SPACE.xs, bottom: SPACE.xs, padding: SPACE.xs, borderRadius: RADIUS.pill },
});
