import type { FieldsOf, ShelfStatus } from './documents.ts';
import { LIMITS } from './limits.ts';
import { withTags } from './tags.ts';

export type BookDetails = Omit<FieldsOf<'book'>, 'createdAt'>;

/** A book on its way to a shelf, from the form, a scan or an import. */
export type BookToShelve = BookDetails & { status: ShelfStatus };

/** All that is known of a book stays as it is. Only what it lacks is taken from `offered`. */
export function withGapsFilled<Known extends BookDetails>(known: Known, offered: BookDetails): Known {
  return {
    ...known,
    author: known.author ?? offered.author,
    publisher: known.publisher ?? offered.publisher,
    isbn: known.isbn ?? offered.isbn,
    coverImageKey: known.coverImageKey ?? offered.coverImageKey,
    totalPages: known.totalPages ?? offered.totalPages,
    tags: withTags(known.tags, offered.tags).slice(0, LIMITS.tagsPerBook),
  };
}
