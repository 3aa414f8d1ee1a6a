import { z } from 'zod';

/** Each value is within a book document's limits. */
const catalogueBookSchema = z.object({
  title: z.string(),
  author: z.string().nullable(),
  publisher: z.string().nullable(),
  totalPages: z.int().nullable(),
  /** Whether to ask GET /catalogue/:isbn/cover for a JPEG. That can still fail, and the book is good without it. */
  hasCover: z.boolean(),
});
export type CatalogueBook = z.infer<typeof catalogueBookSchema>;

/** GET /catalogue/:isbn. `book` is null when the catalogue does not know the ISBN. */
export const catalogueReplySchema = z.object({ book: catalogueBookSchema.nullable() });
