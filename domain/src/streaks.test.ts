import { eachDay } from './days.ts';
import { currentStreakDays, dayStreakReached, longestStreakDays, streaksOf } from './streaks.ts';

const MARCH_1_TO_5 = eachDay('2027-03-01', '2027-03-05');

test('a day without a check-in parts two streaks', () => {
  expect(streaksOf(['2027-03-01', '2027-03-02', '2027-03-04'])).toEqual([
    { from: '2027-03-01', to: '2027-03-02', dayCount: 2 },
    { from: '2027-03-04', to: '2027-03-04', dayCount: 1 },
  ]);
});

test('a streak runs through New Year and a leap day', () => {
  expect(longestStreakDays(eachDay('2027-12-31', '2028-03-01'))).toBe(62);
});

test('the longest streak need not be the latest', () => {
  expect(longestStreakDays([...MARCH_1_TO_5, '2027-03-09'])).toBe(5);
});

test('with no check-ins the longest streak is 0', () => {
  expect(longestStreakDays([])).toBe(0);
});

describe('the current streak', () => {
  test('counts today', () => {
    expect(currentStreakDays(MARCH_1_TO_5, '2027-03-05')).toBe(5);
  });

  test('is alive while today has no check-in yet', () => {
    expect(currentStreakDays(MARCH_1_TO_5, '2027-03-06')).toBe(5);
  });

  test('ends once a whole day has passed without one', () => {
    expect(currentStreakDays(MARCH_1_TO_5, '2027-03-07')).toBe(0);
  });

  test('is no shorter when a flight west turns the date back', () => {
    expect(currentStreakDays(MARCH_1_TO_5, '2027-03-04')).toBe(5);
  });

  test('is not started by a check-in that a wrong clock put in next year', () => {
    expect(currentStreakDays(['2028-03-05'], '2027-03-05')).toBe(0);
  });
});

test('three days in a row are reached on the third day of the first such run', () => {
  const days = ['2027-02-01', '2027-02-02', ...MARCH_1_TO_5, ...eachDay('2027-04-01', '2027-04-09')];

  expect(dayStreakReached(days, 3)).toBe('2027-03-03');
});
