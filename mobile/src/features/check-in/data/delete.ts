import { thoughtsHeir } from '@journal/domain/check-in/sitting';
import type { CheckIn } from '@journal/domain/documents';
import { addingReaders, readerIdsOf, removingReaders } from '@journal/domain/readers';
import { findDocument, findDocuments } from '../../../store/documents.ts';
import type { Writer } from '../../../store/writer.ts';
import { sittingOf } from './sittings.ts';

type Request = { id: string; memberId: string; scope: 'member' | 'everyone' };

/** What Undo needs. `heirId` is the check-in that took over the sitting's thoughts. */
export type Deletion = Request & { checkIn: CheckIn; heirId: string | undefined };

/** Null if it was deleted already. */
export async function deleteCheckIn(writer: Writer, request: Request): Promise<Deletion | null> {
  const { id, memberId, scope } = request;
  const checkIn = await findDocument(writer.db, 'checkin', id);
  if (!checkIn) return null;

  const sitting = await sittingOf(writer.db, memberId, checkIn);
  const heir = thoughtsHeir(checkIn, sitting, scope === 'member' ? readerIdsOf(checkIn) : [memberId]);
  if (heir) await moveThoughts(writer, id, heir.id);

  if (scope === 'member') await writer.edit('checkin', [id], removingReaders([memberId]));
  else await writer.remove([id]);

  return { ...request, checkIn, heirId: heir?.id };
}

export async function undoDeletion(writer: Writer, { id, memberId, scope, checkIn, heirId }: Deletion): Promise<void> {
  if (scope === 'member') await writer.edit('checkin', [id], addingReaders([memberId]));
  else await writer.put('checkin', [{ id, fields: checkIn }]);

  if (heirId) await moveThoughts(writer, heirId, id);
}

async function moveThoughts(writer: Writer, fromId: string, toId: string): Promise<void> {
  const [from, to] = await findDocuments(writer.db, 'checkin', [fromId, toId]);
  if (!from || !to) return;

  await writer.edit('checkin', [toId], { thoughts: from.thoughts ?? null });
  await writer.edit('checkin', [fromId], { thoughts: null });
}
