import { basename } from 'node:path';
import { LIMITS } from '@journal/domain/limits';
import { countBy } from 'es-toolkit';
import { aBook } from '../../test/documents.ts';
import { aPicture, newPhotoKey, uploadPhoto } from '../../test/photos.ts';
import { serverForThisFile } from '../../test/server-fixtures.ts';
import { newOwner, newPartner, type Parent } from '../../test/sign-in.ts';

const server = await serverForThisFile();
const jpeg = await aPicture(300, 400).jpeg().toBuffer();

let parent: Parent;
beforeEach(async () => {
  parent = await newOwner(server);
});

const put = (bytes: unknown, key = newPhotoKey(parent)) => parent.send('PUT', `/${key}`, bytes);
const get = (key: string) => parent.send('GET', `/${key}`);

test('the other parent gets the very bytes that were uploaded', async () => {
  const photo = await uploadPhoto(parent);
  const partner = await newPartner(server, parent);

  expect((await partner.send('GET', `/${photo.key}`)).bytes).toEqual(photo.jpeg);
});

test('no cache, on the phone or on the way, may keep a photo', async () => {
  const { key } = await uploadPhoto(parent);

  expect((await get(key)).headers.get('cache-control')).toBe('no-store');
});

test('another family does not find a photo under its own path', async () => {
  const { key } = await uploadPhoto(await newOwner(server));

  expect((await parent.sendToFamily('GET', `/${basename(key)}`)).error?.code).toBe('not-found');
});

test('a name that leads out of the family’s folder is refused', async () => {
  const { key } = await uploadPhoto(await newOwner(server));
  const name = encodeURIComponent(key.replace('families', '..'));

  expect((await parent.sendToFamily('GET', `/${name}`)).error?.code).toBe('invalid-request');
});

test('an upload can be repeated', async () => {
  const photo = await uploadPhoto(parent);

  expect((await put(photo.jpeg, photo.key)).status).toBe(204);
});

test('a key never gets other content', async () => {
  const photo = await uploadPhoto(parent);

  expect((await put(jpeg, photo.key)).error?.code).toBe('conflict');
  expect((await get(photo.key)).bytes).toEqual(photo.jpeg);
});

test('sending a photo again replaces a file that the store has lost', async () => {
  const photo = await uploadPhoto(parent);
  await server.context.files.delete(photo.key);

  await put(photo.jpeg, photo.key);

  expect((await get(photo.key)).bytes).toEqual(photo.jpeg);
});

test('a photo is missing while a document names it and the store lacks it', async () => {
  const [here, lost] = [await uploadPhoto(parent), await uploadPhoto(parent)];
  const awaitedKey = newPhotoKey(parent);
  await parent.push([here.key, lost.key, awaitedKey].map((coverImageKey) => aBook(parent, { coverImageKey })));
  await server.context.files.delete(lost.key);

  const { body } = await parent.sendToFamily('GET', '/missing-photos');

  expect(body).toEqual({ keys: [lost.key, awaitedKey].sort() });
});

test.each([
  ['a PNG', await aPicture().png().toBuffer(), 'A photo must be a JPEG.'],
  ['an empty file', Buffer.alloc(0), 'A photo must be a JPEG.'],
  ['no body', undefined, 'A photo must be a JPEG.'],
  ['text after a JPEG’s first bytes', Buffer.from('\xff\xd8\xff<html>', 'latin1'), 'This photo is damaged.'],
  ['a JPEG that is cut short', jpeg.subarray(0, -200), 'This photo is damaged.'],
  [
    'too wide a JPEG',
    await aPicture(LIMITS.photoSidePx + 1, 8)
      .jpeg()
      .toBuffer(),
    'up to 4,096 pixels on a side',
  ],
  ['too large a file', Buffer.concat([jpeg], LIMITS.photoBytes + 1), 'The limit is 5 MB.'],
])('%s is refused and not stored', async (_, bytes, message) => {
  const key = newPhotoKey(parent);

  expect((await put(bytes, key)).error?.message).toContain(message);
  expect((await get(key)).status).toBe(404);
});

describe('a family with room for one more photo', () => {
  beforeEach(async () => {
    const shareBytes = LIMITS.familyPhotoBytes / 4;
    const rows = [shareBytes, shareBytes, shareBytes, shareBytes - jpeg.length].map((sizeBytes) => ({
      key: newPhotoKey(parent),
      familyId: parent.family.id,
      sizeBytes,
      sha256: '',
      uploadedAt: new Date(),
    }));
    await server.context.db.insertInto('photos').values(rows).execute();
  });

  test('gets one of three that arrive at the same moment', async () => {
    const replies = await Promise.all([put(jpeg), put(jpeg), put(jpeg)]);

    expect(countBy(replies, (reply) => reply.error?.code ?? 'stored')).toEqual({ stored: 1, 'quota-exceeded': 2 });
  });

  test('can repeat the upload that filled it', async () => {
    const key = newPhotoKey(parent);
    await put(jpeg, key);

    expect((await put(jpeg, key)).status).toBe(204);
  });
});
