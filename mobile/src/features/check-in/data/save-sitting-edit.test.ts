import { randomUUID } from 'node:crypto';
import { shelfEntryId } from '@journal/domain/documents';
import { miasEditor } from '../../../../test/check-in-store.ts';
import { aBook, aCheckIn, dad, gruffalo, leo, mia, onShelf } from '../../../../test/journal.ts';
import { stored } from '../../../../test/open-test-store.ts';
import { totalMinOf } from '../../../store/minutes.ts';

const owls = aBook('Owl Babies');
const sitting = { sittingId: randomUUID(), readers: [mia, dad], minutes: 7 };
const first = aCheckIn({ ...sitting, book: owls, start: '2027-03-01T19:00', readToEnd: true });
const second = aCheckIn({ ...sitting, book: gruffalo, start: '2027-03-01T19:07' });
const third = aCheckIn({ ...sitting, start: '2027-03-01T19:14' });

async function editSecond(change) {
  const { store, edit } = await miasEditor([owls, gruffalo, onShelf(mia, gruffalo), first, second, third]);
  await edit(second, change);
  return store;
}

const between = (start, end) => ({ span: { startMs: Date.parse(`${start}Z`), endMs: Date.parse(`${end}Z`) } });

test('an added reader gets the other books on their shelf, as each was read', async () => {
  const store = await editSecond({ coReaderIds: [leo.id, dad.id] });

  expect(await stored(store, shelfEntryId(leo.id, owls.id))).toMatchObject({ status: 'finished' });
});

test('a removed reader leaves every book', async () => {
  const store = await editSecond({ coReaderIds: [] });

  expect(await totalMinOf(store.db, dad.id)).toBe(0);
});

test('the way of reading changes for every book', async () => {
  const store = await editSecond({ mode: 'read-back' });

  expect(await stored(store, third.id)).toMatchObject({ mode: 'read-back' });
});

test('a rating leaves the other books untouched', async () => {
  const store = await editSecond({ rating: 5 });

  expect(await stored(store, first.id)).toEqual(first);
});

test('a book that moves to another evening takes the others along', async () => {
  const store = await editSecond(between('2027-02-28T20:07', '2027-02-28T20:14'));

  expect(await stored(store, first.id)).toMatchObject({ startAt: '2027-02-28T20:00:00.000Z', durationMin: 7 });
});

test('a book that took longer pushes the next one later', async () => {
  const store = await editSecond(between('2027-03-01T19:07', '2027-03-01T19:30'));

  expect(await stored(store, third.id)).toMatchObject({ startAt: '2027-03-01T19:30:00.000Z', durationMin: 7 });
});
