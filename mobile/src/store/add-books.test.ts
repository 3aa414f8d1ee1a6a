import { aBook, gruffalo, leo, mia, onShelf } from '../../test/journal.ts';
import { stored, syncedStore } from '../../test/open-test-store.ts';
import { addBooks } from './add-books.ts';
import { listShelf } from './shelf.ts';

const typedGruffalo = { title: 'the  grúffalo', author: 'JULIA DONALDSON', tags: [], status: 'want' };

function addForMia(store, ...books) {
  return store.write((writer) => addBooks(writer, mia.id, books));
}

test('a new book goes on the shelf with its status', async () => {
  const store = await syncedStore([mia]);

  await addForMia(store, { title: 'Owl Babies', tags: [], status: 'paused' });

  expect(await listShelf(store.db, mia.id)).toMatchObject([{ title: 'Owl Babies', status: 'paused' }]);
});

test('the same title and author, however spelled, is the family’s book', async () => {
  const store = await syncedStore([gruffalo, onShelf(leo, gruffalo)]);

  await addForMia(store, typedGruffalo);

  expect(await listShelf(store.db, mia.id)).toMatchObject([{ id: gruffalo.id, title: 'The Gruffalo' }]);
});

test('the same ISBN under another title is the family’s book', async () => {
  const book = aBook('Owl Babies', { isbn: '9780743419260' });
  const store = await syncedStore([book]);

  const additions = await addForMia(store, { title: 'Owls', isbn: book.isbn, tags: [], status: 'want' });

  expect(additions).toMatchObject([{ id: book.id, outcome: 'from-family' }]);
});

test('the same title by another author is another book', async () => {
  const store = await syncedStore([gruffalo]);

  expect(await addForMia(store, { ...typedGruffalo, author: 'Mia' })).toMatchObject([{ outcome: 'new' }]);
});

test('the family’s book gains only what it lacked', async () => {
  const store = await syncedStore([gruffalo]);

  await addForMia(store, { ...typedGruffalo, publisher: 'Macmillan', totalPages: 24 });

  expect(Object.keys((await stored(store, gruffalo.id)).stamps)).toEqual(['publisher']);
});

test('a book that is on the shelf already keeps its status', async () => {
  const store = await syncedStore([gruffalo, onShelf(mia, gruffalo, 'finished')]);

  await addForMia(store, typedGruffalo);

  expect(await listShelf(store.db, mia.id)).toMatchObject([{ status: 'finished' }]);
});

test('a book that comes twice in one go is added once', async () => {
  const store = await syncedStore([mia]);

  await addForMia(store, typedGruffalo, typedGruffalo);

  expect(await listShelf(store.db, mia.id)).toHaveLength(1);
});

test('of two copies that offline phones made, the member’s own is taken', async () => {
  const miasCopy = aBook(gruffalo.title, { author: gruffalo.author });
  const store = await syncedStore([gruffalo, onShelf(leo, gruffalo), miasCopy, onShelf(mia, miasCopy)]);

  expect(await addForMia(store, typedGruffalo)).toMatchObject([{ id: miasCopy.id, outcome: 'already-here' }]);
});
