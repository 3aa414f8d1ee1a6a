import type { Period } from '@journal/domain/stats/periods';
import { readingsIn } from '../../store/readings-in.ts';
import type { Database, IndexTables } from '../../store/tables.ts';

export type LogRow = Pick<
  IndexTables['readings'],
  'id' | 'day' | 'pageFrom' | 'pageTo' | 'readToEnd' | 'durationMin' | 'mode'
> & {
  /** Null for a book that is not on the reader's shelf. */
  title: string | null;
};

/** A member's check-ins in a period, the earliest first. */
export function readSchoolLog(db: Database, memberId: string, period: Period): Promise<LogRow[]> {
  return readingsIn(db, [memberId], period)
    .leftJoin('shelfEntries', (join) =>
      join.onRef('shelfEntries.bookId', '=', 'readings.bookId').on('shelfEntries.memberId', '=', memberId),
    )
    .leftJoin('books', 'books.id', 'shelfEntries.bookId')
    .select(['readings.id', 'day', 'title', 'pageFrom', 'pageTo', 'readToEnd', 'durationMin', 'mode'])
    .orderBy('day')
    .orderBy('startMs')
    .execute();
}

export function describePages({ pageFrom, pageTo, readToEnd }: LogRow): string {
  if (pageFrom && pageTo) return pageFrom === pageTo ? String(pageFrom) : `${pageFrom}–${pageTo}`;
  if (pageFrom) return readToEnd ? `${pageFrom}–end` : `From ${pageFrom}`;
  if (pageTo) return `To ${pageTo}`;
  return readToEnd ? 'To the end' : '';
}
