import { screen } from '@testing-library/react-native';
import { choose, goTo, setTime, tap, type } from '../../../test/actions.ts';
import { aCheckIn, aPlan, gruffalo, mia, onShelf } from '../../../test/journal.ts';
import { openApp } from '../../../test/render-app.tsx';

async function openPlans(...journal) {
  const phone = await openApp({ journal: [mia, gruffalo, onShelf(mia, gruffalo), ...journal] });
  await goTo('/plans');
  return phone;
}

test('a new plan runs for 30 days from today', async () => {
  await openPlans();

  await tap('New plan');
  await tap('Save');

  expect(await screen.findByText('Any book · 2 Mar – 31 Mar')).toBeOnTheScreen();
});

test('a plan for one book counts only that book’s minutes', async () => {
  const start = '2027-03-02T18:00';
  await openPlans(aCheckIn({ start, book: gruffalo, minutes: 5 }), aCheckIn({ start, minutes: 30 }));

  await tap('New plan');
  await tap('Book, Any book');
  await choose('The Gruffalo');
  await tap('Save');

  expect(await screen.findByText('10 min to go today')).toBeOnTheScreen();
});

test('a target past the limit is refused with the range', async () => {
  await openPlans();
  await tap('New plan');

  await type('Minutes a day', '301');

  expect(await screen.findByText('Choose 5 to 300 minutes a day.')).toBeOnTheScreen();
});

test('a first day after the last is refused', async () => {
  await openPlans();
  await tap('New plan');

  await setTime('First day', '2027-06-01');

  expect(await screen.findByText('The last day cannot come before the first.')).toBeOnTheScreen();
});

test('the calendar shows a day that fell short with its minutes', async () => {
  await openPlans(aPlan(), aCheckIn({ start: '2027-03-01T19:00', minutes: 12 }));

  expect(await screen.findByLabelText('1 Mar, 12 of 20 min')).toBeOnTheScreen();
});

test('the calendar steps back to a plan’s earlier month', async () => {
  await openPlans(aPlan({ startDate: '2027-02-20' }), aCheckIn({ start: '2027-02-21T19:00' }));

  await tap('Previous month');

  expect(await screen.findByLabelText('21 Feb, met, 20 min')).toBeOnTheScreen();
});

test('a plan that was missed is worded by the days that were met', async () => {
  await openPlans(aPlan({ startDate: '2027-02-27', endDate: '2027-03-01' }), aCheckIn({ start: '2027-03-01T19:00' }));

  expect(await screen.findByText('1 of 3 days')).toBeOnTheScreen();
});

test('lowering the target meets the days that now reach it', async () => {
  await openPlans(aPlan(), aCheckIn({ minutes: 12 }));

  await tap(/^Edit the plan/);
  await choose('10 min');
  await tap('Save');

  expect(await screen.findByText('1 of 30 days')).toBeOnTheScreen();
});

test('a deleted plan leaves the list', async () => {
  const phone = await openPlans(aPlan());

  await tap(/^Edit the plan/);
  await tap('Delete plan');
  await phone.dialogs.answer('Delete');

  expect(await screen.findByText('A little every day')).toBeOnTheScreen();
});
