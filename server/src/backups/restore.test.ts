import { Readable } from 'node:stream';
import { LIMITS } from '@journal/domain/limits';
import { chunk, range } from 'es-toolkit';
import { aBook, aCheckIn, aMember, deleted } from '../../test/documents.ts';
import { BEFORE_THE_WAIT_ENDS, startWaitingPull } from '../../test/inspect.ts';
import { backUp, passNights } from '../../test/nights.ts';
import { serverForThisFile } from '../../test/server-fixtures.ts';
import { newOwner, newPartner, type Parent } from '../../test/sign-in.ts';
import { backupKey } from '../files/keys.ts';

const server = await serverForThisFile();

let owner: Parent;
beforeEach(async () => {
  owner = await newOwner(server);
});

const preview = (parent: Parent, id: string) => parent.sendToFamily('GET', `/backups/${id}/preview`);
const restore = (parent: Parent, id: string) => parent.sendToFamily('POST', `/backups/${id}/restore`);

async function liveIds() {
  const { documents } = await owner.pull();
  return new Set(documents.filter((document) => !document.deleted).map((document) => document.id));
}

async function backUpThenDeleteABook() {
  const book = aBook(owner);
  await owner.push([book]);
  const backupId = await backUp(server, owner);
  await owner.push([deleted(book)]);
  return { book, backupId };
}

test('the preview says what would come back', async () => {
  const { backupId } = await backUpThenDeleteABook();

  expect((await preview(owner, backupId)).body).toMatchObject({ books: 1, checkIns: 0 });
});

test('the preview changes nothing', async () => {
  const { backupId } = await backUpThenDeleteABook();

  await preview(owner, backupId);

  expect(await liveIds()).toEqual(new Set());
});

test('a restore reaches the other parent’s phone', BEFORE_THE_WAIT_ENDS, async () => {
  const { book, backupId } = await backUpThenDeleteABook();
  const { reply } = await startWaitingPull(server, await newPartner(server, owner));

  await restore(owner, backupId);

  expect((await reply).body).toMatchObject({ documents: [{ id: book.id, title: book.title }] });
});

test('a restore keeps newer work', async () => {
  const { book, backupId } = await backUpThenDeleteABook();
  const mia = aMember(owner);
  const newer = [mia, aBook(owner), aCheckIn(owner, [mia])];
  await owner.push(newer);

  await restore(owner, backupId);

  expect(await liveIds()).toEqual(new Set([book, ...newer].map(({ id }) => id)));
});

test('a deleted member comes back whole, with what they read after the backup', async () => {
  const mia = aMember(owner);
  const [earlier, later] = [aCheckIn(owner, [mia]), aCheckIn(owner, [mia])];
  await owner.push([mia, earlier]);
  const backupId = await backUp(server, owner);
  await owner.push([later, deleted(mia)]);
  await passNights(server, owner, 1, 2, 30);

  await restore(owner, backupId);
  await passNights(server, owner, 31, 100);

  expect(await liveIds()).toEqual(new Set([mia.id, earlier.id, later.id]));
});

test('a restore brings back more than one push could hold', async () => {
  const batches = chunk(
    range(1_200).map(() => aBook(owner)),
    LIMITS.documentsPerPush,
  );
  for (const batch of batches) await owner.push(batch);
  const backupId = await backUp(server, owner);
  for (const batch of batches) await owner.push(batch.map(deleted));

  await restore(owner, backupId);

  expect((await liveIds()).size).toBe(1_200);
});

test('a repeated restore makes no new commit', async () => {
  const { backupId } = await backUpThenDeleteABook();
  await restore(owner, backupId);
  const { commit } = await owner.pull();

  await restore(owner, backupId);

  expect((await owner.pull()).commit).toBe(commit);
});

test('a restore does not let a removed adult back in', async () => {
  const partner = await newPartner(server, owner);
  const { backupId } = await backUpThenDeleteABook();
  await owner.sendToFamily('DELETE', `/adults/${partner.account.id}`);

  await restore(owner, backupId);

  expect((await partner.sendToFamily('GET', '/adults')).error?.code).toBe('family-access-lost');
});

test('a backup that expires while it is being fetched restores nothing', async () => {
  const { backupId } = await backUpThenDeleteABook();
  const { files } = server.context;
  const bytes = await files.getBytes(backupKey(owner.family.id, backupId));
  vi.spyOn(files, 'getStream').mockImplementationOnce(async () => {
    await passNights(server, owner, 1, 31);
    return Readable.from([bytes]);
  });

  expect((await restore(owner, backupId)).error?.code).toBe('not-found');
});

test('text with every kind of line end comes back as it was', async () => {
  const book = aBook(owner, { title: 'One\ntwo\r\nthree\u2028four\u2029[' });
  await owner.push([book]);
  const backupId = await backUp(server, owner);
  await owner.push([deleted(book)]);

  await restore(owner, backupId);

  expect((await owner.pull()).documents).toMatchObject([{ title: book.title }]);
});

test('only the owner can restore', async () => {
  const { backupId } = await backUpThenDeleteABook();

  expect((await restore(await newPartner(server, owner), backupId)).error?.code).toBe('owner-only');
});

test('another family’s backup is not found', async () => {
  const { backupId } = await backUpThenDeleteABook();

  expect((await restore(await newOwner(server), backupId)).error?.code).toBe('not-found');
});

test('a backup that is cut short gives one clear error, and nothing changes', async () => {
  const { backupId } = await backUpThenDeleteABook();
  const { files } = server.context;
  const key = backupKey(owner.family.id, backupId);
  await files.put(key, (await files.getBytes(key)).slice(0, -4));

  const { error } = await restore(owner, backupId);

  expect(error?.message).toBe('That backup is damaged, so nothing was changed. Choose another.');
  expect(await liveIds()).toEqual(new Set());
});
