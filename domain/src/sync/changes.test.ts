import { bookFields, checkInFields, FAMILY_ID, newDocument } from '../../test/builders.ts';
import { changedFields, deleteDocument, editDocument, putDocument } from './changes.ts';
import { stampOf } from './envelope.ts';

const book = newDocument('book', bookFields({ tags: ['snow'] }), 1_000);
const tombstone = deleteDocument(book, 2_000);

describe('putDocument', () => {
  test('a new document leaves out empty fields', () => {
    const created = newDocument('book', bookFields({ tags: ['snow'], author: null, isbn: undefined }));

    expect(created).toStrictEqual(book);
  });

  test('a document that exists keeps the fields that are not given', () => {
    expect(putDocument(book, book, { title: 'Snow' }, 2_000)).toMatchObject({ title: 'Snow', tags: ['snow'] });
  });

  test('a deleted document starts its next generation', () => {
    expect(putDocument(tombstone, book, bookFields(), 3_000)).toMatchObject({ generation: 1, stamp: 3_000 });
  });

  test('Undo may hand back the whole document as it was before the delete', () => {
    expect(putDocument(tombstone, book, book, 3_000)).toEqual({ ...book, generation: 1, stamp: 3_000 });
  });
});

describe('editDocument', () => {
  test('only the fields that differ are stamped', () => {
    expect(editDocument(book, { title: 'Snow', tags: ['snow'] }, 2_000).stamps).toEqual({ title: 2_000 });
  });

  test('a slow clock still stamps later than the value that it replaces', () => {
    const editedByFastClock = editDocument(book, { title: 'A' }, 9_000);

    expect(stampOf(editDocument(editedByFastClock, { title: 'B' }, 5), 'title')).toBeGreaterThan(9_000);
  });

  test('a change to one field of a group stamps the whole group', () => {
    const checkIn = newDocument('checkin', checkInFields({ pageFrom: 1, pageTo: 9 }));

    expect(editDocument(checkIn, { pageTo: 12 }, 2_000).stamps).toEqual({ pageFrom: 2_000, pageTo: 2_000 });
  });

  test('an edit that changes nothing returns the same object', () => {
    expect(editDocument(book, { title: undefined, author: null, tags: ['snow'] }, 2_000)).toBe(book);
  });

  test('an edit does not undelete', () => {
    expect(editDocument(tombstone, { title: 'Snow' }, 3_000)).toBe(tombstone);
  });

  test('an edit cannot change the envelope', () => {
    expect(editDocument(book, { id: 'other', generation: 7, deleted: true }, 2_000)).toBe(book);
  });
});

describe('deleteDocument', () => {
  test('a tombstone holds no content', () => {
    const envelope = { id: book.id, type: 'book', familyId: FAMILY_ID, generation: 0, stamp: 2_000 };

    expect(tombstone).toStrictEqual({ ...envelope, deleted: true });
  });

  test('deleting twice changes nothing', () => {
    expect(deleteDocument(tombstone, 3_000)).toBe(tombstone);
  });
});

describe('changedFields', () => {
  test('a form saves only what changed while it was open', () => {
    expect(changedFields({ title: 'A', tags: ['x'] }, { title: 'B', tags: ['x'] })).toStrictEqual({ title: 'B' });
  });

  test('a field that was absent and is still empty has not changed', () => {
    expect(changedFields({}, { author: null })).toStrictEqual({});
  });

  test('a changed field brings the rest of its group', () => {
    expect(changedFields({ pageFrom: 1, pageTo: 9 }, { pageFrom: 1, pageTo: 12 })).toEqual({ pageFrom: 1, pageTo: 12 });
  });
});
