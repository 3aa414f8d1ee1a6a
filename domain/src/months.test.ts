import { addMonths, endOfMonth } from './months.ts';

test('a month after 31 January is February', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-01');
});

test('a month before January is in the year before', () => {
  expect(addMonths('2027-01-15', -1)).toBe('2026-12-01');
});

test('February of a leap year ends on the 29th', () => {
  expect(endOfMonth('2028-02-10')).toBe('2028-02-29');
});
