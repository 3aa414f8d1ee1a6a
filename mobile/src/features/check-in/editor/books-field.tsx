import { withBookToggled } from '@journal/domain/check-in/books';
import { booksReadIn, readersAmong } from '@journal/domain/check-in/form';
import { withMark } from '@journal/domain/check-in/pages';
import type { CheckInValues } from '@journal/domain/check-in/values';
import type { Member } from '@journal/domain/documents';
import { plural } from '@journal/domain/text';
import { isEqual } from 'es-toolkit/predicate';
import { memo, useState, type ReactNode } from 'react';
import { useStore } from '../../../journal/journal.ts';
import { useMembers } from '../../../journal/members.ts';
import type { BookSummary } from '../../../store/shelf.ts';
import { BookPicker } from '../../../ui/book-picker.tsx';
import { Button } from '../../../ui/button.tsx';
import { FieldError, useFormField } from '../../../ui/form/field.tsx';
import { Column } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { useAction } from '../../../ui/use-action.ts';
import { chosenBook } from '../data/chosen-books.ts';
import { CoverStrip } from './cover-strip.tsx';
import { NewTitleOffer } from './new-title-offer.tsx';
import { ReadToEndRow } from './read-to-end-row.tsx';
import { useEditor, type Update } from './use-editor.ts';

type Props = { member: Member; recentBooks: BookSummary[] };

export function BooksField(props: Props): ReactNode {
  const { values, update } = useEditor();
  const { error } = useFormField('books');
  const readers = readersAmong(useMembers(), props.member.id, values.coReaderIds);
  const readToEndIds = booksReadIn(values, readers).flatMap(({ id, readToEnd }) => (readToEnd ? id : []));

  return (
    <Books
      {...props}
      books={values.books}
      readToEndIds={readToEndIds}
      hint={hintFor(values)}
      error={error}
      update={update}
    />
  );
}

function hintFor({ books, bookChoice }: CheckInValues): string {
  if (books.length === 0) return 'Pick a book, or save without one';
  return bookChoice === 'several' ? 'Tap more to add them' : 'Tap another to swap';
}

type BooksProps = Props & {
  books: CheckInValues['books'];
  readToEndIds: string[];
  hint: string;
  error: string | undefined;
  update: Update;
};

/** Its props are compared by value, because the marks are worked out afresh at each keystroke. */
const Books = memo(function Books(props: BooksProps): ReactNode {
  const { member, recentBooks, books, readToEndIds, hint, error, update } = props;
  const { db } = useStore();
  const [isPicking, setIsPicking] = useState(false);

  const toggle = useAction(async (summary: BookSummary) => {
    const book = await chosenBook(db, member.id, summary);
    update((values) => withBookToggled(values, book));
  });

  return (
    <Column gap="sm">
      <Text variant="caption" tone="muted">
        <Text variant="label" tone="muted">
          Books
        </Text>
        {` · ${hint}`}
      </Text>
      <Column>
        <CoverStrip recentBooks={recentBooks} chosen={books} onToggle={toggle.run} onFind={() => setIsPicking(true)} />
        {books.map(({ id, title }) => (
          <ReadToEndRow
            key={id}
            title={title}
            isOn={readToEndIds.includes(id)}
            onChange={(isOn) => update((values) => withMark(values, id, isOn))}
          />
        ))}
      </Column>
      <FieldError error={error} />
      {isPicking && (
        <BookPicker
          title="What did you read?"
          searchLabel="Search, or type a new title"
          memberId={member.id}
          selectedIds={books.map(({ id }) => id)}
          onPress={toggle.run}
          onClose={() => setIsPicking(false)}
          footer={
            books.length > 0 && (
              <Button label={`Continue with ${plural(books.length, 'book')}`} onPress={() => setIsPicking(false)} />
            )
          }
          renderOffer={(typed, clearSearch) => (
            <NewTitleOffer
              member={member}
              typed={typed}
              onAdded={(book) => {
                toggle.run(book);
                clearSearch();
              }}
            />
          )}
        />
      )}
    </Column>
  );
}, isEqual);
