import { bookFormSchema, bookValuesOf, type BookValues, type TypedBook } from '@journal/domain/book-form';
import { useActiveMember } from '../../../journal/members.ts';
import { useLoadedOnce } from '../../../journal/queries.ts';
import type { FormOptions } from '../../../ui/form/use-form.ts';
import { listFamilyTags } from '../data/family-tags.ts';
import { findShelvedBook } from '../data/shelved-book.ts';
import type { BookFormParams } from './book-form-params.ts';
import { useSaveBook } from './use-save-book.ts';

type OpenedForm = { form: FormOptions<BookValues, TypedBook>; familyTags: string[] };

/** Undefined while it loads, and null if the book to edit is not on the shelf. */
export function useBookForm({ id, title, author, publisher, coverUri }: BookFormParams): OpenedForm | null | undefined {
  const memberId = useActiveMember().id;
  const familyTags = useLoadedOnce((db) => listFamilyTags(db, id));
  const edited = useLoadedOnce(async (db) => (id ? findShelvedBook(db, { memberId, bookId: id }) : null));
  const onSubmit = useSaveBook(edited ?? null);
  if (!familyTags || edited === undefined) return undefined;
  if (id && !edited) return null;

  const initialValues = bookValuesOf(edited ?? { title, author, publisher, newCoverUri: coverUri || null });
  return { familyTags, form: { initialValues, schema: bookFormSchema(familyTags), onSubmit } };
}
