import { aBook, aCheckIn, aMember, anExcerpt, deleted } from '../../test/documents.ts';
import { backUp, backupsOf, contentsOfBackup, passNights } from '../../test/nights.ts';
import { newPhotoKey } from '../../test/photos.ts';
import { serverForThisFile } from '../../test/server-fixtures.ts';
import { newOwner, type Parent } from '../../test/sign-in.ts';
import { backupKey } from '../files/keys.ts';

const server = await serverForThisFile();

let parent: Parent;
beforeEach(async () => {
  parent = await newOwner(server);
});

const tonightsBackup = async () => contentsOfBackup(server, parent, await backUp(server, parent));

async function changeAndBackUp(day: number) {
  await parent.push([aBook(parent)]);
  await passNights(server, parent, day);
}

test('a backup holds the journal and its photo keys', async () => {
  const book = aBook(parent, { coverImageKey: newPhotoKey(parent) });
  await parent.push([book, deleted(aBook(parent))]);

  expect(await tonightsBackup()).toMatchObject({ documents: [book], photoKeys: [book.coverImageKey] });
});

test('a backup leaves out what is a deleted member’s alone', async () => {
  const [mia, leo] = [aMember(parent), aMember(parent, 'Leo')];
  const shared = aCheckIn(parent, [mia, leo]);
  const excerpt = anExcerpt(parent, mia, { photoKey: newPhotoKey(parent) });
  await parent.push([deleted(mia), leo, shared, aCheckIn(parent, [mia]), excerpt]);

  expect(await tonightsBackup()).toMatchObject({ documents: [shared, leo], photoKeys: [] });
});

test('a family with nothing in it gets no backup', async () => {
  await passNights(server, parent, 0);

  expect(await backupsOf(parent)).toEqual([]);
});

test('a family that has not changed keeps its one backup for ever', async () => {
  await parent.push([aBook(parent)]);
  const id = await backUp(server, parent);

  await passNights(server, parent, 1, 400);

  expect(await backupsOf(parent)).toMatchObject([{ id }]);
});

test('two runs at the same moment make one backup', async () => {
  await parent.push([aBook(parent)]);

  await Promise.all([passNights(server, parent, 0), passNights(server, parent, 0)]);

  expect(await backupsOf(parent)).toHaveLength(1);
});

test.each([
  { days: 29, kept: 2 },
  { days: 30, kept: 1 },
])('$days days after an old backup is followed by a new one, $kept are kept', async ({ days, kept }) => {
  await changeAndBackUp(0);
  await changeAndBackUp(100);

  await passNights(server, parent, 100 + days);

  expect(await backupsOf(parent)).toHaveLength(kept);
});

test('a newest backup that the file store has lost is made again', async () => {
  const book = aBook(parent);
  await parent.push([book]);
  await server.context.files.delete(backupKey(parent.family.id, await backUp(server, parent)));

  expect(await tonightsBackup()).toMatchObject({ documents: [book] });
});
