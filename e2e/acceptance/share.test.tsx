import { screen, waitFor } from '@testing-library/react-native';
import { goTo, tap } from '../../mobile/test/actions.ts';
import { mia } from '../../mobile/test/journal.ts';
import { openFamily } from './support/phones.ts';

async function tryPhotoBackground(premium: boolean) {
  const family = await openFamily({ journal: [mia], premium });
  await goTo('/journey');
  await tap(/^Share/);
  await tap('Your photo');
  return family;
}

test('check 10: a free user who tries a photo background is shown the Paywall', async () => {
  await tryPhotoBackground(false);

  expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
});

test('check 10: a Premium user can use the photo', async () => {
  await tryPhotoBackground(true);

  expect(await screen.findByRole('radio', { name: 'Photo 1', checked: true })).toBeOnTheScreen();
});

test('a background photo is uploaded like any other', async () => {
  const { owner, phone } = await tryPhotoBackground(true);
  await screen.findByRole('radio', { name: 'Photo 1' });

  const [photoKey] = phone.photoFiles.keysOf(owner.family.id);

  await waitFor(async () => expect((await owner.send('GET', `/${photoKey}`)).status).toBe(200));
});
