import { aBook, aCheckIn, gruffalo, leo, mia, onShelf } from '../../test/journal.ts';
import { syncedStore } from '../../test/open-test-store.ts';
import { findSameBook, listShelf } from './shelf.ts';

const owls = aBook('Owl Babies');

async function titlesOnMiasShelf(journal, filter = {}) {
  const { db } = await syncedStore(journal);
  return (await listShelf(db, mia.id, filter)).map(({ title }) => title);
}

describe('the order of a shelf', () => {
  const shelf = [gruffalo, owls, onShelf(mia, gruffalo), onShelf(mia, owls)];

  test('the book read last comes first', async () => {
    expect(await titlesOnMiasShelf([...shelf, aCheckIn({ book: gruffalo })])).toEqual(['The Gruffalo', 'Owl Babies']);
  });

  test('a book that only a sibling read keeps the place where it was added', async () => {
    const leosReading = aCheckIn({ book: gruffalo, readers: [leo] });

    expect(await titlesOnMiasShelf([...shelf, leosReading])).toEqual(['Owl Babies', 'The Gruffalo']);
  });
});

test.each([
  ['gracian', aBook('El Criticón', { author: 'Baltasar Gracián' })],
  ['don’t', aBook("Don't Let the Pigeon Drive the Bus!")],
  ['爱你', aBook('猜猜我有多爱你')],
  [' BEDT', aBook('Goodnight Moon', { tags: ['Bedtime'] })],
  ['%', aBook('100% Wolf')],
])('a search for "%s" finds its book and no other', async (search, book) => {
  const journal = [book, owls, onShelf(mia, book), onShelf(mia, owls)];

  expect(await titlesOnMiasShelf(journal, { search })).toEqual([book.title]);
});

test('of two copies of a book, the one on a shelf is the family’s own', async () => {
  const unshelved = { ...owls, id: '00000000-0000-4000-8000-000000000000' };
  const { db } = await syncedStore([unshelved, owls, onShelf(leo, owls)]);

  expect(await findSameBook(db, { title: 'owl babies' })).toMatchObject({ id: owls.id });
});
