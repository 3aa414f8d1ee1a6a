import { randomUUID } from 'node:crypto';
import { photoKeyFor } from '@journal/domain/photo-key';
import { screen, waitFor } from '@testing-library/react-native';
import { openTab, tap, type } from '../../mobile/test/actions.ts';
import { gruffalo, mia, onShelf } from '../../mobile/test/journal.ts';
import { editBook } from '../../mobile/test/open-test-store.ts';
import { openFamily } from './support/phones.ts';

async function openRefusals(prepare) {
  const family = await openFamily({ journal: [mia, gruffalo, onShelf(mia, gruffalo)], prepare });
  await openTab('Me');
  await tap('Fix or discard');
  return family;
}

const withLongTitle = (store) => editBook(store, gruffalo.id, { title: 'a'.repeat(201) });

async function withLostCover(store) {
  const coverImageKey = photoKeyFor(store.familyId, randomUUID());
  await editBook(store, gruffalo.id, { coverImageKey });
  await store.transact('local', ({ queueUploads }) => queueUploads([coverImageKey]));
}

function expectBookOnServer(owner, fields) {
  return waitFor(async () => {
    const { documents } = await owner.pull();
    expect(documents.find(({ id }) => id === gruffalo.id)).toMatchObject(fields);
  });
}

describe('a refused document', () => {
  test('is listed with its reason', async () => {
    await openRefusals(withLongTitle);

    expect(await screen.findByText('Keep a title within 200 characters.')).toBeOnTheScreen();
  });

  test('is sent once it is fixed', async () => {
    const { owner } = await openRefusals(withLongTitle);

    await tap('Fix');
    await type('Title', 'The Gruffalo’s Child');
    await tap('Save');

    await screen.findByText('Nothing to fix');
    await expectBookOnServer(owner, { title: 'The Gruffalo’s Child' });
  });

  test('can be discarded', async () => {
    const { phone } = await openRefusals(withLongTitle);

    await tap('Discard');
    await phone.dialogs.answer('Discard');

    expect(await screen.findByText('Nothing to fix')).toBeOnTheScreen();
  });
});

describe('a refused photo', () => {
  test('is listed with its book and its reason', async () => {
    await openRefusals(withLostCover);

    expect(await screen.findByText('Photo · Book: The Gruffalo')).toBeOnTheScreen();
    expect(screen.getByText('This photo is no longer on this phone.')).toBeOnTheScreen();
  });

  test('can be discarded, and its book stays', async () => {
    const { owner, phone } = await openRefusals(withLostCover);

    await tap('Discard');
    await phone.dialogs.answer('Discard');

    await expectBookOnServer(owner, { title: 'The Gruffalo', coverImageKey: null });
  });

  test('can be sent again once the cause has gone', async () => {
    const { owner, phone } = await openRefusals(withLostCover);
    await expectBookOnServer(owner, { coverImageKey: expect.any(String) });
    const [key] = (await owner.sendToFamily('GET', '/missing-photos')).body.keys;
    await phone.photoFiles.keep('file:///found.jpg', key, 'cover');

    await tap('Send again');

    await waitFor(async () => expect((await owner.send('GET', `/${key}`)).status).toBe(200));
  });
});
