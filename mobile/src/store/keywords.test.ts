import { aCheckIn, anExcerpt, leo, mia } from '../../test/journal.ts';
import { syncedStore } from '../../test/open-test-store.ts';
import { readKeywords } from './keywords.ts';

async function keywordsOf(journal, phone = {}) {
  const { db } = await syncedStore([mia, leo, ...journal]);
  return readKeywords(db, mia.id, 2027, { language: 'en', zone: () => 0, ...phone });
}

test('keywords come from thoughts and from excerpts’ notes, not from their text', async () => {
  const excerpt = anExcerpt('Castle, castle, castle', { note: 'Moon dragon', createdAt: '2027-02-01T12:00:00.000Z' });

  expect(await keywordsOf([aCheckIn({ thoughts: 'The dragon' }), aCheckIn(), excerpt])).toEqual(['dragon', 'moon']);
});

test('another year’s words and another reader’s are left out', async () => {
  const lastYear = aCheckIn({ start: '2026-12-31T19:00', thoughts: 'Snow' });

  expect(await keywordsOf([lastYear, aCheckIn({ readers: [leo], thoughts: 'Tractor' })])).toEqual([]);
});

test('an excerpt saved on New Year’s Eve belongs to the year on the phone’s clock', async () => {
  const excerpt = anExcerpt('Text', { note: 'Fireworks', createdAt: '2028-01-01T03:30:00.000Z' });

  expect(await keywordsOf([excerpt], { zone: () => -480 })).toEqual(['fireworks']);
});

test('the family’s names are no keywords', async () => {
  expect(await keywordsOf([aCheckIn({ thoughts: 'Leo and Mia and the owl' })])).toEqual(['owl']);
});

test('the stop-words of the phone’s language are left out', async () => {
  expect(await keywordsOf([aCheckIn({ thoughts: 'pero los gatos' })], { language: 'es' })).toEqual(['gatos']);
});
