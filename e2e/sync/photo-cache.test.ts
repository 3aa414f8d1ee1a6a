import { z } from 'zod';
import { defineSetting } from '../../mobile/src/store/settings.ts';
import { addBook, editBook } from '../../mobile/test/open-test-store.ts';
import { addBookWithCover, reachesPhone, reachesServer, takePhoto } from './support/covers.ts';
import { eventually, ownerPhone, serverForTests, syncAll, twoPhones } from './support/phone.ts';
import { delivered, lostRequest } from './support/wire.ts';

const server = await serverForTests();

const leavesPhone = (phone, key) => eventually(() => expect(phone.photos.localUri(key)).toBeUndefined());

/** The server has the photo. Dad's phone has heard nothing of it. */
async function photoOnlyOnServer() {
  const { mum, dad } = await twoPhones(server);
  await dad.inFamily.journal.sync.stop();
  const { key } = await addBookWithCover(mum);
  await reachesServer(mum, key);
  return { dad, key };
}

describe('the other phone', () => {
  test('gets a cover that was photographed offline, without being asked', async () => {
    const { mum, dad } = await twoPhones(server);
    mum.goOffline();
    const { key } = await addBookWithCover(mum);

    await mum.sync();

    await reachesPhone(dad, key);
  });

  test('tries again until the photo exists, and then tells its screens', async () => {
    const { mum, dad } = await twoPhones(server);
    const arrivedKeys = [];
    dad.photos.subscribe((key) => arrivedKeys.push(key));
    mum.wire.every('.jpg', lostRequest);
    const [, { key }] = await Promise.all([dad.wire.next('.jpg', delivered), addBookWithCover(mum)]);

    mum.wire.every('.jpg', delivered);

    await eventually(() => expect(arrivedKeys).toEqual([key]));
  });

  test('gets the rest while one photo never comes', async () => {
    const { mum, dad } = await twoPhones(server);
    mum.goOffline();
    const [older, newer] = [await addBookWithCover(mum), await addBookWithCover(mum)];
    mum.wire.every(newer.key, lostRequest);

    await mum.sync();

    await reachesPhone(dad, older.key);
  });
});

describe('fetch', () => {
  test('gives the uri of a photo that sync has not come to yet', async () => {
    const { dad, key } = await photoOnlyOnServer();

    expect(await dad.photos.fetch(key)).toContain(key);
  });

  test('downloads once for two screens', async () => {
    const { dad, key } = await photoOnlyOnServer();

    await Promise.all([dad.photos.fetch(key), dad.photos.fetch(key)]);

    expect(dad.wire.count(key)).toBe(1);
  });

  test('gives nothing, and no error, offline', async () => {
    const { dad, key } = await photoOnlyOnServer();
    dad.goOffline();

    expect(await dad.photos.fetch(key)).toBeUndefined();
  });
});

describe('at the next start', () => {
  test('a replaced cover leaves the other phone too', async () => {
    const { mum, dad } = await twoPhones(server);
    const { id, key } = await addBookWithCover(mum);
    await reachesPhone(dad, key);
    await editBook(mum.store, id, { coverImageKey: await takePhoto(mum) });
    await syncAll(mum, dad);

    await dad.restartApp();

    await leavesPhone(dad, key);
  });

  test('a photo from an abandoned form leaves the phone', async () => {
    const mum = await ownerPhone(server);
    const key = await takePhoto(mum);

    await mum.restartApp();

    await leavesPhone(mum, key);
  });

  test("a photo in a form's saved draft can still be used", async () => {
    const mum = await ownerPhone(server);
    const [abandonedKey, coverImageKey] = [await takePhoto(mum), await takePhoto(mum)];
    await mum.store.write((writer) => writer.saveSetting(defineSetting('draft', z.unknown(), null), { coverImageKey }));
    await mum.restartApp();
    await leavesPhone(mum, abandonedKey);

    await addBook(mum.store, { coverImageKey });

    await reachesServer(mum, coverImageKey);
  });
});

describe('Sign out', () => {
  test('takes the photos off the phone', async () => {
    const { dad, key } = await photoOnlyOnServer();
    await dad.photos.fetch(key);

    await dad.session.signOut();

    expect(dad.services.photoFiles.uriOf(key)).toBeUndefined();
  });

  test('lets no late download bring one back', async () => {
    const { dad, key } = await photoOnlyOnServer();
    const { photos } = dad;
    await dad.session.signOut();

    await photos.fetch(key);

    expect(dad.services.photoFiles.uriOf(key)).toBeUndefined();
  });

  test('keeps a photo that is still unsent', async () => {
    const mum = await ownerPhone(server);
    mum.wire.every('.jpg', lostRequest);
    const { key } = await addBookWithCover(mum);
    await mum.sync();
    await mum.session.signOut();

    mum.wire.every('.jpg', delivered);
    await mum.signIn();

    await reachesServer(mum, key);
  });
});
