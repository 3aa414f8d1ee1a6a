import { addDays, dayAt, daysBetween, instantOf, MINUTE_MS, toIso, wallTimeAt } from '../days.ts';
import type { Day, WallTime, Zone } from '../days.ts';
import { durationMinOf, type CheckIn } from '../documents.ts';
import { LIMITS } from '../limits.ts';

/** When a reading began and ended. `pinned` is the end of it that was last set on purpose. */
export type Span = { startMs: number; endMs: number; pinned?: 'start' | 'end' };

export type TimeFields = Pick<CheckIn, 'startAt' | 'endAt' | 'utcOffsetMin' | 'durationMin'>;

/** For when nothing tells how long they read. */
export const USUAL_LENGTH_MIN = 15;

export function lengthMinOf({ startMs, endMs }: Span): number {
  return durationMinOf(startMs, endMs);
}

export function spanOf({ startAt, endAt }: TimeFields): Span {
  return { startMs: Date.parse(startAt), endMs: Date.parse(endAt) };
}

export function timeFieldsOf(span: Span, zone: Zone): TimeFields {
  const { startMs, endMs } = span;
  return { startAt: toIso(startMs), endAt: toIso(endMs), utcOffsetMin: zone(startMs), durationMin: lengthMinOf(span) };
}

/** Why the span cannot be saved, if it cannot. */
export function spanProblem(span: Span, nowMs: number): string | undefined {
  return span.startMs > nowMs ? 'The start cannot be in the future.' : lengthProblem(span);
}

function lengthProblem(span: Span): string | undefined {
  if (lengthMinOf(span) < 1) return 'The finish must come after the start.';
  if (lengthMinOf(span) > LIMITS.checkInMin) return `A check-in lasts up to ${LIMITS.checkInMin} minutes.`;
  return undefined;
}

/** Seconds are dropped, so that the two times on screen always differ by the minutes that are saved. */
function onTheMinute(instantMs: number): number {
  return Math.floor(instantMs / MINUTE_MS) * MINUTE_MS;
}

export function spanFrom(instantMs: number, lengthMin: number): Span {
  const startMs = onTheMinute(instantMs);
  return { startMs, endMs: startMs + lengthMin * MINUTE_MS, pinned: 'start' };
}

export function spanUntil(instantMs: number, lengthMin: number): Span {
  const endMs = onTheMinute(instantMs);
  return { startMs: endMs - lengthMin * MINUTE_MS, endMs };
}

/** The same length, at another time. */
export function endingAt(span: Span, instantMs: number): Span {
  return spanUntil(instantMs, usableLengthMin(span));
}

export function withLength(span: Span, lengthMin: number): Span {
  if (span.pinned === 'start') return spanFrom(span.startMs, lengthMin);
  return { ...span, ...spanUntil(span.endMs, lengthMin) };
}

/** The finish stays, so that the two can be set in either order. Only a start on another day takes it along. */
export function withStart(span: Span, start: WallTime, zone: Zone): Span {
  const end = wallTimeAt(span.endMs, zone);
  const movedDays = daysBetween(dayAt(span.startMs, zone), start.slice(0, 10));

  const toSameEnd = spanBetween(start, end, zone);
  if (movedDays === 0 || !lengthProblem(toSameEnd)) return { ...toSameEnd, pinned: 'start' };

  const toSameTimeOfDay = spanBetween(start, daysLater(end, movedDays), zone);
  if (span.pinned === 'end' && !lengthProblem(toSameTimeOfDay)) return { ...toSameTimeOfDay, pinned: 'start' };

  return spanFrom(instantOf(start, zone), usableLengthMin(span));
}

export function withEnd(span: Span, end: WallTime, zone: Zone): Span {
  return { ...spanBetween(wallTimeAt(span.startMs, zone), end, zone), pinned: 'end' };
}

/** The same time and length on another day, or ending now if that time is still to come. */
export function onDay(span: Span, day: Day, zone: Zone, nowMs: number): Span {
  const startMs = instantOf(day + wallTimeAt(span.startMs, zone).slice(10), zone);
  const lengthMin = usableLengthMin(span);

  return { ...span, ...spanUntil(startMs > nowMs ? nowMs : startMs + lengthMin * MINUTE_MS, lengthMin) };
}

/** When clocks go back they show an hour twice. The shortest reading that fits both times is the likely one. */
function spanBetween(start: WallTime, end: WallTime, zone: Zone): Span {
  const firstStartMs = instantOf(start, zone);
  const lastStartMs = instantOf(start, zone, firstStartMs);
  const endMs = instantOf(end, zone, firstStartMs);

  return { startMs: lastStartMs < endMs ? lastStartMs : firstStartMs, endMs };
}

function usableLengthMin(span: Span): number {
  return lengthProblem(span) ? USUAL_LENGTH_MIN : lengthMinOf(span);
}

function daysLater(wallTime: WallTime, count: number): WallTime {
  return addDays(wallTime.slice(0, 10), count) + wallTime.slice(10);
}
