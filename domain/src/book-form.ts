import { z } from 'zod';
import type { BookToShelve } from './book-details.ts';
import { bookSchema, SHELF_STATUSES, type ShelfStatus } from './documents.ts';
import { normalizeIsbn } from './isbn.ts';
import { readTypedTags, withTags } from './tags.ts';
import { typedOptionalText, typedText, typedWholeNumber } from './typed.ts';

export type BookValues = {
  title: string;
  author: string;
  publisher: string;
  isbn: string;
  totalPages: string;
  status: ShelfStatus;
  tags: string[];
  /** What is still in the tag box. */
  newTag: string;
  coverImageKey: string | null;
  /** A photo that was just taken or picked. It becomes the cover when the form is saved. */
  newCoverUri: string | null;
};

export type TypedBook = BookToShelve & Pick<BookValues, 'newCoverUri'>;

/** Any spelling of an ISBN becomes its 13 digits. An empty box is null. */
export const typedIsbnSchema = z
  .string()
  .trim()
  .refine((typed) => typed === '' || normalizeIsbn(typed), 'That is not an ISBN. Check its 10 or 13 digits.')
  .transform((typed) => normalizeIsbn(typed) ?? null);

const { shape } = bookSchema;

const typedFieldsSchema = z.object({
  title: typedText(shape.title),
  author: typedOptionalText(shape.author),
  publisher: typedOptionalText(shape.publisher),
  isbn: typedIsbnSchema,
  totalPages: typedWholeNumber(shape.totalPages),
  status: z.enum(SHELF_STATUSES),
  coverImageKey: shape.coverImageKey,
  newCoverUri: z.string().nullable(),
});

export function bookFormSchema(familyTags: readonly string[]): z.ZodType<TypedBook> {
  const tagsSchema = z.object({ tags: z.array(z.string()), newTag: z.string() }).transform((typed, context) => {
    const tags = withTags(typed.tags, readTypedTags(typed.newTag, familyTags));
    const message = tagsProblem(tags);
    if (message) context.addIssue({ code: 'custom', path: ['newTag'], message });
    return { tags };
  });

  // Side by side, so that a tag's error shows even while the title is still empty.
  return typedFieldsSchema.and(tagsSchema);
}

export function tagsProblem(tags: readonly string[]): string | undefined {
  return shape.tags.safeParse(tags).error?.issues[0]?.message;
}

export function bookValuesOf(book: Partial<TypedBook>): BookValues {
  return {
    title: book.title ?? '',
    author: book.author ?? '',
    publisher: book.publisher ?? '',
    isbn: book.isbn ?? '',
    totalPages: String(book.totalPages ?? ''),
    status: book.status ?? 'reading',
    tags: book.tags ?? [],
    newTag: '',
    coverImageKey: book.coverImageKey ?? null,
    newCoverUri: book.newCoverUri ?? null,
  };
}
