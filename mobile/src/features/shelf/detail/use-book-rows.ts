import { plural } from '@journal/domain/text';
import { useState } from 'react';
import { useJournalQuery } from '../../../journal/queries.ts';
import { useGrowingLimit } from '../../../journal/use-growing-limit.ts';
import { listExcerpts, type ExcerptEntry } from '../../../store/excerpts.ts';
import { listReadings, type Reading } from '../../../store/readings.ts';
import type { BookTotals } from '../data/book-detail.ts';
import type { Place } from '../data/shelved-book.ts';

const FIRST_EXCERPT_COUNT = 2;
const FIRST_CHECK_IN_COUNT = 30;

export type BookRow = { key: string } & (
  | { kind: 'heading'; text: string }
  | { kind: 'excerpt'; entry: ExcerptEntry }
  | { kind: 'more'; label: string; onPress: () => void }
  | { kind: 'reading'; reading: Reading }
);

/** The excerpts come first, since nobody would scroll past 400 check-ins to find them. */
export function useBookRows(
  { memberId, bookId }: Place,
  totals: BookTotals,
): { rows: BookRow[]; showMore: () => void } {
  const [showsAllExcerpts, setShowsAllExcerpts] = useState(false);
  const { limit, growIfFilled } = useGrowingLimit(FIRST_CHECK_IN_COUNT);

  const { excerpts = [], readings = [] } =
    useJournalQuery(['book-rows', memberId, bookId, showsAllExcerpts, limit], async (db) => ({
      excerpts: await listExcerpts(db, memberId, { bookId, limit: showsAllExcerpts ? undefined : FIRST_EXCERPT_COUNT }),
      readings: await listReadings(db, memberId, { bookId, limit }),
    })) ?? {};

  const rows: BookRow[] = [];
  if (excerpts.length > 0) {
    rows.push({ kind: 'heading', key: 'excerpts', text: plural(totals.excerptCount, 'excerpt') });
    for (const entry of excerpts) rows.push({ kind: 'excerpt', key: entry.excerpt.id, entry });
    if (!showsAllExcerpts && totals.excerptCount > FIRST_EXCERPT_COUNT) {
      rows.push({ kind: 'more', key: 'more', label: 'Show all excerpts', onPress: () => setShowsAllExcerpts(true) });
    }
  }
  if (readings.length > 0) {
    rows.push({ kind: 'heading', key: 'check-ins', text: plural(totals.checkInCount, 'check-in') });
    for (const reading of readings) rows.push({ kind: 'reading', key: reading.checkIn.id, reading });
  }

  return { rows, showMore: () => growIfFilled(readings.length) };
}
