import { deleteDocument, editDocument } from '@journal/domain/sync/changes';
import { act, screen, waitFor } from '@testing-library/react-native';
import { goTo, openTab, tap, type } from '../../mobile/test/actions.ts';
import { gruffalo, mia, onShelf } from '../../mobile/test/journal.ts';
import { renderApp } from '../../mobile/test/render-app.tsx';
import { shownPhotos } from '../../mobile/test/shown-photos.ts';
import { newPartner } from '../../server/test/sign-in.ts';
import { server } from '../support/server.ts';
import { deleteElsewhere, openFamily, openPhoneOf, pushAs } from './support/phones.ts';

const entry = onShelf(mia, gruffalo);
const BOOK = { pathname: '/book', params: { id: gruffalo.id } };

async function openGruffalo() {
  const family = await openFamily({ journal: [mia, gruffalo, entry] });
  await goTo(BOOK);
  return family;
}

function serverHasBook(owner, fields) {
  return waitFor(async () => expect((await owner.pull()).documents).toContainEqual(expect.objectContaining(fields)));
}

async function serverHasCover(owner, coverImageKey) {
  await serverHasBook(owner, { coverImageKey });
  await waitFor(async () => expect((await owner.send('GET', `/${coverImageKey}`)).status).toBe(200));
}

/** One app is on screen at a time. */
async function switchTo(phone, href) {
  await screen.unmount();
  await renderApp(phone);
  await goTo(href);
}

/** Resolves to the key of the new cover. */
async function pickCover(phone) {
  await tap('Edit');
  await tap('Pick a photo');
  await screen.findByLabelText('New cover photo');
  await tap('Save');
  await screen.findByRole('heading', { name: gruffalo.title });
  return phone.photoFiles.kept.at(-1).key;
}

test('check 8: a book added in airplane mode is on a second phone after reconnecting', async () => {
  const { owner, phone: secondPhone } = await openFamily({ journal: [mia] });
  await screen.unmount();
  const phone = await openPhoneOf(await newPartner(server, owner));
  await act(() => phone.network.setOnline(false));
  await openTab('Shelf');
  await tap('Manual');
  await type('Title', 'Owl Babies');
  await tap('Save');
  await screen.findByRole('heading', { name: 'Owl Babies' });

  await act(() => phone.network.setOnline(true));
  await serverHasBook(owner, { title: 'Owl Babies' });
  await switchTo(secondPhone, '/shelf');

  expect(await screen.findByRole('button', { name: /^Owl Babies, / })).toBeOnTheScreen();
});

test('a replaced cover shows at once, offline too', async () => {
  const { phone } = await openGruffalo();
  await pickCover(phone);
  await act(() => phone.network.setOnline(false));

  const key = await pickCover(phone);

  await waitFor(() => expect(shownPhotos()).toEqual([expect.stringContaining(key)]));
});

test('a replaced cover shows on a second phone that had the old one', async () => {
  const { owner, phone } = await openGruffalo();
  await serverHasCover(owner, await pickCover(phone));
  await screen.unmount();
  const secondPhone = await openPhoneOf(await newPartner(server, owner));
  await goTo(BOOK);
  await waitFor(() => expect(shownPhotos()).toHaveLength(1));

  await switchTo(phone, BOOK);
  const key = await pickCover(phone);
  await serverHasCover(owner, key);
  await switchTo(secondPhone, BOOK);

  await waitFor(() => expect(shownPhotos()).toEqual([expect.stringContaining(key)]));
});

test('an edit keeps what another phone changed while the form was open', async () => {
  const { owner } = await openGruffalo();
  await tap('Edit');
  await type('Total pages', '24');
  await pushAs(owner, [editDocument(gruffalo, { author: 'J. Donaldson' }, gruffalo.stamp + 1)]);

  await tap('Save');

  expect(await screen.findByText('24 pages')).toBeOnTheScreen();
  expect(await screen.findByText('J. Donaldson')).toBeOnTheScreen();
});

test('a book that another phone takes off the shelf while it is open says so', async () => {
  const { owner } = await openGruffalo();

  await pushAs(owner, [deleteDocument(entry, entry.stamp + 1)]);

  expect(await screen.findByText('This book is not on Mia’s shelf')).toBeOnTheScreen();
});

test('an edit of a book that another phone has combined away says so on Save', async () => {
  const { owner, phone } = await openGruffalo();
  await tap('Edit');
  await type('Total pages', '24');
  await deleteElsewhere(owner, phone, gruffalo);

  await tap('Save');

  expect(await screen.findByText(/^This book was combined with its other copy/)).toBeOnTheScreen();
});
