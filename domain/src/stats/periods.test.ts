import { averageMinutes, daysIn, monthsIn, totalsBy, weeksIn } from './periods.ts';

const WEEK = { from: '2027-03-01', to: '2027-03-07' };

test('a week is cut short at the ends of the period', () => {
  expect(weeksIn({ from: '2026-01-01', to: '2026-01-06' }, 1)).toEqual([
    { from: '2026-01-01', to: '2026-01-04' },
    { from: '2026-01-05', to: '2026-01-06' },
  ]);
});

test('February of a leap year ends on the 29th', () => {
  const [, february] = monthsIn({ from: '2028-01-01', to: '2028-12-31' });

  expect(february).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test('a day with no reading shows as zero', () => {
  const totals = totalsBy(daysIn(WEEK), [{ day: '2027-03-02', minutes: 25, checkInCount: 2 }]);

  expect(totals.map(({ minutes }) => minutes)).toEqual([0, 25, 0, 0, 0, 0, 0]);
});

test('an average leaves out the days before the first check-in and those still to come', () => {
  const totals = totalsBy(daysIn(WEEK), [{ day: '2027-03-02', minutes: 30, checkInCount: 1 }]);

  expect(averageMinutes(totals, { from: '2027-03-02', to: '2027-03-04' })).toBe(10);
});

test('an average counts a day that is still “tomorrow” after a flight west', () => {
  const totals = totalsBy(daysIn(WEEK), [{ day: '2027-03-03', minutes: 30, checkInCount: 1 }]);

  expect(averageMinutes(totals, { from: '2027-03-02', to: '2027-03-02' })).toBe(15);
});
