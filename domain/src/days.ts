/** A calendar day in no zone: "2027-03-02". Days compare rightly as strings. */
export type Day = string;

/** What a clock on the wall shows: "2027-03-02T19:25". */
export type WallTime = string;

/** A time zone: how many minutes it is ahead of UTC at an instant. */
export type Zone = (instantMs: number) => number;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toIso(instantMs: number): string {
  return new Date(instantMs).toISOString();
}

export function wallTimeAt(instantMs: number, zone: Zone): WallTime {
  return toIso(instantMs + zone(instantMs) * MINUTE_MS).slice(0, 16);
}

export function dayAt(instantMs: number, zone: Zone): Day {
  return wallTimeAt(instantMs, zone).slice(0, 10);
}

/**
 * The instant at which a zone's clocks show `wallTime`. When clocks go back they show it twice: this gives the first
 * that is later than `afterMs`. A time that the clocks skipped is moved forward with them.
 */
export function instantOf(wallTime: WallTime, zone: Zone, afterMs: number = -Infinity): number {
  const asIfUtcMs = Date.parse(`${wallTime}:00Z`);
  const byOffsetBefore = asIfUtcMs - zone(asIfUtcMs - DAY_MS) * MINUTE_MS;
  const byOffsetAfter = asIfUtcMs - zone(asIfUtcMs + DAY_MS) * MINUTE_MS;

  const matches = [byOffsetBefore, byOffsetAfter].filter((instantMs) => wallTimeAt(instantMs, zone) === wallTime);
  return matches.find((instantMs) => instantMs > afterMs) ?? matches[0] ?? byOffsetBefore;
}

/** The day and hour on which a check-in counts: its start, on the clock of the phone that logged it. */
export function localStartOf(checkIn: { startAt: string; utcOffsetMin: number }): { day: Day; hour: number } {
  const wallTime = wallTimeAt(Date.parse(checkIn.startAt), () => checkIn.utcOffsetMin);
  return { day: wallTime.slice(0, 10), hour: Number(wallTime.slice(11, 13)) };
}

export function addDays(day: Day, count: number): Day {
  return toIso(Date.parse(day) + count * DAY_MS).slice(0, 10);
}

/** 0 for the same day, and negative when `to` is the earlier. */
export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Both ends included. */
export function eachDay(from: Day, to: Day): Day[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

/** 0 is Sunday and 6 is Saturday. */
export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay();
}

export function startOfWeek(day: Day, firstWeekday: number): Day {
  return addDays(day, -((weekdayOf(day) - firstWeekday + 7) % 7));
}
