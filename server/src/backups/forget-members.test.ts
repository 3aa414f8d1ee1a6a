import { addingReaders, removingReaders } from '@journal/domain/readers';
import type { SyncedDocument } from '@journal/domain/sync/envelope';
import { aCheckIn, aMember, anExcerpt, deleted, edited } from '../../test/documents.ts';
import { dumpDatabase } from '../../test/inspect.ts';
import { backupsOf, passNights } from '../../test/nights.ts';
import { uploadPhoto } from '../../test/photos.ts';
import { serverForThisFile } from '../../test/server-fixtures.ts';
import { newOwner, type Parent } from '../../test/sign-in.ts';

const server = await serverForThisFile();

let parent: Parent;
let mia: SyncedDocument;
let leo: SyncedDocument;
let words: string;

beforeEach(async () => {
  parent = await newOwner(server);
  [mia, leo] = [aMember(parent), aMember(parent, 'Leo')];
  words = `Only ${mia.id} said this`;
});

/** The last backup that holds Mia then goes on night 31. */
async function backUpThenDeleteMia(...documents: SyncedDocument[]) {
  await parent.push([mia, leo, ...documents]);
  await passNights(server, parent, 0);
  await parent.push([deleted(mia)]);
  await passNights(server, parent, 1);
}

const herOwnWords = () => [aCheckIn(parent, [mia], { thoughts: words }), anExcerpt(parent, mia, { text: words })];
const pulled = async ({ id }: SyncedDocument) => (await parent.pull()).documents.find((stored) => stored.id === id);

test('a deleted member’s text stays while a backup holds the member', async () => {
  await backUpThenDeleteMia(...herOwnWords());

  await passNights(server, parent, 30);

  expect(await dumpDatabase(server)).toContain(words);
});

test('their text goes with the last backup that holds them', async () => {
  await backUpThenDeleteMia(...herOwnWords());

  await passNights(server, parent, 31);

  expect(await dumpDatabase(server)).not.toContain(words);
});

test('their photos go with it', async () => {
  const { key } = await uploadPhoto(parent);
  await backUpThenDeleteMia(anExcerpt(parent, mia, { photoKey: key }));

  await passNights(server, parent, 31);

  expect(await server.context.files.exists(key)).toBe(false);
});

test('they take no shared check-in with them', async () => {
  const shared = aCheckIn(parent, [mia, leo], { thoughts: words });
  await backUpThenDeleteMia(shared);

  await passNights(server, parent, 31);

  expect(await pulled(shared)).toEqual(shared);
});

test('a check-in that an offline phone shared meanwhile comes back whole', async () => {
  const checkIn = aCheckIn(parent, [mia], { thoughts: words });
  await backUpThenDeleteMia(checkIn);
  await passNights(server, parent, 31);
  const shared = edited(checkIn, addingReaders([leo.id]));

  await parent.push([shared]);

  expect(await pulled(checkIn)).toEqual(shared);
});

test('forgetting the newest document is no change to back up', async () => {
  await backUpThenDeleteMia();
  await parent.push([anExcerpt(parent, mia)]);

  await passNights(server, parent, 2, 32, 33);

  expect(await backupsOf(parent)).toHaveLength(1);
});

describe('a check-in from which two phones each removed a reader', () => {
  let checkIn: SyncedDocument;

  beforeEach(async () => {
    checkIn = aCheckIn(parent, [mia, leo], { thoughts: words });
    await parent.push([mia, leo, checkIn]);
    await passNights(server, parent, 0);
    await parent.push([mia, leo].map(({ id }) => edited(checkIn, removingReaders([id]))));
  });

  test('keeps its text while a restore could give it a reader', async () => {
    await passNights(server, parent, 1, 2, 30);

    expect(await pulled(checkIn)).toMatchObject({ thoughts: words });
  });

  test('loses its text with the last backup that holds it', async () => {
    await passNights(server, parent, 1, 31);

    expect(await dumpDatabase(server)).not.toContain(words);
  });

  test('still tells a phone that was offline all that time who was removed', async () => {
    await passNights(server, parent, 1, 31);

    expect(await pulled(checkIn)).toMatchObject(removingReaders([mia.id, leo.id]));
  });
});

test('reading whose member has not arrived yet is left alone', async () => {
  const checkIn = aCheckIn(parent, [mia]);
  await parent.push([checkIn]);

  await passNights(server, parent, 0, 1, 100);

  expect(await pulled(checkIn)).toEqual(checkIn);
});
