import { backupsReplySchema, restoreSummarySchema } from '@journal/domain/api/backups';
import { addBook, addCheckIn, remove, stored } from '../../mobile/test/open-test-store.ts';
import { backupKey } from '../../server/src/files/keys.ts';
import { runNightly } from '../../server/src/jobs/nightly.ts';
import { serverForTests, syncAll, twoPhones } from './support/phone.ts';

const server = await serverForTests();

/** A family whose backup holds book A. */
async function backedUpFamily() {
  const { mum, dad } = await twoPhones(server);
  const bookId = await addBook(mum.store, { title: 'A' });
  await syncAll(mum, dad);
  await runNightly(server.running().context);

  const { api } = mum.inFamily.signIn;
  const path = `/families/${mum.store.familyId}/backups`;
  const { backups } = await api.call({ method: 'GET', path, reply: backupsReplySchema });
  const restore = () =>
    api.call({ method: 'POST', path: `${path}/${backups[0].id}/restore`, reply: restoreSummarySchema });
  return { mum, dad, bookId, restore, fileKey: backupKey(mum.store.familyId, backups[0].id) };
}

const documentsOn = (phone) => phone.store.db.selectFrom('documents').selectAll().orderBy('id').execute();

test('a restore brings a deleted book back on every phone', async () => {
  const { mum, dad, bookId, restore } = await backedUpFamily();
  await remove(dad.store, bookId);
  await syncAll(dad, mum);

  await restore();
  await syncAll(mum, dad);

  expect([await stored(mum.store, bookId), await stored(dad.store, bookId)]).toMatchObject([
    { title: 'A' },
    { title: 'A' },
  ]);
});

test('a restore keeps newer work', async () => {
  const { mum, dad, restore } = await backedUpFamily();
  await addCheckIn(dad.store, { bookId: await addBook(dad.store, { title: 'B' }) });
  await dad.sync();
  const before = await documentsOn(dad);

  await restore();
  await syncAll(mum, dad);

  expect(await documentsOn(dad)).toEqual(before);
});

test('a backup that is cut short gives one clear error and changes nothing', async () => {
  const { mum, bookId, restore, fileKey } = await backedUpFamily();
  const { files } = server.running().context;
  await files.put(fileKey, (await files.getBytes(fileKey)).slice(0, -12));
  await remove(mum.store, bookId);
  await mum.sync();
  const before = await documentsOn(mum);

  await expect(restore()).rejects.toThrow('That backup is damaged, so nothing was changed.');

  await mum.sync();
  expect(await documentsOn(mum)).toEqual(before);
});
