import { shelfEntryId } from '@journal/domain/documents';
import { readerIdsOf, removingReaders } from '@journal/domain/readers';
import { findDocuments } from '../../../store/documents.ts';
import { listPlans } from '../../../store/plans.ts';
import { handOverThoughts } from '../../../store/sittings.ts';
import type { Writer } from '../../../store/writer.ts';
import { idsNaming } from './ids-naming.ts';
import type { Place } from './shelved-book.ts';

/** What becomes of the member's check-ins and excerpts of the book. */
export type HistoryChoice = 'keep' | 'delete';

/** Takes a book off one shelf. The family's Book stays, so adding it again brings back the history that was kept. */
export async function deleteBook(writer: Writer, place: Place, history: HistoryChoice): Promise<void> {
  const { memberId, bookId } = place;
  const plans = await listPlans(writer.db, memberId);
  const planIds = plans.filter((plan) => plan.bookId === bookId).map(({ id }) => id);

  await writer.remove([shelfEntryId(memberId, bookId)]);
  await writer.edit('plan', planIds, { bookId: null });
  if (history === 'keep') return;

  await writer.remove(await idsNaming(writer.db, 'excerpts', place));
  await leaveCheckIns(writer, place);
}

/** A shared check-in only loses this reader. */
async function leaveCheckIns(writer: Writer, place: Place): Promise<void> {
  const { memberId } = place;
  const checkIns = await findDocuments(writer.db, 'checkin', await idsNaming(writer.db, 'readings', place));

  const sharedIds: string[] = [];
  const ownIds: string[] = [];
  for (const checkIn of checkIns) {
    const readerIds = readerIdsOf(checkIn);
    await handOverThoughts(writer, { checkIn, memberId, readerIds });

    if (readerIds.length > 1) sharedIds.push(checkIn.id);
    else ownIds.push(checkIn.id);
  }

  await writer.edit('checkin', sharedIds, removingReaders([memberId]));
  await writer.remove(ownIds);
}
