import { screen } from '@testing-library/react-native';
import { tap, type } from '../../../../test/actions.ts';
import { draftHolds, findButton, openNewCheckIn } from '../../../../test/check-in-screens.ts';
import { restartApp } from '../../../../test/render-app.tsx';

const NO_NOTES_YET = 'Pages, rating, thoughts';

async function writeHalfACheckIn() {
  const phone = await openNewCheckIn();
  await tap(NO_NOTES_YET);
  await type('Thoughts', 'She did the voices');
  await draftHolds(phone, 'She did the voices');
  return phone;
}

async function reopenAfterKill(phone) {
  await restartApp(phone);
  await tap('Start check-in');
}

test('a half-written check-in survives the app being killed', async () => {
  await reopenAfterKill(await writeHalfACheckIn());

  expect(await screen.findByLabelText('Thoughts')).toHaveDisplayValue('She did the voices');
});

test('saved the next morning, it still counts for the evening', async () => {
  const phone = await writeHalfACheckIn();
  phone.clock.set('2027-03-03T07:00');
  await reopenAfterKill(phone);
  await screen.findByText('We kept what you were writing.');

  await tap('Save');

  expect(await findButton('The Gruffalo, 15 min, Yesterday')).toBeOnTheScreen();
});

test('a save leaves no draft to be saved again, even if nothing can be written after its commit', async () => {
  const phone = await writeHalfACheckIn();
  phone.haptics.saved = () => phone.databases.setDiskFull(true);
  await tap('Save');
  await findButton('The Gruffalo, 15 min, Today');
  phone.databases.setDiskFull(false);

  await reopenAfterKill(phone);

  expect(await findButton(NO_NOTES_YET)).toBeOnTheScreen();
});

test('a discarded draft does not come back', async () => {
  const phone = await writeHalfACheckIn();
  await tap('Close');
  await phone.dialogs.answer('Discard');

  await tap('Start check-in');

  expect(await findButton(NO_NOTES_YET)).toBeOnTheScreen();
});

test('Start over clears a restored draft', async () => {
  const phone = await writeHalfACheckIn();
  await reopenAfterKill(phone);

  await tap('Start over');
  await phone.dialogs.answer('Discard');

  expect(await findButton(NO_NOTES_YET)).toBeOnTheScreen();
});

test('on a full disk it says so and keeps what was written', async () => {
  const phone = await writeHalfACheckIn();
  phone.databases.setDiskFull(true);

  await tap('Save');

  expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Thoughts')).toHaveDisplayValue('She did the voices');
});
