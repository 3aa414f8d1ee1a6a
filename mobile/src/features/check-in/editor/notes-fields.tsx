import { soleBookOf } from '@journal/domain/check-in/books';
import { isPastLastPage } from '@journal/domain/check-in/pages';
import type { CheckInValues } from '@journal/domain/check-in/values';
import { LIMITS } from '@journal/domain/limits';
import { plural } from '@journal/domain/text';
import { useFormikContext } from 'formik';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Field, useFormField, type FormField } from '../../../ui/form/field.tsx';
import { TextField } from '../../../ui/form/text-field.tsx';
import { Column, EQUAL_SHARE, Row } from '../../../ui/layout.tsx';
import { ListCard, ListRow } from '../../../ui/list-row.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { RatingInput } from '../../../ui/rating.tsx';
import { useColors } from '../../../ui/theme.ts';

/** Pages, rating and thoughts. Most evenings have none, so they stay folded until they are asked for or hold something. */
export function NotesFields(): ReactNode {
  const { values, errors } = useFormikContext<CheckInValues>();
  const rating = useFormField<number | null>('rating');
  const colors = useColors();
  const [startsOpen] = useState(Boolean(values.pageTo || values.rating || values.thoughts || errors.pageFrom));
  const [isAskedFor, setIsAskedFor] = useState(false);
  const book = soleBookOf(values);

  if (!startsOpen && !isAskedFor) {
    return (
      <ListCard>
        <ListRow
          title={book ? 'Pages, rating, thoughts' : 'Add thoughts'}
          detail={book && values.pageFrom ? `From page ${values.pageFrom}` : undefined}
          trailing={<CaretDownIcon size={18} color={colors.outline} weight="bold" />}
          onPress={() => setIsAskedFor(true)}
        />
      </ListCard>
    );
  }

  return (
    <>
      {book && <PageFields asksForLastPage={isAskedFor && book.resumePage !== null} />}
      {book?.totalPages && isPastLastPage(values) && (
        <Notice tone="warning">{`This book has ${plural(book.totalPages, 'page')}. You can still save.`}</Notice>
      )}
      {book && <Rating {...rating} />}
      <TextField
        name="thoughts"
        label="Thoughts"
        placeholder="What will you want to remember?"
        multiline
        autoFocus={isAskedFor && !book}
        limit={LIMITS.thoughts}
      />
    </>
  );
}

function PageFields({ asksForLastPage }: { asksForLastPage: boolean }): ReactNode {
  return (
    <Row stacks gap="sm" style={styles.pages}>
      <Column style={EQUAL_SHARE}>
        <TextField name="pageFrom" label="From page" inputMode="numeric" selectTextOnFocus next="pageTo" />
      </Column>
      <Column style={EQUAL_SHARE}>
        <TextField
          name="pageTo"
          label="To page"
          inputMode="numeric"
          selectTextOnFocus
          autoFocus={asksForLastPage}
          next="thoughts"
        />
      </Column>
    </Row>
  );
}

const Rating = memo(function Rating({ value, setValue }: FormField<number | null>): ReactNode {
  return (
    <Field label="Rating">
      <RatingInput rating={value} onChange={setValue} />
    </Field>
  );
});

const styles = StyleSheet.create({
  pages: { alignItems: 'stretch' },
});
