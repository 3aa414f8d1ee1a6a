import { XIcon } from 'phosphor-react-native/src/icons/X';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useJournalQuery } from '../../journal/queries.ts';
import { listShelf } from '../../store/shelf.ts';
import { BookCover } from '../book-cover.tsx';
import { BookPicker } from '../book-picker.tsx';
import { IconButton } from '../button.tsx';
import { Column, Row } from '../layout.tsx';
import { Text } from '../text.tsx';
import { RADIUS, SPACE, useColors } from '../theme.ts';
import { Touchable } from '../touchable.tsx';
import { Field, useFormField, type FormField } from './field.tsx';

type Props = { label: string; memberId: string; /** What no book means here: "Any book". */ noneLabel: string };

/** The field "bookId": one book from a member's shelf, or null. */
export function BookField(props: Props): ReactNode {
  return <BookBox {...props} {...useFormField<string | null>('bookId')} />;
}

const BookBox = memo(function BookBox(props: Props & FormField<string | null>): ReactNode {
  const { label, memberId, noneLabel, value: bookId, setValue } = props;
  const colors = useColors();
  const [isPicking, setIsPicking] = useState(false);
  const bookIds = bookId === null ? [] : [bookId];
  const book = useJournalQuery(['book-field', memberId, bookId], (db) => listShelf(db, memberId, { bookIds }))?.[0];
  const shown = book?.title ?? noneLabel;

  return (
    <Field label={label}>
      <Row style={[styles.box, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
        <Touchable label={`${label}, ${shown}`} onPress={() => setIsPicking(true)} style={styles.choice}>
          <BookCover book={book ?? null} width={32} />
          <Column grow>
            <Text tone={book ? 'text' : 'muted'} numberOfLines={2}>
              {shown}
            </Text>
          </Column>
        </Touchable>
        {book && <IconButton label="Clear the book" icon={XIcon} tone="muted" onPress={() => setValue(null)} />}
      </Row>
      {isPicking && (
        <BookPicker
          title="Choose a book"
          memberId={memberId}
          selectedIds={bookIds}
          onClose={() => setIsPicking(false)}
          onPress={({ id }) => {
            setValue(id);
            setIsPicking(false);
          }}
        />
      )}
    </Field>
  );
});

const styles = StyleSheet.create({
  box: { borderWidth: 1.5, borderRadius: RADIUS.field, overflow: 'hidden' },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.sm,
    paddingStart: SPACE.md,
  },
});
