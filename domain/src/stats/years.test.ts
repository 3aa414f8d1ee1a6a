import { isReportOpen, reportYears } from './years.ts';

test('this year’s report is still closed on 30 November', () => {
  expect(isReportOpen(2027, '2027-11-30')).toBe(false);
});

test('this year’s report opens on 1 December', () => {
  expect(isReportOpen(2027, '2027-12-01')).toBe(true);
});

test('a past year’s report is always open', () => {
  expect(isReportOpen(2026, '2027-01-01')).toBe(true);
});

test('the years on offer run back to the first check-in', () => {
  expect(reportYears('2024-12-31', '2027-03-02')).toEqual([2027, 2026, 2025, 2024]);
});

test('a new reader is offered last year too, until this year’s report opens', () => {
  expect(reportYears('2027-03-01', '2027-11-30')).toEqual([2027, 2026]);
  expect(reportYears('2027-03-01', '2027-12-01')).toEqual([2027]);
});
