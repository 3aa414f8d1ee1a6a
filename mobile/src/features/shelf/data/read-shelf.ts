import { listShelf, type ShelfBook, type ShelfFilter } from '../../../store/shelf.ts';
import type { Database } from '../../../store/tables.ts';

export const FIRST_SHELF_PAGE_SIZE = 90;

/** `isBare` is a shelf with no books at all, as against one where none passes the filter. */
export type Shelf = { books: ShelfBook[]; isBare: boolean };

export async function readShelf(db: Database, memberId: string, filter: ShelfFilter): Promise<Shelf> {
  const books = await listShelf(db, memberId, filter);
  const isBare = books.length === 0 && (await listShelf(db, memberId, { limit: 1 })).length === 0;
  return { books, isBare };
}
