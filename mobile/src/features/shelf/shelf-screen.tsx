import { plural } from '@journal/domain/text';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { chunk } from 'es-toolkit/array';
import { useRouter, useScrollToTop } from 'expo-router';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { FileArrowDownIcon } from 'phosphor-react-native/src/icons/FileArrowDown';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useCallback, useMemo, useRef, type ReactNode } from 'react';
import { useActiveMember } from '../../journal/members.ts';
import { useJournalQuery } from '../../journal/queries.ts';
import { useShelf } from '../../journal/use-shelf.ts';
import { isShelfBare, type ShelfBook } from '../../store/shelf.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Row } from '../../ui/layout.tsx';
import { LIST_PROPS } from '../../ui/screen.tsx';
import { TabScreen } from '../../ui/tab-screen.tsx';
import { Text } from '../../ui/text.tsx';
import { NothingFound } from './nothing-found.tsx';
import { ScannedBooksNotice } from './scanned-books-notice.tsx';
import { ShelfFilters } from './shelf-filters.tsx';
import { ShelfRow, useShelfLayout } from './shelf-row.tsx';

export function ShelfScreen(): ReactNode {
  const { id } = useActiveMember();

  // Keyed, so that one member's search and filter never hide another's books.
  return <MemberShelf key={id} memberId={id} />;
}

function MemberShelf({ memberId }: { memberId: string }): ReactNode {
  const router = useRouter();
  const isBare = useJournalQuery(['is-shelf-bare', memberId], (db) => isShelfBare(db, memberId));

  return (
    <TabScreen
      title="Shelf"
      body={isBare ? 'scroll' : 'list'}
      headerRight={
        <Button
          kind="quiet"
          label="Import"
          largeTextIcon={FileArrowDownIcon}
          onPress={() => router.navigate('/import')}
        />
      }
      top={<ScannedBooksNotice />}
      footer={<AddButtons />}
    >
      {isBare && (
        <EmptyState
          art="shelf"
          title="Add your first book"
          message="Scan its cover or barcode, or type it in by hand."
        />
      )}
      {isBare === false && <Bookcase memberId={memberId} />}
    </TabScreen>
  );
}

function Bookcase({ memberId }: { memberId: string }): ReactNode {
  const { books, filter, changeFilter, showMore } = useShelf(memberId);
  const { booksPerRow, coverWidth } = useShelfLayout();
  const list = useRef<FlashListRef<ShelfBook[]>>(null);
  useScrollToTop(list);

  // Both stay the same while a search is typed, so that no row is redrawn before the answer comes.
  const rows = useMemo(() => chunk(books ?? [], booksPerRow), [books, booksPerRow]);
  const renderRow = useCallback(
    ({ item }: { item: ShelfBook[] }) => <ShelfRow books={item} coverWidth={coverWidth} />,
    [coverWidth],
  );
  if (!books) return null;

  return (
    <FlashList
      {...LIST_PROPS}
      ref={list}
      data={rows}
      renderItem={renderRow}
      onEndReached={showMore}
      onEndReachedThreshold={3}
      ListHeaderComponent={<ShelfFilters filter={filter} onChange={changeFilter} />}
      ListEmptyComponent={<NothingFound {...filter} />}
      ListFooterComponent={<BookCount count={books.length} />}
    />
  );
}

function BookCount({ count }: { count: number }): ReactNode {
  if (count === 0) return null;

  return (
    <Text variant="caption" tone="muted" centered>
      {plural(count, 'book')}
    </Text>
  );
}

function AddButtons(): ReactNode {
  const router = useRouter();

  return (
    <Row gap="sm">
      <Button grow label="Scan" icon={CameraIcon} onPress={() => router.navigate('/scan')} />
      <Button
        grow
        kind="secondary"
        label="Manual"
        icon={PencilSimpleIcon}
        largeTextIcon={PencilSimpleIcon}
        onPress={() => router.navigate('/book-form')}
      />
    </Row>
  );
}
