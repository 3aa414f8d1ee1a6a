import { shelfEntryId, type Book, type ShelfStatus } from '@journal/domain/documents';
import type { BookToShelve } from '@journal/domain/book-details';
import { findDocument } from '../../../store/documents.ts';
import type { Database } from '../../../store/tables.ts';
import type { Writer } from '../../../store/writer.ts';

/** One book on one member's shelf. */
export type Place = { memberId: string; bookId: string };
export type ShelvedBook = Book & { status: ShelfStatus };

export async function findShelvedBook(db: Database, { memberId, bookId }: Place): Promise<ShelvedBook | null> {
  const entry = await findDocument(db, 'shelfEntry', shelfEntryId(memberId, bookId));
  const book = await findDocument(db, 'book', bookId);
  return entry && book && { ...book, status: entry.status };
}

/** The status is this member's own, and the rest is the family's. */
export async function editShelvedBook(writer: Writer, place: Place, changes: Partial<BookToShelve>): Promise<void> {
  const { status, ...details } = changes;
  await writer.edit('book', [place.bookId], details);
  await writer.edit('shelfEntry', [shelfEntryId(place.memberId, place.bookId)], { status });
}
