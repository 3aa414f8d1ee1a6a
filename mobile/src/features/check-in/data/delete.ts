import type { CheckIn } from '@journal/domain/documents';
import { addingReaders, readerIdsOf, removingReaders } from '@journal/domain/readers';
import { findDocument } from '../../../store/documents.ts';
import { handOverThoughts, moveThoughts } from '../../../store/sittings.ts';
import type { Writer } from '../../../store/writer.ts';

type Request = { memberId: string; scope: 'member' | 'everyone' };

/** What Undo needs. `heirId` is the check-in that took over the sitting's thoughts. */
export type Deletion = Request & { checkIn: CheckIn; heirId: string | undefined };

/** Passes over any that was deleted already. */
export async function deleteCheckIns(writer: Writer, ids: string[], request: Request): Promise<Deletion[]> {
  const deletions: Deletion[] = [];
  for (const id of ids) {
    // Each is read in its turn, since the one before may have handed it the thoughts.
    const checkIn = await findDocument(writer.db, 'checkin', id);
    if (checkIn) deletions.push(await deleteOne(writer, checkIn, request));
  }
  return deletions;
}

/** Last first, so that the thoughts travel back the way they came. */
export async function undoDeletions(writer: Writer, deletions: Deletion[]): Promise<void> {
  for (const deletion of [...deletions].reverse()) await undoOne(writer, deletion);
}

async function deleteOne(writer: Writer, checkIn: CheckIn, { memberId, scope }: Request): Promise<Deletion> {
  const { id } = checkIn;
  const readerIds = scope === 'member' ? readerIdsOf(checkIn) : [memberId];
  const heirId = await handOverThoughts(writer, { checkIn, memberId, readerIds });

  if (scope === 'member') await writer.edit('checkin', [id], removingReaders([memberId]));
  else await writer.remove([id]);

  return { memberId, scope, checkIn, heirId };
}

async function undoOne(writer: Writer, { memberId, scope, checkIn, heirId }: Deletion): Promise<void> {
  const { id } = checkIn;
  if (scope === 'member') await writer.edit('checkin', [id], addingReaders([memberId]));
  else await writer.put('checkin', [{ id, fields: checkIn }]);

  if (heirId) await moveThoughts(writer, heirId, id);
}
