import { screen } from '@testing-library/react-native';
import { choose, comeBack, openTab, tap } from '../../../test/actions.ts';
import { readBar } from '../../../test/charts.ts';
import { aBook, aCheckIn, dad, leo, mia, onShelf } from '../../../test/journal.ts';
import { openApp } from '../../../test/render-app.tsx';
import { testServices } from '../../../test/stand-ins/test-services.tsx';

const onSunday = aCheckIn({ start: '2027-02-28T19:00', minutes: 10 });
const onMonday = aCheckIn({ start: '2027-03-01T19:00', minutes: 155 });

async function openStats(journal, options = {}) {
  const phone = await openApp({ journal: [mia, ...journal], ...options });
  await openTab('Stats');
  return phone;
}

test('a new member is told how the charts begin', async () => {
  await openStats([]);

  expect(await screen.findByText('It starts with one story')).toBeOnTheScreen();
});

test('Stats opens with a sentence about this week', async () => {
  await openStats([onSunday, onMonday]);

  expect(await screen.findByText('2 h 35 min this week')).toBeOnTheScreen();
});

test('where weeks start on Sunday, Sunday’s reading is this week’s', async () => {
  await openStats([onSunday, onMonday], { services: testServices({ locale: { firstWeekday: 0 } }) });

  expect(await screen.findByText('2 h 45 min this week')).toBeOnTheScreen();
});

test('a step back shows last week', async () => {
  await openStats([onSunday, onMonday]);

  await tap('Previous week');

  expect(await screen.findByText('10 min last week')).toBeOnTheScreen();
});

test('there is no step to before the first check-in, or past today', async () => {
  await openStats([onMonday]);

  expect(await screen.findByRole('button', { name: 'Previous week' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
});

test('going from an earlier year’s months to days stays in that year', async () => {
  await openStats([aCheckIn({ start: '2026-12-30T19:00', minutes: 12 })]);
  await choose('Month');
  await tap('Previous year');

  await choose('Day');

  expect(await screen.findByText('12 min that week')).toBeOnTheScreen();
});

test('the chart moves on when a new week begins', async () => {
  const phone = await openStats([onMonday]);
  await screen.findByText('2 h 35 min this week');

  phone.clock.set('2027-03-08T07:00');
  await comeBack();

  expect(await screen.findByText('Nothing yet this week')).toBeOnTheScreen();
});

test('check-ins are counted by week', async () => {
  await openStats([onSunday, onMonday, aCheckIn({ start: '2027-03-02T07:00' })]);

  expect(await readBar(/^Check-ins per week/, 8)).toBe('1 Mar – 7 Mar, 2 check-ins');
});

test('the donut tells a screen reader each tag’s share', async () => {
  const book = aBook('Owl Babies', { tags: ['animals', 'bedtime'] });
  await openStats([book, onShelf(mia, book), aCheckIn({ book, minutes: 40 }), aCheckIn({ minutes: 10 })]);

  const name = 'Minutes by tag: Animals 40%, Bedtime 40%, Untagged 20%';
  expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
});

test('another member’s Stats start at the present', async () => {
  await openStats([leo, onSunday, aCheckIn({ readers: [leo], minutes: 7 })]);
  await tap('Previous week');

  await tap(/^Switch member/);
  await tap('Leo');
  await openTab('Stats');

  expect(await screen.findByText('7 min this week')).toBeOnTheScreen();
});

test('a child’s Stats lead to the school log', async () => {
  await openStats([onMonday]);

  await tap(/^School log/);

  expect(await screen.findByRole('button', { name: /^Print/ })).toBeOnTheScreen();
});

test('a parent has no school log', async () => {
  await openStats([dad, aCheckIn({ readers: [dad] })], { active: dad });
  await screen.findByText('Your year in books');

  expect(screen.queryByText('School log')).toBeNull();
});
