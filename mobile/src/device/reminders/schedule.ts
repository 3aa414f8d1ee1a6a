import { wallTimeAt, type WallTime } from '@journal/domain/days';
import { sortBy } from 'es-toolkit/array';
import type { Clock } from '../../ports/clock.ts';
import type { Reminder } from '../../ports/reminders.ts';

/** iOS keeps no more than this. */
const MOST_SCHEDULED = 64;

export function remindersToSchedule(reminders: readonly Reminder[], clock: Clock): Reminder[] {
  const now = wallTimeAt(clock.nowMs(), clock.zone);
  const toCome = reminders.filter(({ at }) => at > now);
  return sortBy(toCome, ['at']).slice(0, MOST_SCHEDULED);
}

export function calendarFields(at: WallTime): Partial<Record<'year' | 'month' | 'day' | 'hour' | 'minute', number>> {
  const [year, month, day, hour, minute] = at.split(/\D/).map(Number);
  return { year, month, day, hour, minute };
}
