import { addDays, DAY_MS, type Day } from './days.ts';

/** Days in a row with a check-in, both ends included. */
export type Streak = { from: Day; to: Day; dayCount: number };

/** `readingDays` holds each day once, earliest first, here and below. */
export function streaksOf(readingDays: readonly Day[]): Streak[] {
  const streaks: Streak[] = [];
  let previousMs = -Infinity;

  for (const day of readingDays) {
    const dayMs = Date.parse(day);
    const latest = streaks.at(-1);
    if (latest && dayMs - previousMs === DAY_MS) {
      latest.to = day;
      latest.dayCount += 1;
    } else {
      streaks.push({ from: day, to: day, dayCount: 1 });
    }
    previousMs = dayMs;
  }
  return streaks;
}

/** A streak is alive until today ends without a check-in. After a flight west, it can reach into "tomorrow". */
export function currentStreakDays(readingDays: readonly Day[], today: Day): number {
  const yesterday = addDays(today, -1);
  const tomorrow = addDays(today, 1);
  return streaksOf(readingDays).find(({ from, to }) => to >= yesterday && from <= tomorrow)?.dayCount ?? 0;
}

export function longestStreakDays(readingDays: readonly Day[]): number {
  return streaksOf(readingDays).reduce((longest, { dayCount }) => Math.max(longest, dayCount), 0);
}

/** The first day on which any streak was this long. */
export function dayStreakReached(readingDays: readonly Day[], dayCount: number): Day | undefined {
  const streak = streaksOf(readingDays).find((each) => each.dayCount >= dayCount);
  return streak && addDays(streak.from, dayCount - 1);
}
