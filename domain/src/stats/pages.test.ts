import { dayOnPageAfter, dayOnPageBefore, pageWith } from './pages.ts';

const SUNDAY = 0;
const MONDAY = 1;
const SATURDAY = 6;

test.each([
  [MONDAY, '2027-03-01'],
  [SUNDAY, '2027-02-28'],
  [SATURDAY, '2027-02-27'],
])('where weeks start on weekday %i, the days of 2 March start on %s', (firstWeekday, from) => {
  expect(pageWith('2027-03-02', 'day', firstWeekday).from).toBe(from);
});

test('a page of weeks is the eight that end with this one', () => {
  expect(pageWith('2027-03-02', 'week', MONDAY)).toMatchObject({ from: '2027-01-11', to: '2027-03-07' });
});

describe.each(['day', 'week', 'month'])('by %s', (unit) => {
  test.each(['2024-01-01', '2025-01-01'])('a step back from %s and a step forward return to the same page', (day) => {
    const page = pageWith(day, unit, MONDAY);

    const before = pageWith(dayOnPageBefore(page), unit, MONDAY);

    expect(pageWith(dayOnPageAfter(before), unit, MONDAY)).toEqual(page);
  });
});
