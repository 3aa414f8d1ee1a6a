import { instantOf, wallTimeAt } from '../days.ts';
import { lengthMinOf, onDay, spanProblem, spanUntil, timeFieldsOf, withEnd, withLength, withStart } from './span.ts';

const utc = () => 0;
const at = (wallTime) => instantOf(wallTime, utc);
const timesOf = ({ startMs, endMs }) => [wallTimeAt(startMs, utc), wallTimeAt(endMs, utc)];

const nowMs = at('2027-03-02T20:00');
const lastTwentyMinutes = spanUntil(nowMs, 20);

describe('setting the start and the finish', () => {
  test('the start can be set first', () => {
    const span = withEnd(withStart(lastTwentyMinutes, '2027-03-02T19:00', utc), '2027-03-02T19:25', utc);
    expect(timesOf(span)).toEqual(['2027-03-02T19:00', '2027-03-02T19:25']);
  });

  test('the finish can be set first', () => {
    const span = withStart(withEnd(lastTwentyMinutes, '2027-03-02T19:25', utc), '2027-03-02T19:00', utc);
    expect(timesOf(span)).toEqual(['2027-03-02T19:00', '2027-03-02T19:25']);
  });

  test('a start on another day keeps the length', () => {
    const span = withStart(lastTwentyMinutes, '2027-02-27T09:00', utc);
    expect(timesOf(span)).toEqual(['2027-02-27T09:00', '2027-02-27T09:20']);
  });

  test('a start on another day keeps a finishing time that was set by hand', () => {
    const span = withStart(withEnd(lastTwentyMinutes, '2027-03-02T19:25', utc), '2027-02-27T19:00', utc);
    expect(timesOf(span)).toEqual(['2027-02-27T19:00', '2027-02-27T19:25']);
  });

  test('a start just before midnight leaves a finish just after it', () => {
    const span = withStart(spanUntil(at('2027-03-03T00:20'), 10), '2027-03-02T23:50', utc);
    expect(timesOf(span)).toEqual(['2027-03-02T23:50', '2027-03-03T00:20']);
  });

  test('a finish before the start is left for the parent to see', () => {
    const span = withEnd(lastTwentyMinutes, '2027-03-02T19:00', utc);
    expect(spanProblem(span, nowMs)).toBe('The finish must come after the start.');
  });
});

describe('when the clocks go back in New York', () => {
  const newYork = (instantMs) => (instantMs < Date.parse('2026-11-01T06:00Z') ? -240 : -300);
  const thatMorning = spanUntil(instantOf('2026-11-01T08:00', newYork), 20);
  const from = (span, time) => withStart(span, `2026-11-01T${time}`, newYork);
  const until = (span, time) => withEnd(span, `2026-11-01T${time}`, newYork);

  test('01:50 to 01:10 is 20 minutes', () => {
    expect(lengthMinOf(until(from(thatMorning, '01:50'), '01:10'))).toBe(20);
  });

  test('01:50 to 01:10 is 20 minutes with the finish set first', () => {
    expect(lengthMinOf(from(until(thatMorning, '01:10'), '01:50'))).toBe(20);
  });

  test('01:10 to 01:30 gains no hour', () => {
    expect(lengthMinOf(until(from(thatMorning, '01:10'), '01:30'))).toBe(20);
  });

  test('the offset that is recorded is the one at the start', () => {
    expect(timeFieldsOf(until(from(thatMorning, '01:50'), '01:10'), newYork).utcOffsetMin).toBe(-240);
  });
});

describe('another length', () => {
  test('keeps the finish', () => {
    expect(timesOf(withLength(lastTwentyMinutes, 30))).toEqual(['2027-03-02T19:30', '2027-03-02T20:00']);
  });

  test('keeps a start that was set by hand', () => {
    const span = withLength(withStart(lastTwentyMinutes, '2027-03-02T07:00', utc), 30);
    expect(timesOf(span)).toEqual(['2027-03-02T07:00', '2027-03-02T07:30']);
  });
});

describe('another day', () => {
  test('keeps the time and the length', () => {
    const span = onDay(lastTwentyMinutes, '2027-03-01', utc, nowMs);
    expect(timesOf(span)).toEqual(['2027-03-01T19:40', '2027-03-01T20:00']);
  });

  test('ends now if that time is still to come', () => {
    const span = onDay(spanUntil(at('2027-03-01T22:00'), 10), '2027-03-02', utc, nowMs);
    expect(timesOf(span)).toEqual(['2027-03-02T19:50', '2027-03-02T20:00']);
  });
});

test.each([1, 600])('%i minutes can be saved', (minutes) => {
  expect(spanProblem(spanUntil(nowMs, minutes), nowMs)).toBeUndefined();
});

test('601 minutes are refused with the limit', () => {
  expect(spanProblem(spanUntil(nowMs, 601), nowMs)).toBe('A check-in lasts up to 600 minutes.');
});

test('a start in the future is refused', () => {
  expect(spanProblem(spanUntil(at('2027-03-02T20:21'), 20), nowMs)).toBe('The start cannot be in the future.');
});
