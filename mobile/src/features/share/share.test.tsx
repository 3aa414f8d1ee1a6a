import { badgeId } from '@journal/domain/documents';
import { screen, waitFor } from '@testing-library/react-native';
import { choose, goTo, tap, toggle } from '../../../test/actions.ts';
import { aCheckIn, aDocument, anExcerpt, gruffalo, mia, onShelf } from '../../../test/journal.ts';
import { turnParentLockOn } from '../../../test/parent-lock.ts';
import { openApp } from '../../../test/render-app.tsx';

const excerpt = anExcerpt('The moon kept her promise.', { bookId: gruffalo.id, note: 'Mia laughed' });
const journal = [
  mia,
  gruffalo,
  onShelf(mia, gruffalo),
  excerpt,
  aCheckIn({ book: gruffalo, start: '2026-05-01T10:00', minutes: 320 }),
  aCheckIn({ minutes: 10 }),
  aDocument(
    'badge',
    { memberId: mia.id, code: 'STREAK_7', earnedAt: '2026-05-01T10:00:00.000Z' },
    badgeId(mia.id, 'STREAK_7'),
  ),
];

const CARDS = [
  { params: { source: 'level' }, shows: '5 h 30 min of reading' },
  { params: { source: 'badge', code: 'STREAK_7' }, shows: 'Bright Week' },
  { params: { source: 'report', year: '2026' }, shows: '5 h 20 min' },
  { params: { source: 'excerpt', id: excerpt.id }, shows: excerpt.text },
];

async function openComposer(params: object = { source: 'level' }, options = {}) {
  const phone = await openApp({ journal, ...options });
  await goTo({ pathname: '/share', params });
  return phone;
}

test.each(CARDS)('the $params.source card shows its subject', async ({ params, shows }) => {
  await openComposer(params);

  expect(await screen.findByText(shows)).toBeOnTheScreen();
});

test.each(CARDS)('the name can be left off the $params.source card', async ({ params }) => {
  await openComposer(params);

  await toggle('Show Mia’s name');

  expect(screen.getByTestId('card')).not.toHaveTextContent(/Mia/);
});

test('this year’s report cannot be shared before 1 December', async () => {
  await openComposer({ source: 'report', year: '2027' });

  expect(await screen.findByText('Nothing to share')).toBeOnTheScreen();
});

test('Share sends a PNG 1080 pixels wide to the share sheet', async () => {
  const { sharing } = await openComposer();

  await tap('Share');

  await waitFor(() => expect(sharing.captures).toEqual([{ uri: sharing.sharedFiles[0], widthPx: 1080 }]));
});

test('Save puts the card in Photos', async () => {
  const { sharing } = await openComposer();

  await tap('Save');

  await waitFor(() => expect(sharing.savedToPhotos).toEqual([expect.stringMatching(/\.png$/)]));
});

test('a denied Photos permission still leaves sharing', async () => {
  const { permissions, sharing } = await openComposer();
  permissions.set('add-to-photos', false);
  await tap('Save');
  await screen.findByText(/You can still share/);

  await tap('Share');

  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
});

test('a photo is offered again next time', async () => {
  await openComposer(undefined, { premium: true });
  await tap('Your photo');
  await screen.findByRole('radio', { name: 'Photo 1' });
  await tap('Close');

  await goTo({ pathname: '/share', params: { source: 'level' } });

  expect(await screen.findByRole('radio', { name: 'Photo 1', checked: false })).toBeOnTheScreen();
});

test('a removed photo is no longer offered', async () => {
  const phone = await openComposer(undefined, { premium: true });
  await tap('Your photo');
  await choose('Photo 1');

  await tap('Remove this photo');
  await phone.dialogs.answer('Remove');

  await waitFor(() => expect(screen.queryByText('Photo 1')).not.toBeOnTheScreen());
});

test('sharing is behind the parent lock', async () => {
  const phone = await openApp({ journal, prepare: turnParentLockOn });
  phone.parentLock.willAnswer('refused');

  await goTo({ pathname: '/share', params: { source: 'level' } });

  expect(await screen.findByText('For grown-ups')).toBeOnTheScreen();
});
