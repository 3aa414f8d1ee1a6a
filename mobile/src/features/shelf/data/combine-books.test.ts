import { aBook, aCheckIn, anExcerpt, aPlan, gruffalo, leo, mia, onShelf } from '../../../../test/journal.ts';
import { stored, syncedStore } from '../../../../test/open-test-store.ts';
import { listShelf } from '../../../store/shelf.ts';
import { combineBooks } from './combine-books.ts';

const twin = aBook(gruffalo.title, { author: gruffalo.author, publisher: 'Macmillan' });

async function afterCombining(documents) {
  const store = await syncedStore([gruffalo, twin, ...documents]);
  await store.write((writer) => combineBooks(writer, gruffalo.id, twin.id));
  return store;
}

test.each([aCheckIn({ book: twin }), anExcerpt('A mouse', { bookId: twin.id }), aPlan({ bookId: twin.id })])(
  'the twin’s $type moves to the book that stays',
  async (document) => {
    expect(await stored(await afterCombining([document]), document.id)).toMatchObject({ bookId: gruffalo.id });
  },
);

test('a member who had the twin has the book, with the same status', async () => {
  const { db } = await afterCombining([onShelf(leo, twin, 'paused')]);

  expect(await listShelf(db, leo.id)).toMatchObject([{ id: gruffalo.id, status: 'paused' }]);
});

test('a member who had both copies has one', async () => {
  const { db } = await afterCombining([onShelf(mia, gruffalo, 'finished'), onShelf(mia, twin, 'want')]);

  expect(await listShelf(db, mia.id)).toMatchObject([{ id: gruffalo.id, status: 'finished' }]);
});

test('what only the twin knew is kept', async () => {
  expect(await stored(await afterCombining([]), gruffalo.id)).toMatchObject({ publisher: 'Macmillan' });
});
