import { eachDay } from '@journal/domain/days';
import { screen } from '@testing-library/react-native';
import { choose, goTo, tap } from '../../../test/actions.ts';
import { aCheckIn, gruffalo, leo, mia, onShelf } from '../../../test/journal.ts';
import { openApp } from '../../../test/render-app.tsx';

async function openHistoryOf(member, checkIns) {
  await openApp({ journal: [mia, leo, gruffalo, onShelf(mia, gruffalo), ...checkIns] });
  await goTo({ pathname: '/history', params: { memberId: member.id } });
}

test('an empty history leads to that member’s editor', async () => {
  await openHistoryOf(leo, []);

  await tap('Start check-in');

  expect(await screen.findByRole('checkbox', { name: 'Mia' })).not.toBeChecked();
});

test('a row gives the time as it was logged, the pages, the rating and the thoughts', async () => {
  const notes = { pageFrom: 1, pageTo: 12, rating: 4, thoughts: 'Scary' };
  await openHistoryOf(mia, [aCheckIn({ book: gruffalo, utcOffsetMin: -480, ...notes })]);

  expect(
    await screen.findByRole('button', { name: 'The Gruffalo, 20 min, 19:00, pages 1–12, 4 stars, Scary' }),
  ).toBeOnTheScreen();
});

test('an edit shows in the day’s minutes', async () => {
  await openHistoryOf(mia, [aCheckIn()]);

  await tap('Unknown book, 20 min, 19:00');
  await choose('30 minutes');
  await tap('Save');

  expect(await screen.findByRole('heading', { name: 'Yesterday, 30 min' })).toBeOnTheScreen();
});

test('of a year of reading, only the rows near the screen are drawn', async () => {
  await openHistoryOf(
    mia,
    eachDay('2026-03-01', '2027-03-01').map((day) => aCheckIn({ start: `${day}T19:00` })),
  );

  expect((await screen.findAllByText('19:00')).length).toBeLessThan(30);
});
