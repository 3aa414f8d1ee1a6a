import { screen, waitFor } from '@testing-library/react-native';
import { choose, openTab, tap, type } from '../../../../test/actions.ts';
import { draftHolds } from '../../../../test/check-in-screens.ts';
import { mia } from '../../../../test/journal.ts';
import { openApp, restartApp } from '../../../../test/render-app.tsx';
import { shownPhotos } from '../../../../test/shown-photos.ts';

const LINES = ['The Owl and the Pussycat went to sea in a beau-', 'tiful pea-green boat. They took some honey.'];
const PAGE = 'The Owl and the Pussycat went to sea in a beautiful pea-green boat. They took some honey.';

async function startExcerpt() {
  await openTab('Excerpts');
  await tap('New excerpt');
}

async function openNewExcerpt(lines = LINES) {
  const phone = await openApp({ journal: [mia] });
  phone.textRecognition.willRead(lines);
  await startExcerpt();
  return phone;
}

async function openWithPage() {
  const phone = await openNewExcerpt();
  await tap('Pick a photo');
  await screen.findByDisplayValue(PAGE);
  return phone;
}

test('a photographed page becomes a paragraph', async () => {
  await openNewExcerpt();

  await tap('Scan a page');
  await tap('Take photo');

  expect(await screen.findByDisplayValue(PAGE)).toBeOnTheScreen();
});

test('a failed recognition is reported, and the user is asked to type', async () => {
  const phone = await openNewExcerpt();
  phone.textRecognition.willFail();

  await tap('Pick a photo');
  await screen.findByText('No text found—type it in.');

  expect(phone.monitor.reports).toMatchObject([{ area: 'recognition' }]);
});

test('a page over the limit is kept whole, and names the limit', async () => {
  await openNewExcerpt(['月'.repeat(5_001)]);

  await tap('Pick a photo');
  await screen.findByText('Keep the excerpt within 5,000 characters.');

  expect(screen.getByLabelText('Excerpt')).toHaveDisplayValue('月'.repeat(5_001));
});

test('a page can be added after what is there', async () => {
  const phone = await openNewExcerpt(['And so to bed.']);
  await type('Excerpt', 'They danced.');

  await tap('Pick a photo');
  await phone.dialogs.answer('Add to the end');

  expect(await screen.findByDisplayValue(/^They danced\.\s+And so to bed\.$/)).toBeOnTheScreen();
});

test('switching the script reads the same photo again', async () => {
  const phone = await openWithPage();
  phone.textRecognition.willRead(['猜猜我有', '多爱你']);

  await choose('Read Chinese');
  await screen.findByDisplayValue('猜猜我有多爱你');

  expect(phone.textRecognition.calls.at(-1)).toEqual({ photoUri: phone.photoPicker.photos[0], script: 'Chinese' });
});

test('a page is trimmed by tapping the sentences to keep', async () => {
  await openWithPage();

  await tap('Pick sentences');
  await choose('They took some honey.');
  await tap('Keep 1 sentence');

  expect(screen.getByLabelText('Excerpt')).toHaveDisplayValue('They took some honey.');
});

test('a denied camera offers Settings', async () => {
  const phone = await openNewExcerpt();
  phone.permissions.set('camera', false);

  await tap('Scan a page');
  await tap('Open Settings');

  expect(phone.permissions.timesSettingsOpened()).toBe(1);
});

test('a half-written excerpt survives the app being killed, photo and all', async () => {
  const phone = await openWithPage();
  await draftHolds(phone, PAGE);

  await restartApp(phone);
  await startExcerpt();
  await screen.findByDisplayValue(PAGE);

  expect(shownPhotos()).toEqual([expect.stringContaining(phone.photoFiles.kept[0].key)]);
});

test('a photo that was picked while Android ended the app is read on return', async () => {
  const phone = await openNewExcerpt();
  const pick = jest.spyOn(phone.photoPicker, 'pick').mockReturnValue(new Promise(() => undefined));
  await tap('Pick a photo');
  await waitFor(() => expect(pick).toHaveBeenCalled());
  phone.photoPicker.leavePending('file:///library/pending.jpg');

  await restartApp(phone);
  await startExcerpt();

  expect(await screen.findByDisplayValue(PAGE)).toBeOnTheScreen();
});
