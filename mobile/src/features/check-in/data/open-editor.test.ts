import { randomUUID } from 'node:crypto';
import { spanUntil } from '@journal/domain/check-in/span';
import { miasEditor } from '../../../../test/check-in-store.ts';
import { aBook, aCheckIn, aMember, dad, gruffalo, leo, mia, onShelf } from '../../../../test/journal.ts';
import { setShelfStatus } from '../../../store/shelf.ts';
import { openSaved } from './open-editor.ts';

const matilda = aBook('Matilda', { totalPages: 240 });
const shelf = [gruffalo, matilda, onShelf(mia, gruffalo), onShelf(mia, matilda)];

const defaultsAfter = async (journal) => (await miasEditor(journal)).defaults();
const titlesOf = ({ books }) => books.map(({ title }) => title);

describe('a new check-in', () => {
  const sitting = { sittingId: randomUUID(), readers: [mia, dad], mode: 'together' };
  const lastNight = [
    aCheckIn({ ...sitting, book: matilda, start: '2027-03-01T23:55', minutes: 11 }),
    aCheckIn({ ...sitting, book: gruffalo, start: '2027-03-02T00:06', minutes: 10 }),
  ];

  test('has the books of the whole last sitting, in order, even if it ran past midnight', async () => {
    expect(titlesOf(await defaultsAfter([...shelf, ...lastNight]))).toEqual(['Matilda', 'The Gruffalo']);
  });

  test('has its co-readers, its way of reading and its length, ending now', async () => {
    expect(await defaultsAfter([...shelf, ...lastNight])).toMatchObject({
      coReaderIds: [dad.id],
      mode: 'together',
      span: spanUntil(Date.parse('2027-03-02T20:00Z'), 21),
    });
  });

  test('never names a book that was taken off the shelf', async () => {
    const journal = [gruffalo, matilda, onShelf(mia, gruffalo), onShelf(dad, matilda), ...lastNight];
    expect(titlesOf(await defaultsAfter(journal))).toEqual(['The Gruffalo']);
  });

  test('never names a deleted member', async () => {
    const { coReaderIds } = await defaultsAfter([aCheckIn({ readers: [mia, leo, aMember('Gone')] })]);
    expect(coReaderIds).toEqual([leo.id]);
  });

  test('has only the book that is to be read again', async () => {
    const editor = await miasEditor([...shelf, ...lastNight]);
    expect(titlesOf(await editor.defaults(gruffalo.id))).toEqual(['The Gruffalo']);
  });
});

describe('a first check-in', () => {
  test('has the only book on the shelf', async () => {
    expect(titlesOf(await defaultsAfter([gruffalo, onShelf(mia, gruffalo, 'want')]))).toEqual(['The Gruffalo']);
  });

  test('does not guess among several books', async () => {
    expect(titlesOf(await defaultsAfter(shelf))).toEqual([]);
  });

  test('takes a child to be read to, and credits no one else', async () => {
    expect(await defaultsAfter([])).toMatchObject({ mode: 'read-to', coReaderIds: [] });
  });
});

describe('the remembered page', () => {
  const toPage40 = aCheckIn({ book: matilda, start: '2027-02-27T19:00', pageFrom: 1, pageTo: 40 });

  test('is the one after the last that was read', async () => {
    expect((await defaultsAfter([...shelf, toPage40])).pageFrom).toBe('41');
  });

  test('outlasts an evening with no pages', async () => {
    expect((await defaultsAfter([...shelf, toPage40, aCheckIn({ book: matilda })])).pageFrom).toBe('41');
  });

  test('is forgotten once the book is read to the end', async () => {
    expect((await defaultsAfter([...shelf, toPage40, aCheckIn({ book: matilda, readToEnd: true })])).pageFrom).toBe('');
  });

  test('is forgotten once the book is set to finished', async () => {
    const { store, defaults } = await miasEditor([...shelf, toPage40]);

    await store.write((writer) => setShelfStatus(writer, { memberId: mia.id, bookId: matilda.id, status: 'finished' }));

    expect((await defaults()).pageFrom).toBe('');
  });

  test('is kept for a finished book that is being read again', async () => {
    expect((await defaultsAfter([matilda, onShelf(mia, matilda, 'finished'), toPage40])).pageFrom).toBe('41');
  });
});

test('a saved check-in that is not the viewer’s opens as its reader sees it', async () => {
  const leos = aCheckIn({ readers: [leo] });
  const { store } = await miasEditor([leos]);

  expect(await openSaved(store.db, mia, leos.id)).toMatchObject({ member: { name: 'Leo' } });
});
