import { FlashList } from '@shopify/flash-list';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useShelf } from '../journal/use-shelf.ts';
import type { ShelfBook } from '../store/shelf.ts';
import { BookCover } from './book-cover.tsx';
import { EmptyState } from './empty-state.tsx';
import { Column } from './layout.tsx';
import { LIST_PROPS } from './screen.tsx';
import { SearchBox } from './search-box.tsx';
import { Sheet } from './sheet.tsx';
import { Text } from './text.tsx';
import { SPACE, useColors } from './theme.ts';
import { Touchable } from './touchable.tsx';

type Props = {
  title: string;
  searchLabel?: string;
  memberId: string;
  selectedIds: readonly string[];
  onPress: (book: ShelfBook) => void;
  onClose: () => void;
  /** Goes under the search box, such as an offer to add what was typed. */
  renderOffer?: (search: string, clearSearch: () => void) => ReactNode;
  footer?: ReactNode;
};

/** A member's whole shelf, searchable, in a sheet. */
export function BookPicker(props: Props): ReactNode {
  const { title, searchLabel = 'Search the shelf', memberId, selectedIds, onPress, onClose, renderOffer } = props;
  const { books, filter, changeFilter, showMore } = useShelf(memberId);
  const { search } = filter;
  const setSearch = (typed: string): void => changeFilter({ search: typed });
  const nextStep = renderOffer ? 'Type a title above to add the first.' : 'Add the first from the Shelf tab.';

  // It stays the same while a search is typed, so that no row is redrawn before the answer comes.
  const renderBook = useCallback(
    ({ item }: { item: ShelfBook }) => (
      <BookChoice book={item} selected={selectedIds.includes(item.id)} onPress={onPress} />
    ),
    [selectedIds, onPress],
  );

  const top = (
    <>
      <SearchBox label={searchLabel} value={search} onChange={setSearch} />
      {renderOffer?.(search, () => setSearch(''))}
      {books?.length === 0 && search !== '' && (
        <Text tone="muted" centered>
          No book on this shelf matches.
        </Text>
      )}
    </>
  );

  return (
    <Sheet title={title} onClose={onClose} top={top} footer={props.footer} body="list">
      <FlashList
        {...LIST_PROPS}
        data={books}
        ListEmptyComponent={
          books && search === '' ? <EmptyState art="shelf" title="No books yet" message={nextStep} /> : null
        }
        keyExtractor={({ id }) => id}
        renderItem={renderBook}
        onEndReached={showMore}
        onEndReachedThreshold={3}
      />
    </Sheet>
  );
}

function BookChoice({
  book,
  selected,
  onPress,
}: { book: ShelfBook; selected: boolean } & Pick<Props, 'onPress'>): ReactNode {
  const colors = useColors();

  return (
    <Touchable
      role="checkbox"
      label={book.title}
      aria-checked={selected}
      onPress={() => onPress(book)}
      style={styles.row}
    >
      <BookCover book={book} width={40} />
      <Column grow>
        <Text variant="strong" numberOfLines={2}>
          {book.title}
        </Text>
        {book.author !== null && (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {book.author}
          </Text>
        )}
      </Column>
      {selected ? (
        <CheckCircleIcon size={28} color={colors.primary} weight="fill" />
      ) : (
        <CircleIcon size={28} color={colors.outline} weight="light" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: 6 },
});
