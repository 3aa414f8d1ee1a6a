import { localStartOf, type Day } from '@journal/domain/days';
import { groupBy } from 'es-toolkit/array';
import { minutesByDay } from '../../store/minutes.ts';
import { listReadings, type Reading } from '../../store/readings.ts';
import type { Database } from '../../store/tables.ts';

export const FIRST_PAGE_SIZE = 60;

type HistoryRow = { kind: 'day'; day: Day; minutes: number } | { kind: 'reading'; reading: Reading };
export type History = { rows: HistoryRow[]; checkInCount: number };

/** A member's latest check-ins under their days. A day's minutes are whole, even where `limit` cuts its rows short. */
export async function readHistory(db: Database, memberId: string, limit: number): Promise<History> {
  const readings = await listReadings(db, memberId, { limit });
  const oldest = readings.at(-1);
  if (!oldest) return { rows: [], checkInCount: 0 };

  const readingsByDay = groupBy(readings, dayOf);
  const days = await minutesByDay(db, memberId, { from: dayOf(oldest) });

  const rows: HistoryRow[] = [];
  for (const { day, minutes } of days.reverse()) {
    rows.push({ kind: 'day', day, minutes });
    for (const reading of readingsByDay[day] ?? []) rows.push({ kind: 'reading', reading });
  }
  return { rows, checkInCount: readings.length };
}

function dayOf({ checkIn }: Reading): Day {
  return localStartOf(checkIn).day;
}
