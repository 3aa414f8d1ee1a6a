import type { Span } from '@journal/domain/check-in/span';
import { addDays, dayAt } from '@journal/domain/days';
import type { Database } from '../../../store/tables.ts';

/** A check-in's day is on its own clock, and it may have begun the day before, so it is within two days of UTC's. */
const NEARBY_DAYS = 2;

type OverlapQuestion = { readerIds: string[]; span: Span; exceptSittingId?: string };

/** Those of the readers who have another check-in during the span. The edited sitting's own make way for it. */
export async function overlappingReaderIds(db: Database, question: OverlapQuestion): Promise<string[]> {
  const { readerIds, span, exceptSittingId = '' } = question;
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
    .where('sittingId', '!=', exceptSittingId)
    .execute();
  return rows.map(({ memberId }) => memberId);
}
