import { HOUR_MS } from '../days.ts';
import { durationMinOf } from '../documents.ts';
import { spanFrom, type Span } from './span.ts';

const FORGOTTEN_AFTER_MS = 2 * HOUR_MS;

/** The reader has more likely fallen asleep than read for this long. */
export function isForgotten(startMs: number, nowMs: number): boolean {
  return nowMs - startMs > FORGOTTEN_AFTER_MS;
}

/** Under half a minute, which rounds to no minutes at all. */
export function isTooShort(startMs: number, nowMs: number): boolean {
  return durationMinOf(startMs, nowMs) < 1;
}

export function timedSpan(startMs: number, stoppedMs: number): Span {
  return spanFrom(startMs, Math.max(1, durationMinOf(startMs, stoppedMs)));
}
