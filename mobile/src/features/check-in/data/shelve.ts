import type { SittingBook } from '@journal/domain/check-in/form';
import { statusAfterReading } from '@journal/domain/check-in/shelving';
import { shelfEntryId } from '@journal/domain/documents';
import { keyBy, partition } from 'es-toolkit/array';
import { findDocuments } from '../../../store/documents.ts';
import type { Entry, Writer } from '../../../store/writer.ts';

/** Puts the books that were read on each reader's shelf. */
export async function shelve(writer: Writer, readerIds: string[], books: SittingBook[]): Promise<void> {
  const places = readerIds.flatMap((memberId) =>
    books.map((book) => ({ id: shelfEntryId(memberId, book.id), memberId, book })),
  );
  const ids = places.map(({ id }) => id);
  const stored = keyBy(await findDocuments(writer.db, 'shelfEntry', ids), ({ id }) => id);

  const entries = places.map(({ id, memberId, book }): Entry<'shelfEntry'> => {
    const status = statusAfterReading(stored[id]?.status, book.readToEnd);
    return { id, fields: { memberId, bookId: book.id, status, createdAt: stored[id]?.createdAt ?? writer.nowIso } };
  });

  // "Read to the end" was in view when they saved, so it is a person's choice. The rest the app does by itself.
  const [finished, others] = partition(entries, ({ fields }) => fields.status === 'finished');
  await writer.put('shelfEntry', finished);
  await writer.put('shelfEntry', others, { automatic: true });
}

/** Sets a finished book back to reading, for those of the readers who have no check-in that reached its end. */
export async function unfinish(writer: Writer, readerIds: string[], bookId: string): Promise<void> {
  const finishers = await writer.db
    .selectFrom('readings')
    .select('memberId')
    .distinct()
    .where('bookId', '=', bookId)
    .where('readToEnd', '=', 1)
    .execute();
  const entryIds = readerIds
    .filter((readerId) => finishers.every(({ memberId }) => memberId !== readerId))
    .map((readerId) => shelfEntryId(readerId, bookId));

  const entries = await findDocuments(writer.db, 'shelfEntry', entryIds);
  const finishedIds = entries.filter(({ status }) => status === 'finished').map(({ id }) => id);
  await writer.edit('shelfEntry', finishedIds, { status: 'reading' });
}
