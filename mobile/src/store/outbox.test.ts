import { LIMITS } from '@journal/domain/limits';
import { idNumbered, MIA } from '../../../domain/test/builders.ts';
import { addBook, editBook, openTestStore } from '../../test/open-test-store.ts';
import { countUnsent, nextToPush, recordVerdicts } from './outbox.ts';

async function storeWithExcerpts(count, text) {
  const { store } = await openTestStore();
  const fields = { memberId: MIA, text, createdAt: '2027-03-02T20:00:00.000Z' };
  const entries = Array.from({ length: count }, (_, index) => ({ id: idNumbered(index), fields }));
  await store.write((writer) => writer.put('excerpt', entries));
  return store;
}

test('documents are pushed in the order in which they were written', async () => {
  const { store } = await openTestStore();
  const ids = [await addBook(store), await addBook(store), await addBook(store), await addBook(store)];

  expect((await nextToPush(store.db)).map(({ id }) => id)).toEqual(ids);
});

test('a push holds no more documents than the server takes', async () => {
  const store = await storeWithExcerpts(LIMITS.documentsPerPush + 1, 'Goodnight, moon.');

  expect(await nextToPush(store.db)).toHaveLength(LIMITS.documentsPerPush);
});

test("a push of long Chinese excerpts stays under the server's 4 MB", async () => {
  const store = await storeWithExcerpts(LIMITS.documentsPerPush, '月'.repeat(LIMITS.excerptText));

  expect(Buffer.byteLength(JSON.stringify(await nextToPush(store.db)))).toBeLessThan(4 * 1024 ** 2);
});

test('an edit that changes nothing is not pending', async () => {
  const { store } = await openTestStore();
  const id = await addBook(store, { title: 'Snow' });
  await recordVerdicts(store.db, await nextToPush(store.db), [{ status: 'accepted' }]);

  await editBook(store, id, { title: 'Snow' });

  expect(await countUnsent(store.db)).toBe(0);
});
