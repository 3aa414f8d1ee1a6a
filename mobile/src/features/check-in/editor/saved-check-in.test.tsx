import { screen, waitFor } from '@testing-library/react-native';
import { choose, goTo, tap } from '../../../../test/actions.ts';
import { findButton, openMiasHome } from '../../../../test/check-in-screens.ts';
import { aCheckIn, dad, gruffalo, mia } from '../../../../test/journal.ts';
import { turnParentLockOn } from '../../../../test/parent-lock.ts';
import { openApp } from '../../../../test/render-app.tsx';

async function openCheckIn(fields = {}) {
  const phone = await openMiasHome(aCheckIn({ book: gruffalo, ...fields }));
  await tap(/^The Gruffalo, 20 min/);
  return phone;
}

async function deleteShared(answer) {
  const phone = await openCheckIn({ readers: [mia, dad] });
  await tap('Delete check-in');
  await phone.dialogs.answer(answer);
  await screen.findByText('Check-in deleted');
}

const openDadsHistory = () => goTo({ pathname: '/history', params: { memberId: dad.id } });

test('a check-in from another zone shows its time as it was logged', async () => {
  await openCheckIn({ start: '2027-03-01T19:00', utcOffsetMin: -480 });

  expect(await findButton('Started, Yesterday 19:00')).toBeOnTheScreen();
});

test('one that a fast clock put in the future can be moved back', async () => {
  await openCheckIn({ start: '2027-03-03T19:00' });

  await choose('Yesterday');
  await tap('Save');

  expect(await findButton('The Gruffalo, 20 min, Yesterday')).toBeOnTheScreen();
});

test('deleting only for Mia leaves it in Dad’s history', async () => {
  await deleteShared('Only for Mia');

  await openDadsHistory();

  expect(await findButton('Unknown book, 20 min, 19:00')).toBeOnTheScreen();
});

test('deleting for everyone empties Dad’s history too', async () => {
  await deleteShared('For everyone');

  await openDadsHistory();

  expect(await screen.findByText('No reading yet')).toBeOnTheScreen();
});

test('Undo brings a deleted check-in back', async () => {
  await deleteShared('For everyone');
  await waitFor(() => expect(screen.queryByText('The Gruffalo')).not.toBeOnTheScreen());

  await tap('Undo');

  expect(await findButton('The Gruffalo, 20 min, Yesterday, with Dad')).toBeOnTheScreen();
});

test('a child who fails the parent lock is not asked whether to delete', async () => {
  const phone = await openApp({ journal: [mia, aCheckIn()], prepare: turnParentLockOn });
  phone.parentLock.willAnswer('refused');
  await tap(/^Unknown book/);

  await tap('Delete check-in');

  await waitFor(() => expect(phone.parentLock.prompts).toHaveLength(1));
  expect(phone.dialogs.current()).toBeUndefined();
});

test('a link to a check-in that is gone says so', async () => {
  await openMiasHome();

  await goTo({ pathname: '/check-in', params: { id: aCheckIn().id } });

  expect(await screen.findByText('This check-in is gone')).toBeOnTheScreen();
});
