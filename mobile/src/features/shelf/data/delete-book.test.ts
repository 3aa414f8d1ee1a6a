import { randomUUID } from 'node:crypto';
import { readerIdsOf } from '@journal/domain/readers';
import { aBook, aCheckIn, anExcerpt, aPlan, gruffalo, leo, mia, onShelf } from '../../../../test/journal.ts';
import { stored, syncedStore } from '../../../../test/open-test-store.ts';
import { addBooks } from '../../../store/add-books.ts';
import { listReadings } from '../../../store/readings.ts';
import { deleteBook } from './delete-book.ts';

const bookId = gruffalo.id;
const shared = aCheckIn({ book: gruffalo, readers: [mia, leo] });

async function afterMiaDeletes(history, documents) {
  const store = await syncedStore([gruffalo, onShelf(mia, gruffalo), onShelf(leo, gruffalo), ...documents]);
  await store.write((writer) => deleteBook(writer, { memberId: mia.id, bookId }, history));
  return store;
}

describe('keeping the history', () => {
  test('the member’s check-ins stay, of an unknown book', async () => {
    const { db } = await afterMiaDeletes('keep', [shared]);

    expect(await listReadings(db, mia.id, {})).toEqual([{ checkIn: shared, book: null }]);
  });

  test('a co-reader’s history keeps the title', async () => {
    const { db } = await afterMiaDeletes('keep', [shared]);

    expect(await listReadings(db, leo.id, {})).toMatchObject([{ book: { title: 'The Gruffalo' } }]);
  });

  test('adding the book again brings its history back', async () => {
    const store = await afterMiaDeletes('keep', [shared]);
    const { title, author } = gruffalo;

    await store.write((writer) => addBooks(writer, mia.id, [{ title, author, tags: [], status: 'want' }]));

    expect(await listReadings(store.db, mia.id, {})).toMatchObject([{ book: { title: 'The Gruffalo' } }]);
  });

  test('a plan for the book becomes a plan for any book', async () => {
    const plan = aPlan({ bookId });

    expect(await stored(await afterMiaDeletes('keep', [plan]), plan.id)).toMatchObject({ bookId: null });
  });
});

describe('deleting the history too', () => {
  test.each([aCheckIn({ book: gruffalo }), anExcerpt('A mouse took a stroll', { bookId })])(
    'the member’s own $type goes',
    async (own) => {
      expect(await stored(await afterMiaDeletes('delete', [own]), own.id)).toMatchObject({ deleted: true });
    },
  );

  test('a shared check-in only loses this reader', async () => {
    const store = await afterMiaDeletes('delete', [shared]);

    expect(readerIdsOf(await stored(store, shared.id))).toEqual([leo.id]);
  });

  test.each([
    aCheckIn({ book: gruffalo, readers: [leo] }),
    anExcerpt('A mouse took a stroll', { bookId, memberId: leo.id }),
    aPlan({ bookId, memberId: leo.id }),
  ])('a sibling’s $type is untouched', async (leos) => {
    expect(await stored(await afterMiaDeletes('delete', [leos]), leos.id)).toEqual(leos);
  });

  test('a check-in of another book is untouched', async () => {
    const other = aCheckIn({ book: aBook('Owl Babies') });

    expect(await stored(await afterMiaDeletes('delete', [other]), other.id)).toEqual(other);
  });

  test('the thoughts on a sitting of several books move to one that stays', async () => {
    const sittingId = randomUUID();
    const first = aCheckIn({ book: gruffalo, sittingId, thoughts: 'She did the voices.' });
    const second = aCheckIn({ book: aBook('Owl Babies'), sittingId, start: '2027-03-01T19:20' });

    const store = await afterMiaDeletes('delete', [first, second]);

    expect(await stored(store, second.id)).toMatchObject({ thoughts: 'She did the voices.' });
  });
});
