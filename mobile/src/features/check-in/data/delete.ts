import type { CheckIn } from '@journal/domain/documents';
import { addingReaders, readerIdsOf, removingReaders } from '@journal/domain/readers';
import { findDocument } from '../../../store/documents.ts';
import { handOverThoughts, moveThoughts } from '../../../store/sittings.ts';
import type { Writer } from '../../../store/writer.ts';

type Request = { id: string; memberId: string; scope: 'member' | 'everyone' };

/** What Undo needs. `heirId` is the check-in that took over the sitting's thoughts. */
export type Deletion = Request & { checkIn: CheckIn; heirId: string | undefined };

/** Null if it was deleted already. */
export async function deleteCheckIn(writer: Writer, request: Request): Promise<Deletion | null> {
  const { id, memberId, scope } = request;
  const checkIn = await findDocument(writer.db, 'checkin', id);
  if (!checkIn) return null;

  const readerIds = scope === 'member' ? readerIdsOf(checkIn) : [memberId];
  const heirId = await handOverThoughts(writer, { checkIn, memberId, readerIds });

  if (scope === 'member') await writer.edit('checkin', [id], removingReaders([memberId]));
  else await writer.remove([id]);

  return { ...request, checkIn, heirId };
}

export async function undoDeletion(writer: Writer, { id, memberId, scope, checkIn, heirId }: Deletion): Promise<void> {
  if (scope === 'member') await writer.edit('checkin', [id], addingReaders([memberId]));
  else await writer.put('checkin', [{ id, fields: checkIn }]);

  if (heirId) await moveThoughts(writer, heirId, id);
}
