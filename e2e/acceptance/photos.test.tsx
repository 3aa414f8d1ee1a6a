import { randomUUID } from 'node:crypto';
import { photoKeyFor } from '@journal/domain/photo-key';
import { screen, waitFor } from '@testing-library/react-native';
import { openTab, tap } from '../../mobile/test/actions.ts';
import { aBook, mia, onShelf } from '../../mobile/test/journal.ts';
import { killApp } from '../../mobile/test/render-app.tsx';
import { MOON_PICNIC_COVER, openScan } from '../../mobile/test/scanning.ts';
import { shownPhotos } from '../../mobile/test/shown-photos.ts';
import { newPartner } from '../../server/test/sign-in.ts';
import { server } from '../support/server.ts';
import { newPhone, openFamily, openPhoneOf, pushAs } from './support/phones.ts';

async function expectOnlyPhoto(key: string) {
  await waitFor(() => expect(shownPhotos()).toEqual([expect.stringContaining(key)]));
}

async function uploadAs(parent, key: string) {
  const { photoFiles } = newPhone();
  await photoFiles.keep('file:///camera/cover.jpg', key, 'cover');
  await photoFiles.upload(key, { headers: { authorization: `Bearer ${parent.accessToken}` } });
}

/** Mia's shelf gets a book from another phone, which has not sent the cover's photo yet. */
async function receiveBookBeforeItsPhoto() {
  const { owner } = await openFamily({ journal: [mia] });
  const book = aBook('Moon Picnic', { coverImageKey: photoKeyFor(owner.family.id, randomUUID()) });
  await openTab('Shelf');
  await pushAs(owner, [book, onShelf(mia, book)]);
  await screen.findByRole('button', { name: /^Moon Picnic, / });
  return { owner, book };
}

test('a cover photographed offline appears on the second phone after reconnecting', async () => {
  const { owner, phone } = await openFamily({ journal: [mia] });
  phone.network.setOnline(false);
  phone.textRecognition.willRead(MOON_PICNIC_COVER);
  await openScan();
  await tap('Take photo');
  await tap('Save');
  await screen.findByRole('heading', { name: 'Moon Picnic' });
  const [{ key }] = phone.photoFiles.kept;

  phone.network.setOnline(true);
  await waitFor(async () => expect((await owner.send('GET', `/${key}`)).status).toBe(200));
  await waitFor(async () => expect((await owner.pull()).documents).toHaveLength(3));
  await killApp(phone);
  await openPhoneOf(await newPartner(server, owner));
  await openTab('Shelf');

  await expectOnlyPhoto(key);
});

test('a book shows no broken picture while its photo is on the way', async () => {
  await receiveBookBeforeItsPhoto();

  expect(shownPhotos()).toEqual([]);
});

test('a cover that another phone replaces changes on the open shelf', async () => {
  const { owner, book } = await receiveBookBeforeItsPhoto();
  await uploadAs(owner, book.coverImageKey);
  await expectOnlyPhoto(book.coverImageKey);
  const newKey = photoKeyFor(owner.family.id, randomUUID());

  await uploadAs(owner, newKey);
  await pushAs(owner, [{ ...book, coverImageKey: newKey, stamps: { coverImageKey: book.stamp + 1 } }]);

  await expectOnlyPhoto(newKey);
});
