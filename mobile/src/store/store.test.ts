import { sql } from 'kysely';
import { z } from 'zod';
import { BOOK_ID, bookFields, FAMILY_ID } from '../../../domain/test/builders.ts';
import { addBook, openTestStore, stored, testStoreServices } from '../../test/open-test-store.ts';
import { countUnsent } from './outbox.ts';
import { defineSetting, readSetting } from './settings.ts';
import { databaseFileOf } from './store.ts';

const putBook = (writer) => writer.put('book', [{ id: BOOK_ID, fields: bookFields() }]);

function failHalfway(store) {
  const saving = store.write(async (writer) => {
    await putBook(writer);
    throw new Error('Halfway');
  });
  return expect(saving).rejects.toThrow('Halfway');
}

describe('a write that fails halfway', () => {
  test.each(['documents', 'books', 'outbox'])('leaves nothing in %s', async (table) => {
    const { store } = await openTestStore();

    await failHalfway(store);

    expect(await store.db.selectFrom(table).selectAll().execute()).toEqual([]);
  });

  test('is not announced', async () => {
    const { store } = await openTestStore();
    const listener = vi.fn();
    store.subscribe(listener);

    await failHalfway(store);

    expect(listener).not.toHaveBeenCalled();
  });

  test('does not take a write of the same moment with it', async () => {
    const { store } = await openTestStore();

    const [, id] = await Promise.all([failHalfway(store), addBook(store)]);

    expect(await stored(store, id)).toMatchObject(bookFields());
  });
});

test('listeners hear what a commit changed', async () => {
  const { store } = await openTestStore();
  const changes = [];
  store.subscribe((change) => changes.push(change));

  const id = await addBook(store);

  expect(changes).toMatchObject([{ source: 'local', documents: [await stored(store, id)] }]);
});

describe('on a full disk', () => {
  test('a write fails with the cause', async () => {
    const { store, databases } = await openTestStore();
    databases.setDiskFull(true);

    await expect(addBook(store)).rejects.toThrow('disk is full');
  });

  test('the cause is told even when SQLite has rolled back by itself', async () => {
    const { store } = await openTestStore();
    await sql`pragma max_page_count = 1`.execute(store.db);

    await expect(addBook(store, { title: 'x'.repeat(50_000) })).rejects.toThrow('disk is full');
  });

  test('the journal still opens', async () => {
    const phone = await openTestStore();
    const id = await addBook(phone.store);
    await phone.store.close();
    phone.databases.setDiskFull(true);

    const { store } = await openTestStore(phone);

    expect(await stored(store, id)).toMatchObject(bookFields());
  });

  test('writing works again once there is room', async () => {
    const { store, databases } = await openTestStore();
    databases.setDiskFull(true);
    await expect(store.write(putBook)).rejects.toThrow();
    databases.setDiskFull(false);

    await store.write(putBook);

    expect(await stored(store, BOOK_ID)).toMatchObject(bookFields());
  });

  test('a new journal that cannot be set up leaves no connection open', async () => {
    const services = testStoreServices();
    services.databases.setDiskFull(true);

    await expect(openTestStore(services)).rejects.toThrow('disk is full');

    await expect(services.databases.remove(databaseFileOf(FAMILY_ID))).resolves.toBeUndefined();
  });
});

describe('after the app is killed', () => {
  test('a saved document is still pending', async () => {
    const phone = await openTestStore();
    await addBook(phone.store);
    phone.databases.kill();

    const { store } = await openTestStore(phone);

    expect(await countUnsent(store.db)).toBe(1);
  });

  test('a setting is as it was saved', async () => {
    const volume = defineSetting('volume', z.number(), 0);
    const phone = await openTestStore();
    await phone.store.write((writer) => writer.saveSetting(volume, 7));
    phone.databases.kill();

    const { store } = await openTestStore(phone);

    expect(await readSetting(store.db, volume)).toBe(7);
  });
});

test('a file that a newer app has migrated keeps its version', async () => {
  const phone = await openTestStore();
  await sql`pragma user_version = 99`.execute(phone.store.db);
  await phone.store.close();

  const { store } = await openTestStore(phone);

  expect((await sql`pragma user_version`.execute(store.db)).rows).toEqual([{ user_version: 99 }]);
});

test('a migration that fails halfway changes nothing', async () => {
  const services = testStoreServices();
  const file = await services.databases.open(databaseFileOf(FAMILY_ID));
  await file.query('create table excerpts (inTheWay)', []);

  await expect(openTestStore(services)).rejects.toThrow('already exists');

  expect(await file.query('select name from sqlite_schema', [])).toEqual([{ name: 'excerpts' }]);
});

describe('closing', () => {
  test('waits for the writes that have begun', async () => {
    const phone = await openTestStore();

    await Promise.all([addBook(phone.store), addBook(phone.store), phone.store.close()]);

    const { store } = await openTestStore(phone);
    expect(await countUnsent(store.db)).toBe(2);
  });

  test('makes a later write fail, so that no one takes it for saved', async () => {
    const { store } = await openTestStore();

    const [, saving] = await Promise.allSettled([store.close(), addBook(store)]);

    expect(saving.status).toBe('rejected');
  });
});
