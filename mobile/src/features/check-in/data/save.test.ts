import { randomUUID } from 'node:crypto';
import { withLength } from '@journal/domain/check-in/span';
import { miasEditor } from '../../../../test/check-in-store.ts';
import { aCheckIn, dad, gruffalo, mia, onShelf } from '../../../../test/journal.ts';
import { stored } from '../../../../test/open-test-store.ts';
import { totalMinOf } from '../../../store/minutes.ts';

const lasting = (minutes) => (values) => ({ ...values, span: withLength(values.span, minutes) });

test('an edit reaches every reader', async () => {
  const checkIn = aCheckIn({ readers: [mia, dad] });
  const { store, edit } = await miasEditor([checkIn]);

  await edit(checkIn, lasting(30));

  expect(await totalMinOf(store.db, dad.id)).toBe(30);
});

test.each([
  ['thoughts', { thoughts: 'On holiday' }],
  ['length', lasting(30)],
])('editing the %s of a check-in from another zone keeps its offset', async (_, change) => {
  const checkIn = aCheckIn({ utcOffsetMin: -480 });
  const { store, edit } = await miasEditor([checkIn]);

  await edit(checkIn, change);

  expect(await stored(store, checkIn.id)).toMatchObject({ utcOffsetMin: -480 });
});

test('an edit by a reader to whom the book is unknown keeps it, and its pages, for the others', async () => {
  const aboutTheBook = { bookId: gruffalo.id, pageTo: 32, rating: 5, readToEnd: true };
  const checkIn = aCheckIn({ readers: [mia, dad], ...aboutTheBook });
  const { store, edit } = await miasEditor([gruffalo, onShelf(dad, gruffalo), checkIn]);

  await edit(checkIn, lasting(30));

  expect(await stored(store, checkIn.id)).toMatchObject(aboutTheBook);
});

describe('the thoughts of a sitting', () => {
  const sittingId = randomUUID();
  const first = aCheckIn({ sittingId, thoughts: 'She did the voices' });
  const second = aCheckIn({ sittingId, start: '2027-03-01T19:20' });

  test('are shown with each of its books', async () => {
    const { valuesOf } = await miasEditor([first, second]);

    expect((await valuesOf(second)).thoughts).toBe('She did the voices');
  });

  test('are still stored once after an edit through another of its books', async () => {
    const { store, edit } = await miasEditor([first, second]);

    await edit(second, { thoughts: 'All the voices' });

    const checkIns = [await stored(store, first.id), await stored(store, second.id)];
    expect(checkIns.map(({ thoughts }) => thoughts)).toEqual(['All the voices', undefined]);
  });
});
