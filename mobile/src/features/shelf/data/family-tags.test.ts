import { aBook, leo, onShelf } from '../../../../test/journal.ts';
import { syncedStore } from '../../../../test/open-test-store.ts';
import { listFamilyTags } from './family-tags.ts';

test('the most used tag comes first, in its most used spelling', async () => {
  const books = [['Animals', 'bedtime'], ['Bedtime'], ['Bedtime']].map((tags) => aBook('A book', { tags }));
  const { db } = await syncedStore(books.flatMap((book) => [book, onShelf(leo, book)]));

  expect(await listFamilyTags(db)).toEqual(['Bedtime', 'Animals']);
});

test('a book on no shelf lends no tag', async () => {
  const { db } = await syncedStore([aBook('Owl Babies', { tags: ['Owls'] })]);

  expect(await listFamilyTags(db)).toEqual([]);
});
