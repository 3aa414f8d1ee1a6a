import type { Span } from '@journal/domain/check-in/span';
import { addDays, dayAt, localStartOf } from '@journal/domain/days';
import type { CheckIn } from '@journal/domain/documents';
import { findDocuments } from '../../../store/documents.ts';
import { listReadings } from '../../../store/readings.ts';
import type { Database } from '../../../store/tables.ts';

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

export async function lastSittingOf(db: Database, memberId: string): Promise<CheckIn[]> {
  const [latest] = await listReadings(db, memberId, { limit: 1 });
  return latest ? sittingOf(db, memberId, latest.checkIn) : [];
}

/** A check-in's day is on its own clock, and it may have begun the day before, so it is within two days of UTC's. */
const NEARBY_DAYS = 2;

type OverlapQuestion = { readerIds: string[]; span: Span; exceptId?: string };

/** Those of the readers who have another check-in during the span. */
export async function overlappingReaderIds(db: Database, question: OverlapQuestion): Promise<string[]> {
  const { readerIds, span, exceptId = '' } = question;
  const utc = (): number => 0;

  const rows = await db
    .selectFrom('readings')
    .select('memberId')
    .distinct()
    .where('memberId', 'in', readerIds)
    .where('day', '>=', addDays(dayAt(span.startMs, utc), -NEARBY_DAYS))
    .where('day', '<=', addDays(dayAt(span.endMs, utc), NEARBY_DAYS))
    .where('startMs', '<', span.endMs)
    .where('endMs', '>', span.startMs)
    .where('id', '!=', exceptId)
    .execute();
  return rows.map(({ memberId }) => memberId);
}
