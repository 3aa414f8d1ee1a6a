import { anExcerpt, gruffalo, leo, mia, onShelf } from '../../test/journal.ts';
import { syncedStore } from '../../test/open-test-store.ts';
import { listExcerpts } from './excerpts.ts';

async function miasExcerpts(journal, filter = {}) {
  const store = await syncedStore([gruffalo, ...journal]);
  return listExcerpts(store.db, mia.id, filter);
}

async function miasTexts(journal, filter = {}) {
  return (await miasExcerpts(journal, filter)).map(({ excerpt }) => excerpt.text);
}

const fromGruffalo = anExcerpt('A mouse took a stroll', { bookId: gruffalo.id });

test('the newest come first, up to the limit', async () => {
  const journal = ['One', 'Two', 'Three'].map((text) => anExcerpt(text));

  expect(await miasTexts(journal, { limit: 2 })).toEqual(['Three', 'Two']);
});

test('a sibling’s excerpts are left out', async () => {
  expect(await miasTexts([anExcerpt('His', { memberId: leo.id })])).toEqual([]);
});

test('one book’s excerpts can be listed', async () => {
  expect(await miasTexts([fromGruffalo, anExcerpt('Other')], { bookId: gruffalo.id })).toEqual([fromGruffalo.text]);
});

test('a book that is only on a sibling’s shelf is unknown', async () => {
  expect(await miasExcerpts([fromGruffalo, onShelf(leo, gruffalo)])).toMatchObject([{ book: null }]);
});

test.each([
  ['gracian', anExcerpt('As Gracián says')],
  ['don’t', anExcerpt("Don't let the pigeon")],
  ['爱你', anExcerpt('猜猜我有多爱你')],
  ['%', anExcerpt('100% wolf')],
  ['the end', anExcerpt('The\n\nEnd')],
  ['giggled', anExcerpt('In its note', { note: 'She giggled' })],
  ['gruff', fromGruffalo],
])('a search for %s finds its one excerpt', async (search, excerpt) => {
  expect(await miasTexts([excerpt, anExcerpt('Other'), onShelf(mia, gruffalo)], { search })).toEqual([excerpt.text]);
});
