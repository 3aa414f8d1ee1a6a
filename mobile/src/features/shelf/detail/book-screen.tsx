import { FlashList } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActiveMember } from '../../../journal/members.ts';
import { useJournalQuery } from '../../../journal/queries.ts';
import { Button } from '../../../ui/button.tsx';
import { ExcerptCard } from '../../../ui/excerpt-card.tsx';
import { Column } from '../../../ui/layout.tsx';
import { ReadingRow } from '../../../ui/reading-row.tsx';
import { LIST_PROPS, Screen } from '../../../ui/screen.tsx';
import { Text } from '../../../ui/text.tsx';
import { SPACE, useColors } from '../../../ui/theme.ts';
import { BookGone } from '../book-gone.tsx';
import { readBookDetail, type BookDetail } from '../data/book-detail.ts';
import { BookActions } from './book-actions.tsx';
import { BookFigures } from './book-figures.tsx';
import { BookFooter } from './book-footer.tsx';
import { BookHeading } from './book-heading.tsx';
import { OtherShelves, StatusControl } from './shelf-controls.tsx';
import { TwinNotice } from './twin-notice.tsx';
import { useBookRows, type BookRow } from './use-book-rows.ts';

export function BookScreen(): ReactNode {
  const { id: bookId = '' } = useLocalSearchParams<{ id?: string }>();
  const memberId = useActiveMember().id;
  const detail = useJournalQuery(['book', memberId, bookId], (db) => readBookDetail(db, { memberId, bookId }));
  if (detail === undefined) return <Screen title="" />;
  if (detail === null) return <BookGone />;

  return (
    <Screen title="" body="list" headerRight={<BookActions detail={detail} />} footer={<BookFooter detail={detail} />}>
      <BookPage memberId={memberId} detail={detail} />
    </Screen>
  );
}

function BookPage({ memberId, detail }: { memberId: string; detail: BookDetail }): ReactNode {
  const { rows, showMore } = useBookRows({ memberId, bookId: detail.book.id }, detail);

  const header = (
    <Column gap="lg" style={styles.header}>
      {detail.twin && <TwinNotice bookId={detail.book.id} twin={detail.twin} />}
      <BookHeading {...detail} />
      <StatusControl {...detail} />
      <BookFigures {...detail} />
      <OtherShelves {...detail} />
      {detail.checkInCount === 0 && (
        <Text tone="muted" centered style={styles.hint}>
          Read this book, and its check-ins will gather here.
        </Text>
      )}
    </Column>
  );

  return (
    <FlashList
      {...LIST_PROPS}
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      onEndReached={showMore}
      onEndReachedThreshold={1}
      ListHeaderComponent={header}
      renderItem={({ item }) => <PageRow row={item} memberId={memberId} />}
    />
  );
}

function PageRow({ row, memberId }: { row: BookRow; memberId: string }): ReactNode {
  const colors = useColors();

  switch (row.kind) {
    case 'heading':
      return (
        <Text variant="subheading" role="heading" style={styles.heading}>
          {row.text}
        </Text>
      );
    case 'excerpt':
      return (
        <View style={styles.excerpt}>
          <ExcerptCard entry={row.entry} hidesBook />
        </View>
      );
    case 'more':
      return <Button kind="quiet" label={row.label} onPress={row.onPress} />;
    case 'reading':
      return (
        <View style={[styles.reading, { borderColor: colors.sunken }]}>
          <ReadingRow reading={row.reading} memberId={memberId} showsThoughts hidesBook />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACE.sm },
  hint: { padding: SPACE.lg },
  heading: { paddingTop: SPACE.gutter, paddingBottom: SPACE.sm },
  reading: { paddingVertical: SPACE.xs, borderTopWidth: 1 },
  excerpt: { paddingBottom: SPACE.sm },
});
