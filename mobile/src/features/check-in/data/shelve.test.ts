import { withMark } from '@journal/domain/check-in/pages';
import { shelfEntryId } from '@journal/domain/documents';
import { editDocument } from '@journal/domain/sync/changes';
import { mergeDocuments } from '@journal/domain/sync/merge';
import { miasEditor } from '../../../../test/check-in-store.ts';
import { aBook, aCheckIn, dad, leo, mia, onShelf } from '../../../../test/journal.ts';
import { stored } from '../../../../test/open-test-store.ts';

const matilda = aBook('Matilda', { totalPages: 240 });
const lastNight = aCheckIn({ book: matilda, readers: [mia, dad] });
const toTheEnd = aCheckIn({ book: matilda, readToEnd: true });

const entryOf = (store, member) => stored(store, shelfEntryId(member.id, matilda.id));
const marked = (isOn) => (values) => withMark(values, matilda.id, isOn);

describe('saving a check-in', () => {
  test('puts the book on a co-reader’s shelf as reading', async () => {
    const { store, log } = await miasEditor([matilda, onShelf(mia, matilda)]);

    await log({ coReaderIds: [leo.id] });

    expect(await entryOf(store, leo)).toMatchObject({ status: 'reading' });
  });

  test.each([
    ['want', 'reading'],
    ['paused', 'paused'],
    ['finished', 'finished'],
  ])('takes a book from %s to %s', async (before, status) => {
    const { store, log } = await miasEditor([matilda, onShelf(mia, matilda, before)]);

    await log();

    expect(await entryOf(store, mia)).toMatchObject({ status });
  });

  test('yields to a status that someone chose earlier that day on another phone', async () => {
    const wanted = onShelf(mia, matilda, 'want');
    const pausedElsewhere = editDocument(wanted, { status: 'paused' }, Date.parse('2027-03-02T08:00Z'));
    const { store, log } = await miasEditor([matilda, wanted]);

    await log();

    expect(mergeDocuments(await entryOf(store, mia), pausedElsewhere)).toMatchObject({ status: 'paused' });
  });

  test('that is read to the end finishes the book for every reader', async () => {
    const { store, log } = await miasEditor([matilda, onShelf(mia, matilda, 'paused'), lastNight]);

    await log(marked(true));

    expect([await entryOf(store, mia), await entryOf(store, dad)]).toMatchObject([
      { status: 'finished' },
      { status: 'finished' },
    ]);
  });
});

describe('editing a check-in', () => {
  test('puts the book on a new reader’s shelf', async () => {
    const { store, edit } = await miasEditor([matilda, onShelf(mia, matilda), lastNight]);

    await edit(lastNight, { coReaderIds: [leo.id] });

    expect(await entryOf(store, leo)).toMatchObject({ status: 'reading' });
  });

  test('does not bring it back to the shelf of a reader who took it off', async () => {
    const { store, edit } = await miasEditor([matilda, onShelf(mia, matilda), lastNight]);

    await edit(lastNight, { thoughts: 'Chalk!' });

    expect(await entryOf(store, dad)).toBeUndefined();
  });

  test('to be read to the end finishes the book', async () => {
    const { store, edit } = await miasEditor([matilda, onShelf(mia, matilda), lastNight]);

    await edit(lastNight, marked(true));

    expect(await entryOf(store, mia)).toMatchObject({ status: 'finished' });
  });

  test('to take the mark off sets the book back to reading', async () => {
    const { store, edit } = await miasEditor([matilda, onShelf(mia, matilda, 'finished'), toTheEnd]);

    await edit(toTheEnd, marked(false));

    expect(await entryOf(store, mia)).toMatchObject({ status: 'reading' });
  });

  test('to take the mark off leaves a book that another check-in finished', async () => {
    const lastYear = aCheckIn({ book: matilda, readToEnd: true, start: '2026-05-01T19:00' });
    const { store, edit } = await miasEditor([matilda, onShelf(mia, matilda, 'finished'), lastYear, toTheEnd]);

    await edit(toTheEnd, marked(false));

    expect(await entryOf(store, mia)).toMatchObject({ status: 'finished' });
  });
});
