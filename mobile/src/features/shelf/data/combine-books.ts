import { withGapsFilled } from '@journal/domain/book-details';
import { shelfEntryId } from '@journal/domain/documents';
import { differenceBy } from 'es-toolkit/array';
import { findDocuments, listDocuments } from '../../../store/documents.ts';
import type { Writer } from '../../../store/writer.ts';
import { idsNaming } from './ids-naming.ts';

/** Two copies of one book become one, which takes over the twin's shelves, check-ins, excerpts and plans. */
export async function combineBooks(writer: Writer, bookId: string, twinId: string): Promise<void> {
  const { db } = writer;
  const [book, twin] = await findDocuments(db, 'book', [bookId, twinId]);
  if (!book || !twin) return;

  const planIds = (await listDocuments(db, 'plan')).filter((plan) => plan.bookId === twinId).map(({ id }) => id);
  await writer.edit('plan', planIds, { bookId });
  await writer.edit('checkin', await idsNaming(db, 'readings', { bookId: twinId }), { bookId });
  await writer.edit('excerpt', await idsNaming(db, 'excerpts', { bookId: twinId }), { bookId });
  await takeOverShelves(writer, bookId, twinId);

  await writer.put('book', [{ id: bookId, fields: withGapsFilled(book, twin) }]);
  await writer.remove([twinId]);
}

/** A member who has both copies keeps the status of the one that stays. */
async function takeOverShelves({ db, put, remove }: Writer, bookId: string, twinId: string): Promise<void> {
  const entries = await findDocuments(db, 'shelfEntry', await idsNaming(db, 'shelfEntries', { bookId }));
  const twinEntries = await findDocuments(db, 'shelfEntry', await idsNaming(db, 'shelfEntries', { bookId: twinId }));

  const moved = differenceBy(twinEntries, entries, ({ memberId }) => memberId).map((entry) => ({
    id: shelfEntryId(entry.memberId, bookId),
    fields: { ...entry, bookId },
  }));
  await put('shelfEntry', moved);
  await remove(twinEntries.map(({ id }) => id));
}
