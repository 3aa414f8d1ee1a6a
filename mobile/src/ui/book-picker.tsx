import { FlashList } from '@shopify/flash-list';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useJournalQuery } from '../journal/queries.ts';
import { listShelf, type ShelfBook } from '../store/shelf.ts';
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
  const [search, setSearch] = useState('');
  const books = useJournalQuery(['book-picker', memberId, search], (db) => listShelf(db, memberId, { search }));
  const nextStep = renderOffer ? 'Type a title above to add the first.' : 'Add the first from the Shelf tab.';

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
        extraData={selectedIds}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <BookChoice book={item} selected={selectedIds.includes(item.id)} onPress={onPress} />}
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
