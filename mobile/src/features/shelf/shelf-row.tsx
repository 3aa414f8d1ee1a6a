import { useRouter } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ShelfBook } from '../../store/shelf.ts';
import { BookCover, COVER_RATIO } from '../../ui/book-cover.tsx';
import { STATUS_LABELS } from '../../ui/labels.ts';
import { Text } from '../../ui/text.tsx';
import { SPACE } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { Plank, PLANK_HEIGHT } from '../../ui/plank.tsx';
import { StatusMark } from './status-mark.tsx';

const NARROWEST_COVER = 84;
const GAP = SPACE.lg;

/** As many covers as fit on a plank. Large text needs wider ones, for the titles under them. */
export function useShelfLayout(): { booksPerRow: number; coverWidth: number } {
  const { width, fontScale } = useWindowDimensions();
  const plankWidth = width - 2 * SPACE.gutter;
  const booksPerRow = Math.max(2, Math.floor(plankWidth / (NARROWEST_COVER * Math.max(1, fontScale) + GAP)));

  return { booksPerRow, coverWidth: Math.floor(plankWidth / booksPerRow - GAP) };
}

export function ShelfRow({ books, coverWidth }: { books: ShelfBook[]; coverWidth: number }): ReactNode {
  return (
    <View style={styles.row}>
      <Plank style={[styles.plank, { top: coverWidth * COVER_RATIO }]} />
      {/* Keyed by place, so that the list can recycle a row's views. */}
      {books.map((book, place) => (
        <StandingBook key={place} book={book} width={coverWidth} />
      ))}
    </View>
  );
}

const StandingBook = memo(function StandingBook({ book, width }: { book: ShelfBook; width: number }): ReactNode {
  const router = useRouter();

  return (
    <Touchable
      label={[book.title, book.author, STATUS_LABELS[book.status]].filter(Boolean).join(', ')}
      onPress={() => router.navigate({ pathname: '/book', params: { id: book.id } })}
      style={{ width }}
    >
      <View>
        <BookCover book={book} width={width} />
        <StatusMark status={book.status} />
      </View>
      <Text variant="label" centered numberOfLines={2} style={styles.title}>
        {book.title}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP, paddingHorizontal: GAP / 2, paddingBottom: SPACE.gutter },
  plank: { position: 'absolute', start: 0, end: 0 },
  title: { marginTop: PLANK_HEIGHT + SPACE.sm },
});
