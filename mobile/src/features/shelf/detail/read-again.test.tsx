import { screen } from '@testing-library/react-native';
import { goTo, tap, type } from '../../../../test/actions.ts';
import { draftHolds, openNewCheckIn } from '../../../../test/check-in-screens.ts';
import { aBook, gruffalo, mia, onShelf } from '../../../../test/journal.ts';
import { restartApp } from '../../../../test/render-app.tsx';

const owls = aBook('Owl Babies');

/** The app was killed halfway through a check-in of The Gruffalo. */
async function readAfterKill(book) {
  const phone = await openNewCheckIn(owls, onShelf(mia, owls, 'finished'));
  await tap('Pages, rating, thoughts');
  await type('Thoughts', 'She did the voices');
  await draftHolds(phone, 'She did the voices');
  await restartApp(phone);

  await goTo({ pathname: '/book', params: { id: book.id } });
  await tap(/^Read (again|now)$/);
  return phone;
}

test('Read again opens its own book once a draft of another is discarded', async () => {
  const phone = await readAfterKill(owls);

  await phone.dialogs.answer('Discard it');

  expect(await screen.findByRole('checkbox', { name: 'Owl Babies', checked: true })).toBeOnTheScreen();
});

test('the draft of another book can be finished first', async () => {
  const phone = await readAfterKill(owls);

  await phone.dialogs.answer('Finish it first');

  expect(await screen.findByLabelText('Thoughts')).toHaveDisplayValue('She did the voices');
});

test('a draft of the same book opens without a question', async () => {
  await readAfterKill(gruffalo);

  expect(await screen.findByLabelText('Thoughts')).toHaveDisplayValue('She did the voices');
});
