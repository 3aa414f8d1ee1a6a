import { HOUR_MS } from '../days.ts';
import { lengthMinOf } from './span.ts';
import { isForgotten, isTooShort, timedSpan } from './timer.ts';

const startMs = Date.parse('2027-03-02T19:00:40Z');

test('a timer counts as forgotten only past two hours', () => {
  expect([2 * HOUR_MS, 2 * HOUR_MS + 1].map((ms) => isForgotten(startMs, startMs + ms))).toEqual([false, true]);
});

test('a reading is too short only under half a minute', () => {
  expect([29_999, 30_000].map((ms) => isTooShort(startMs, startMs + ms))).toEqual([true, false]);
});

test('the timed minutes are rounded from the seconds that really passed', () => {
  expect(lengthMinOf(timedSpan(startMs, Date.parse('2027-03-02T19:25:05Z')))).toBe(24);
});

test('a clock that was set back during the reading still gives a minute', () => {
  expect(lengthMinOf(timedSpan(startMs, startMs - HOUR_MS))).toBe(1);
});
