import { DAY_MS, HOUR_MS } from '@journal/domain/days';
import { LIMITS } from '@journal/domain/limits';
import { countUnsent } from '../../mobile/src/store/outbox.ts';
import { listPhotoRefusals } from '../../mobile/src/store/photos.ts';
import { addBook, stored } from '../../mobile/test/open-test-store.ts';
import { addBookWithCover, isOnServer, reachesPhone, reachesServer, takePhoto } from './support/covers.ts';
import { eventually, ownerPhone, serverForTests, syncAll, twoPhones } from './support/phone.ts';
import { delivered, hanging, lostReply, lostRequest, portal } from './support/wire.ts';

const server = await serverForTests();

afterEach(() => server.running().clock.reset());

const hasUnsent = (phone, count) => eventually(async () => expect(await countUnsent(phone.store.db)).toBe(count));
const hasRefusals = (phone, refusals) =>
  eventually(async () => expect(await listPhotoRefusals(phone.store.db)).toMatchObject(refusals));

describe('the queue', () => {
  test('a kept photo shows at once, offline and before any document names it', async () => {
    const mum = await ownerPhone(server);
    mum.goOffline();

    const key = await takePhoto(mum);

    expect(mum.photos.localUri(key)).toBeDefined();
  });

  test('a waiting photo counts as pending, besides its book', async () => {
    const mum = await ownerPhone(server);
    mum.goOffline();

    await addBookWithCover(mum);

    expect(await countUnsent(mum.store.db)).toBe(2);
  });

  test('survives the app being killed', async () => {
    const mum = await ownerPhone(server);
    mum.goOffline();
    const { key } = await addBookWithCover(mum);

    mum.services.databases.kill();
    await mum.restartApp();
    await mum.sync();

    await reachesServer(mum, key);
  });

  test('a Wi-Fi portal’s 200 does not pass for an upload', async () => {
    const mum = await ownerPhone(server);
    void mum.wire.next('.jpg', portal(200));

    const { key } = await addBookWithCover(mum);

    await reachesServer(mum, key);
  });

  test('a photo that hangs holds up no document', async () => {
    const { mum, dad } = await twoPhones(server);
    mum.wire.every('.jpg', hanging);
    await addBookWithCover(mum);

    const id = await addBook(mum.store);
    await syncAll(mum, dad);

    expect(await stored(dad.store, id)).toBeDefined();
  });

  test('a photo that always fails holds up no other', async () => {
    const mum = await ownerPhone(server);
    mum.goOffline();
    const covers = [await addBookWithCover(mum), await addBookWithCover(mum)];
    mum.wire.every(covers[0].key, lostRequest);

    await mum.sync();

    await reachesServer(mum, covers[1].key);
  });

  test('an upload whose reply was lost can be repeated', async () => {
    const mum = await ownerPhone(server);

    await Promise.all([mum.wire.next('.jpg', lostReply), addBookWithCover(mum)]);

    await hasUnsent(mum, 0);
  });

  test('an upload refreshes an access token that has run out', async () => {
    const mum = await ownerPhone(server);
    mum.wire.every('/push', hanging);
    server.running().clock.advance(HOUR_MS);

    const { key } = await addBookWithCover(mum);

    await reachesServer(mum, key);
  });

  test('a photo from an abandoned form is neither pending nor sent', async () => {
    const mum = await ownerPhone(server);
    const abandonedKey = await takePhoto(mum);

    await addBookWithCover(mum);
    await hasUnsent(mum, 0);

    expect(await isOnServer(mum, abandonedKey)).toBe(false);
  });
});

describe('a refused photo', () => {
  async function refusedForQuota() {
    const mum = await ownerPhone(server);
    const { db } = server.running().context;
    const { familyId } = mum.store;
    const filler = { familyId, sizeBytes: LIMITS.familyPhotoBytes / 4, sha256: '', uploadedAt: new Date() };
    const fillers = [1, 2, 3, 4].map((part) => ({ ...filler, key: `${familyId}/${part}` }));
    await db.insertInto('photos').values(fillers).execute();

    const { id, key } = await addBookWithCover(mum);
    await hasRefusals(mum, [{ key }]);
    return { mum, id, key, makeRoom: () => db.deleteFrom('photos').where('familyId', '=', familyId).execute() };
  }

  test('is listed with its reason and its book', async () => {
    const { mum, id } = await refusedForQuota();

    const reason = 'A family can keep up to 5 GB of photos, and yours is full.';
    expect(await listPhotoRefusals(mum.store.db)).toMatchObject([{ reason, document: { id } }]);
  });

  test('can be tried again once there is room', async () => {
    const { mum, key, makeRoom } = await refusedForQuota();
    await makeRoom();

    await mum.photos.retryRefused(key);

    await reachesServer(mum, key);
  });

  test('leaves its book without a cover when it is discarded', async () => {
    const { mum, id, key } = await refusedForQuota();

    await mum.photos.discardRefused(key);

    expect(await stored(mum.store, id)).toMatchObject({ coverImageKey: null });
  });

  test('is no longer pending when it is discarded', async () => {
    const { mum, key } = await refusedForQuota();

    await mum.photos.discardRefused(key);

    await hasUnsent(mum, 0);
  });

  test('that is too large waits for the user while the rest go on', async () => {
    const mum = await ownerPhone(server);
    mum.goOffline();
    const [large, small] = [await addBookWithCover(mum), await addBookWithCover(mum)];
    const error = { code: 'too-large', message: 'A photo can be up to 4,096 pixels on a side.' };
    mum.wire.every(large.key, async () => Response.json({ error }, { status: 413 }));

    await mum.sync();

    await Promise.all([hasRefusals(mum, [{ key: large.key, reason: error.message }]), reachesServer(mum, small.key)]);
  });

  test('is one whose file has gone, too', async () => {
    const mum = await ownerPhone(server);
    mum.goOffline();
    const { key } = await addBookWithCover(mum);

    mum.services.photoFiles.remove(key);
    await mum.sync();

    await hasRefusals(mum, [{ key, reason: 'This photo is no longer on this phone.' }]);
  });
});

describe('a photo that the server lost', () => {
  test('with a restore comes back from any phone that has it', async () => {
    const { mum, dad } = await twoPhones(server);
    const copy = await server.copyDatabase();
    const { key } = await addBookWithCover(mum);
    await reachesPhone(dad, key);
    mum.goOffline();

    await server.running().context.files.delete(key);
    await server.restore(copy);

    await reachesServer(dad, key);
  });

  test('from its file store alone comes back within a day', async () => {
    const mum = await ownerPhone(server);
    const { key } = await addBookWithCover(mum);
    await hasUnsent(mum, 0);
    await server.running().context.files.delete(key);

    mum.services.clock.advance(DAY_MS);
    await mum.sync();

    await reachesServer(mum, key);
  });

  test('is the only one that is sent again', async () => {
    const mum = await ownerPhone(server);
    const [lost, kept] = [await addBookWithCover(mum), await addBookWithCover(mum)];
    await hasUnsent(mum, 0);
    await server.running().context.files.delete(lost.key);

    mum.services.clock.advance(DAY_MS);
    await Promise.all([mum.wire.next(lost.key, delivered), mum.sync()]);
    await hasUnsent(mum, 0);

    expect(mum.wire.count(kept.key)).toBe(1);
  });
});
