import { fireEvent, screen, within } from '@testing-library/react-native';
import { goTo, tap } from '../../test/actions.ts';
import { mia } from '../../test/journal.ts';
import { openApp } from '../../test/render-app.tsx';

async function openCameraSheet() {
  const phone = await openApp({ journal: [mia] });
  await goTo('/excerpt');
  await tap('Scan a page');
  await screen.findByRole('button', { name: 'Take photo' });
  return phone;
}

const openSheets = () => screen.container.queryAll(({ type }) => type === 'Modal');

test('a toast shows on the sheet that is open', async () => {
  const phone = await openCameraSheet();
  jest.spyOn(phone.photoPicker, 'pick').mockRejectedValue(new Error('The picker did not open.'));
  const sheet = within(openSheets()[0]);

  await fireEvent.press(sheet.getByRole('button', { name: 'Pick a photo' }));

  expect(await sheet.findByRole('alert')).toHaveTextContent(/That didn’t work/);
});

test('a sheet closes when a reminder opens the check-in editor', async () => {
  const phone = await openCameraSheet();

  phone.reminders.tap(mia.id);
  await screen.findByRole('button', { name: 'Use the timer' });

  expect(openSheets()).toHaveLength(0);
});
