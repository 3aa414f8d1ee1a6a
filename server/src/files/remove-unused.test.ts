import { aBook, edited } from '../../test/documents.ts';
import { dumpDatabase } from '../../test/inspect.ts';
import { backUp, passNights } from '../../test/nights.ts';
import { uploadPhoto } from '../../test/photos.ts';
import { serverForThisFile } from '../../test/server-fixtures.ts';
import { newOwner, type Parent } from '../../test/sign-in.ts';
import { backupKey } from './keys.ts';
import { listFamilyFiles } from './read-files.ts';

const server = await serverForThisFile();
const { files, jobs } = server.context;

let parent: Parent;
beforeEach(async () => {
  parent = await newOwner(server);
});

async function backUpABookWithACover() {
  const { key } = await uploadPhoto(parent);
  const book = aBook(parent, { coverImageKey: key });
  await parent.push([book]);
  return { book, key, keyOfBackup: backupKey(parent.family.id, await backUp(server, parent)) };
}

async function eraseFamily() {
  await parent.sendToFamily('DELETE', `/adults/${parent.account.id}`);
  await jobs.drain();
}

test('a cover in use and the newest backup stay for ever', async () => {
  const { key, keyOfBackup } = await backUpABookWithACover();

  await passNights(server, parent, 400);

  expect([await files.exists(key), await files.exists(keyOfBackup)]).toEqual([true, true]);
});

test.each([
  { days: 29, isKept: true },
  { days: 31, isKept: false },
])('after $days days, a photo that no document has named is kept: $isKept', async ({ days, isKept }) => {
  const { key } = await uploadPhoto(parent);

  await passNights(server, parent, days);

  expect(await files.exists(key)).toBe(isKept);
});

test('a removed photo no longer counts against the family’s space', async () => {
  const { key } = await uploadPhoto(parent);

  await passNights(server, parent, 31);

  expect(await dumpDatabase(server)).not.toContain(key);
});

test('a removed cover stays while a backup names it', async () => {
  const { book, key } = await backUpABookWithACover();
  await parent.push([edited(book, { coverImageKey: null })]);

  await passNights(server, parent, 100, 129);

  expect(await files.exists(key)).toBe(true);
});

test('a removed cover goes with the last backup that names it', async () => {
  const { book, key, keyOfBackup } = await backUpABookWithACover();
  await parent.push([edited(book, { coverImageKey: null })]);

  await passNights(server, parent, 100, 130);

  expect([await files.exists(key), await files.exists(keyOfBackup)]).toEqual([false, false]);
});

test('a file that goes just after it was listed does not fail the night', async () => {
  const { key } = await uploadPhoto(parent);
  const goneByNow = files.file(`${key}.part`);
  vi.spyOn(files, 'listAll').mockResolvedValueOnce({ objects: [goneByNow, files.file(key)] });

  await passNights(server, parent, 31);

  expect(await files.exists(key)).toBe(false);
});

test('an erased family’s photos and backups all go', async () => {
  await backUpABookWithACover();

  await eraseFamily();

  expect(await listFamilyFiles(files, parent.family.id)).toEqual([]);
});

test('erasing a family leaves another’s photos', async () => {
  const { key } = await uploadPhoto(await newOwner(server));

  await eraseFamily();

  expect(await files.exists(key)).toBe(true);
});
