import { thoughtsHeir } from '@journal/domain/check-in/sitting';
import { addDays, localStartOf } from '@journal/domain/days';
import type { CheckIn } from '@journal/domain/documents';
import { findDocuments } from './documents.ts';
import type { Database } from './tables.ts';
import type { Writer } from './writer.ts';

/** A member's check-ins that were logged in one go with this one and still lie within a day of it, in order. */
export async function sittingOf(db: Database, memberId: string, checkIn: CheckIn): Promise<CheckIn[]> {
  if (!checkIn.sittingId) return [checkIn];

  const { day } = localStartOf(checkIn);
  const rows = await db
    .selectFrom('readings')
    .select('id')
    .where('memberId', '=', memberId)
    .where((row) => row.between('day', addDays(day, -1), addDays(day, 1)))
    .where('sittingId', '=', checkIn.sittingId)
    .orderBy('startMs')
    .execute();
  const ids = rows.map(({ id }) => id);
  return findDocuments(db, 'checkin', ids);
}

type Leaving = { checkIn: CheckIn; memberId: string; readerIds: string[] };

/** Before a check-in goes, its sitting's thoughts move to another that `readerIds` still see. Gives that one's id. */
export async function handOverThoughts(
  writer: Writer,
  { checkIn, memberId, readerIds }: Leaving,
): Promise<string | undefined> {
  if (!checkIn.thoughts) return undefined;

  const heir = thoughtsHeir(checkIn, await sittingOf(writer.db, memberId, checkIn), readerIds);
  if (heir) await moveThoughts(writer, checkIn.id, heir.id);
  return heir?.id;
}

export async function moveThoughts(writer: Writer, fromId: string, toId: string): Promise<void> {
  const [from, to] = await findDocuments(writer.db, 'checkin', [fromId, toId]);
  if (!from || !to) return;

  await writer.edit('checkin', [toId], { thoughts: from.thoughts ?? null });
  await writer.edit('checkin', [fromId], { thoughts: null });
}
