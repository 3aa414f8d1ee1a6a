import { miasEditor } from '../../../../test/check-in-store.ts';
import { aBook, gruffalo, leo, mia, onShelf } from '../../../../test/journal.ts';
import { listShelf } from '../../../store/shelf.ts';
import { addTitle } from './chosen-books.ts';

async function shelfAfterTyping(title, journal) {
  const { store } = await miasEditor(journal);
  await store.write((writer) => addTitle(writer, mia.id, title));
  return listShelf(store.db, mia.id);
}

test('a typed title that a sibling has is their book', async () => {
  expect(await shelfAfterTyping('the  gruffalo', [gruffalo, onShelf(leo, gruffalo)])).toMatchObject([
    { id: gruffalo.id },
  ]);
});

test('the start of a known title is a new book', async () => {
  expect(await shelfAfterTyping('The Gruff', [gruffalo])).toMatchObject([{ title: 'The Gruff' }]);
});

test('a title that two authors share is taken for neither', async () => {
  const namesakes = [aBook('Home', { author: 'Carson Ellis' }), aBook('Home', { author: 'Jeannie Baker' })];
  expect(await shelfAfterTyping('Home', namesakes)).toMatchObject([{ author: null }]);
});

test('among namesakes, the one with no author is taken with all that is known of it', async () => {
  const { store } = await miasEditor([aBook('Home', { author: 'Carson Ellis' }), aBook('Home', { totalPages: 32 })]);

  expect(await store.write((writer) => addTitle(writer, mia.id, 'home'))).toMatchObject({ totalPages: 32 });
});
