import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { choose, goTo, tap } from '../../../../test/actions.ts';
import { openMiasHome } from '../../../../test/check-in-screens.ts';
import { aBook, aCheckIn, dad, gruffalo, leo, mia, onShelf } from '../../../../test/journal.ts';

const owls = aBook('Owl Babies');
const elmer = aBook('Elmer');
const sitting = { sittingId: randomUUID(), readers: [mia, dad], minutes: 7 };

async function openSecondOfThreeBooks() {
  const phone = await openMiasHome(
    ...[leo, owls, elmer, onShelf(mia, owls), onShelf(mia, elmer)],
    aCheckIn({ ...sitting, book: gruffalo, start: '2027-03-01T19:00' }),
    aCheckIn({ ...sitting, book: owls, start: '2027-03-01T19:07' }),
    aCheckIn({ ...sitting, book: elmer, start: '2027-03-01T19:14' }),
  );
  await tap(/^Owl Babies, 7 min/);
  return phone;
}

async function deleteBy(button, answer) {
  const phone = await openSecondOfThreeBooks();
  await tap(button);
  await phone.dialogs.answer(answer);
  await screen.findByRole('button', { name: 'Undo' });
}

const checkInRows = () => screen.queryAllByRole('button', { name: /, 7 min, / });

test('a forgotten co-reader is added to all three books in one pass', async () => {
  await openSecondOfThreeBooks();

  await choose('Leo');
  await tap('Save');

  expect(await screen.findAllByRole('button', { name: /with Leo and Dad$/ })).toHaveLength(3);
});

test('deleting all three only for Mia leaves them to Dad', async () => {
  await deleteBy('Delete all 3 check-ins', 'Only for Mia');

  await goTo({ pathname: '/history', params: { memberId: dad.id } });

  expect(await screen.findByLabelText('Yesterday, 21 min')).toBeOnTheScreen();
});

test('one Undo brings back all three that were deleted in one pass', async () => {
  await deleteBy('Delete all 3 check-ins', 'For everyone');
  await waitFor(() => expect(checkInRows()).toHaveLength(0));

  await tap('Undo');

  await waitFor(() => expect(checkInRows()).toHaveLength(3));
});

test('one book can be deleted without the others', async () => {
  await deleteBy('Delete check-in', 'For everyone');

  await waitFor(() => expect(checkInRows()).toHaveLength(2));
});
