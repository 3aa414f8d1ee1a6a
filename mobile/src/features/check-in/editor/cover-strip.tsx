import { differenceBy } from 'es-toolkit/array';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../services.ts';
import type { BookSummary } from '../../../store/shelf.ts';
import { BookCover, COVER_RATIO } from '../../../ui/book-cover.tsx';
import { Strip } from '../../../ui/strip.tsx';
import { Text } from '../../../ui/text.tsx';
import { RADIUS, SPACE, useColors } from '../../../ui/theme.ts';
import { Tick } from '../../../ui/tick.tsx';
import { Touchable } from '../../../ui/touchable.tsx';

const COVER_WIDTH = 68;

type Props = {
  recentBooks: BookSummary[];
  chosen: BookSummary[];
  onToggle: (book: BookSummary) => void;
  onFind: () => void;
};

/** The way to the whole shelf, then the books that were found there, then the recent ones. */
export function CoverStrip({ recentBooks, chosen, onToggle, onFind }: Props): ReactNode {
  const colors = useColors();
  const books = [...differenceBy(chosen, recentBooks, ({ id }) => id), ...recentBooks];
  const Glyph = books.length === 0 ? PlusIcon : MagnifyingGlassIcon;

  return (
    <Strip>
      <Touchable label="Find or add a book" onPress={onFind} style={[styles.find, { borderColor: colors.outline }]}>
        <Glyph size={22} color={colors.primary} weight="bold" />
        <Text variant="label" tone="primary" centered>
          {books.length === 0 ? 'Add\na book' : 'Find\nor add'}
        </Text>
      </Touchable>
      {books.map((book) => (
        <CoverChoice key={book.id} book={book} selected={chosen.some(({ id }) => id === book.id)} onToggle={onToggle} />
      ))}
    </Strip>
  );
}

type ChoiceProps = Pick<Props, 'onToggle'> & { book: BookSummary; selected: boolean };

function CoverChoice({ book, selected, onToggle }: ChoiceProps): ReactNode {
  const colors = useColors();
  const { haptics } = useServices();

  function choose(): void {
    haptics.selected();
    onToggle(book);
  }

  return (
    <Touchable role="checkbox" label={book.title} aria-checked={selected} onPress={choose} style={styles.choice}>
      <View style={[styles.ring, { borderColor: selected ? colors.primary : 'transparent' }]}>
        <BookCover book={book} width={COVER_WIDTH} />
        {selected && <Tick />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  find: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minWidth: COVER_WIDTH,
    minHeight: COVER_WIDTH * COVER_RATIO,
    marginVertical: 6,
    padding: SPACE.xs,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADIUS.cover,
  },
  // The rings are mostly unseen, so they reach into the gaps between covers.
  choice: { alignSelf: 'flex-end', marginHorizontal: -SPACE.xs, padding: 2, borderRadius: RADIUS.cover },
  ring: { padding: 2, borderWidth: 2, borderRadius: RADIUS.cover + 3 },
});
