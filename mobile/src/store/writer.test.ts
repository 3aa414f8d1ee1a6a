import { DAY_MS } from '@journal/domain/days';
import { addingReaders, removingReaders } from '@journal/domain/readers';
import { BOOK_ID, bookFields, checkInFields, idNumbered, LEO, MIA } from '../../../domain/test/builders.ts';
import {
  addBook,
  addCheckIn,
  editBook,
  editCheckIn,
  openTestStore,
  remove,
  stored,
} from '../../test/open-test-store.ts';
import { findDocument } from './documents.ts';
import { countUnsent } from './outbox.ts';
import { CLOCK_OFFSET_MS } from './replica-state.ts';

const readingsIn = (store) => store.db.selectFrom('readings').select(['memberId', 'durationMin']).execute();

test('a check-in is mirrored for each of its readers', async () => {
  const { store } = await openTestStore();

  await addCheckIn(store, addingReaders([MIA, LEO]));

  expect(await readingsIn(store)).toEqual([MIA, LEO].map((memberId) => ({ memberId, durationMin: 20 })));
});

test('a removed reader loses their mirror', async () => {
  const { store } = await openTestStore();
  const id = await addCheckIn(store, addingReaders([MIA, LEO]));

  await editCheckIn(store, id, removingReaders([MIA]));

  expect(await readingsIn(store)).toEqual([{ memberId: LEO, durationMin: 20 }]);
});

test('a deleted check-in counts for no one', async () => {
  const { store } = await openTestStore();

  await remove(store, await addCheckIn(store));

  expect(await readingsIn(store)).toEqual([]);
});

test('putting a deleted document back undoes the delete', async () => {
  const { store } = await openTestStore();
  const id = await addBook(store);
  const book = await findDocument(store.db, 'book', id);
  await remove(store, id);

  await store.write((writer) => writer.put('book', [{ id, fields: book }]));

  expect(await findDocument(store.db, 'book', id)).toEqual({ ...book, generation: 1 });
});

test('an edit of a document that does not exist creates none', async () => {
  const { store } = await openTestStore();

  await editBook(store, BOOK_ID, { title: 'Snow' });

  expect(await stored(store, BOOK_ID)).toBeUndefined();
});

test('one id given twice is one document', async () => {
  const { store } = await openTestStore();
  const entries = ['First', 'Second'].map((title) => ({ id: BOOK_ID, fields: bookFields({ title }) }));

  await store.write((writer) => writer.put('book', entries));

  expect(await store.db.selectFrom('books').select('title').execute()).toEqual([{ title: 'Second' }]);
});

test('one write can hold more rows than one statement', async () => {
  const { store } = await openTestStore();
  const entries = Array.from({ length: 3_000 }, (_, index) => ({ id: idNumbered(index), fields: checkInFields() }));

  await store.write((writer) => writer.put('checkin', entries));

  expect(await countUnsent(store.db)).toBe(3_000);
});

test("a write is stamped by the server's clock", async () => {
  const { store, clock } = await openTestStore();
  await store.write((writer) => writer.saveSetting(CLOCK_OFFSET_MS, -DAY_MS));

  const id = await addBook(store);

  expect((await stored(store, id)).stamp).toBe(clock.nowMs() - DAY_MS);
});

test('a clock that fell back to 1970 still gives a valid stamp', async () => {
  const { store, clock } = await openTestStore();
  await store.write((writer) => writer.saveSetting(CLOCK_OFFSET_MS, -DAY_MS));
  clock.advance(-clock.nowMs());

  const id = await addBook(store);

  expect((await stored(store, id)).stamp).toBeGreaterThan(0);
});
