import { DAD, idNumbered, LEO } from '../../test/builders.ts';
import { aSitting, bookNumbered, NOW_MS } from '../../test/check-in-values.ts';
import { toIso } from '../days.ts';
import { checkInSchema } from '../documents.ts';
import { addingReaders, removingReaders } from '../readers.ts';
import { checkInsOf, editedFields } from './sitting.ts';

const utc = () => 0;
const sittingId = idNumbered(50);
const logged = (values) => checkInsOf(aSitting(values), { zone: utc, sittingId, createdAt: toIso(NOW_MS) });

describe('three books in 20 minutes', () => {
  const checkIns = logged({ books: [3, 4, 5].map((number) => bookNumbered(number)), thoughts: 'Again!' });
  const each = (field) => checkIns.map((checkIn) => checkIn[field]);

  test('are 7 + 7 + 6', () => {
    expect(each('durationMin')).toEqual([7, 7, 6]);
  });

  test('lie back to back', () => {
    expect(each('startAt').slice(1)).toEqual(each('endAt').slice(0, -1));
  });

  test('share a sitting', () => {
    expect(each('sittingId')).toEqual([sittingId, sittingId, sittingId]);
  });

  test('store the thoughts once', () => {
    expect(each('thoughts')).toEqual(['Again!', null, null]);
  });

  test('are valid documents', () => {
    expect(checkInSchema.array().safeParse(checkIns).error).toBeUndefined();
  });
});

test('a reading with no book is one check-in', () => {
  expect(logged({ books: [] })).toMatchObject([{ bookId: null, durationMin: 20 }]);
});

describe('an edit', () => {
  test('holds only what changed', () => {
    expect(editedFields(aSitting(), aSitting({ rating: 5 }), utc)).toEqual({ rating: 5 });
  });

  test('names only the readers who came or went', () => {
    expect(editedFields(aSitting({ coReaderIds: [DAD] }), aSitting({ coReaderIds: [LEO] }), utc)).toEqual({
      ...removingReaders([DAD]),
      ...addingReaders([LEO]),
    });
  });

  test('that gives an unknown book a title saves the mark and pages as they are shown', () => {
    expect(editedFields(aSitting({ books: [] }), aSitting(), utc)).toMatchObject({ readToEnd: false, pageTo: null });
  });
});
