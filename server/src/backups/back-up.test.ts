import { removingReaders } from '@journal/domain/readers';
import { aBook, aCheckIn, aMember, anExcerpt, deleted, edited } from '../../test/documents.ts';
import { dumpDatabase } from '../../test/inspect.ts';
import { backUp, backupsOf, contentsOfBackup, passNights } from '../../test/nights.ts';
import { newPhotoKey } from '../../test/photos.ts';
import { serverForThisFile } from '../../test/server-fixtures.ts';
import { newOwner, type Parent } from '../../test/sign-in.ts';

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

describe('a member who is deleted after a backup', () => {
  async function deleteMiaOnDayOne() {
    const [mia, leo] = [aMember(parent), aMember(parent, 'Leo')];
    const words = `Only ${mia.id} said this`;
    const shared = aCheckIn(parent, [mia, leo], { thoughts: 'Both laughed.' });
    const herOwn = [aCheckIn(parent, [mia], { thoughts: words }), anExcerpt(parent, mia, { text: words })];
    await parent.push([mia, leo, shared, ...herOwn]);
    await passNights(server, parent, 0);
    await parent.push([deleted(mia)]);
    await passNights(server, parent, 1);
    return { words, shared };
  }

  test('keeps their text while that backup is kept', async () => {
    const { words } = await deleteMiaOnDayOne();

    await passNights(server, parent, 30);

    expect(await dumpDatabase(server)).toContain(words);
  });

  test('loses their text with that backup', async () => {
    const { words } = await deleteMiaOnDayOne();

    await passNights(server, parent, 31);

    expect(await dumpDatabase(server)).not.toContain(words);
  });

  test('takes no shared check-in with them', async () => {
    const { shared } = await deleteMiaOnDayOne();

    await passNights(server, parent, 31);

    expect((await parent.pull()).documents).toContainEqual(shared);
  });
});

test('a member who was deleted just before the nightly job can still be brought back by Undo', async () => {
  const mia = aMember(parent);
  const excerpt = anExcerpt(parent, mia);
  await parent.push([excerpt, deleted(mia)]);

  await passNights(server, parent, 0);

  expect((await parent.pull()).documents).toContainEqual(excerpt);
});

test('a check-in from which two phones each removed a reader is deleted', async () => {
  const readers = [aMember(parent), aMember(parent, 'Leo')];
  const checkIn = aCheckIn(parent, readers);
  await parent.push([...readers, ...readers.map(({ id }) => edited(checkIn, removingReaders([id])))]);

  await passNights(server, parent, 0, 1);

  expect((await parent.pull()).documents.at(-1)).toMatchObject({ id: checkIn.id, deleted: true });
});

test('reading whose member has not arrived yet is left alone', async () => {
  const checkIn = aCheckIn(parent, [aMember(parent)]);
  await parent.push([checkIn]);

  await passNights(server, parent, 0, 1, 100);

  expect((await parent.pull()).documents).toEqual([checkIn]);
});
