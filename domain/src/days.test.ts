import {
  addDays,
  dayAt,
  daysBetween,
  eachDay,
  instantOf,
  localStartOf,
  startOfWeek,
  toIso,
  wallTimeAt,
} from './days.ts';

const SUMMER_STARTS_MS = Date.parse('2026-03-08T07:00Z');
const SUMMER_ENDS_MS = Date.parse('2026-11-01T06:00Z');
const newYork = (instantMs) => (instantMs >= SUMMER_STARTS_MS && instantMs < SUMMER_ENDS_MS ? -240 : -300);
const kathmandu = () => 345;

test('a wall clock can be three quarters of an hour off the hour', () => {
  expect(wallTimeAt(Date.parse('2026-06-01T12:00Z'), kathmandu)).toBe('2026-06-01T17:45');
});

test('a day lasts until midnight in its own zone', () => {
  expect(dayAt(Date.parse('2026-01-01T02:00Z'), newYork)).toBe('2025-12-31');
});

describe('instantOf', () => {
  test('uses the offset of that very hour on the day the clocks change', () => {
    expect(toIso(instantOf('2026-03-08T19:00', newYork))).toBe('2026-03-08T23:00:00.000Z');
  });

  test('gives the first of a time that comes twice', () => {
    expect(toIso(instantOf('2026-11-01T01:50', newYork))).toBe('2026-11-01T05:50:00.000Z');
  });

  test('a story from 01:50 to 01:10 on the night the clocks go back lasts 20 minutes', () => {
    const startMs = instantOf('2026-11-01T01:50', newYork);

    expect(instantOf('2026-11-01T01:10', newYork, startMs) - startMs).toBe(20 * 60_000);
  });

  test('moves a time that the clocks skipped forward with them', () => {
    expect(wallTimeAt(instantOf('2026-03-08T02:30', newYork), newYork)).toBe('2026-03-08T03:30');
  });
});

test('a check-in counts on the day and hour of the phone that logged it', () => {
  const inLosAngeles = { startAt: '2026-01-01T03:30:00.000Z', utcOffsetMin: -480 };

  expect(localStartOf(inLosAngeles)).toEqual({ day: '2025-12-31', hour: 19 });
});

test('adding a day knows leap years', () => {
  expect(addDays('2028-02-28', 1)).toBe('2028-02-29');
});

test('the days between two are negative when the second is the earlier', () => {
  expect(daysBetween('2027-01-02', '2026-12-30')).toBe(-3);
});

test('a range of days includes both ends', () => {
  expect(eachDay('2026-03-28', '2026-03-30')).toEqual(['2026-03-28', '2026-03-29', '2026-03-30']);
});

test('a range that ends before it starts is empty', () => {
  expect(eachDay('2026-03-30', '2026-03-20')).toEqual([]);
});

test.each([
  ['Sunday', 0, '2027-03-07'],
  ['Monday', 1, '2027-03-01'],
  ['Saturday', 6, '2027-03-06'],
])('a week can start on %s', (_, firstWeekday, start) => {
  expect(startOfWeek('2027-03-07', firstWeekday)).toBe(start);
});
