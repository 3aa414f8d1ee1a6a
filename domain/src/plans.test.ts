import { currentPlan, progressOf, reminderDays } from './plans.ts';

const plan = { dailyTargetMin: 20, startDate: '2027-03-01', endDate: '2027-03-03' };

function daysOf(...minutes: number[]) {
  return minutes.map((each, index) => ({ day: `2027-03-0${index + 1}`, minutes: each }));
}

test('a day is met at exactly the target', () => {
  expect(progressOf(plan, daysOf(20), '2027-03-01').isTodayMet).toBe(true);
});

test('a day a minute short is not met', () => {
  expect(progressOf(plan, daysOf(19), '2027-03-01').isTodayMet).toBe(false);
});

test('a plan is done once every day is met', () => {
  expect(progressOf(plan, daysOf(20, 25, 20), '2027-03-03').status).toBe('done');
});

test('a plan with an unmet day stays active through its last day', () => {
  expect(progressOf(plan, daysOf(5, 25, 20), '2027-03-03').status).toBe('active');
});

test('a plan with an unmet day is missed once its last day has passed', () => {
  expect(progressOf(plan, daysOf(5, 25, 20), '2027-03-04').status).toBe('missed');
});

test('reading after the last day meets nothing', () => {
  expect(progressOf(plan, daysOf(20, 0, 0, 60), '2027-03-04')).toMatchObject({ metDayCount: 1, dayCount: 3 });
});

test('the current plan is the running one that ends soonest', () => {
  const longer = { ...plan, endDate: '2027-04-01' };
  const over = { ...plan, endDate: '2027-03-01' };

  expect(currentPlan([longer, over, plan], '2027-03-02')).toBe(plan);
});

test('a plan that has not started is not current', () => {
  expect(currentPlan([plan], '2027-02-28')).toBeUndefined();
});

test('reminders fall only on the plan’s own days', () => {
  expect(reminderDays(plan, '2027-02-20', false)).toEqual(['2027-03-01', '2027-03-02', '2027-03-03']);
});

test('a met day has no reminder', () => {
  expect(reminderDays(plan, '2027-03-02', true)).toEqual(['2027-03-03']);
});
