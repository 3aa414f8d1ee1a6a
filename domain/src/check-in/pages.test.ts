import { aSitting, bookNumbered, chapterBook, editorValues, pictureBook } from '../../test/check-in-values.ts';
import { isPastLastPage, isReadToEnd, withMark } from './pages.ts';

const marksOf = (values) => aSitting(values).books.map(({ readToEnd }) => readToEnd);

describe('read to the end', () => {
  test('starts on for a book of 48 pages that is read to a child', () => {
    expect(marksOf({ books: [pictureBook] })).toEqual([true]);
  });

  test.each([
    ['a book of 49 pages', { books: [bookNumbered(3, { totalPages: 49 })] }],
    ['a book of unknown length', { books: [bookNumbered(3)] }],
    ['a child who reads alone', { books: [pictureBook], mode: 'alone' }],
    ['a page range', { books: [pictureBook], pageFrom: '1', pageTo: '12' }],
  ])('starts off for %s', (_, values) => {
    expect(marksOf(values)).toEqual([false]);
  });

  test('starts off when no reader is a child', () => {
    expect(isReadToEnd(pictureBook, editorValues({ books: [pictureBook] }), false)).toBe(false);
  });

  test('is judged for each book of a sitting', () => {
    expect(marksOf({ books: [chapterBook, pictureBook], pageFrom: '41' })).toEqual([false, true]);
  });

  test('can be taken off', () => {
    expect(marksOf(withMark(editorValues({ books: [pictureBook] }), pictureBook.id, false))).toEqual([false]);
  });

  test('turns on at the last page, even if it was set off before', () => {
    expect(marksOf({ ...withMark(editorValues(), chapterBook.id, false), pageTo: '200' })).toEqual([true]);
  });

  test('can be taken off at the last page', () => {
    expect(marksOf(withMark(editorValues({ pageTo: '200' }), chapterBook.id, false))).toEqual([false]);
  });
});

test('only a page beyond the last is past it', () => {
  expect(['200', '201'].map((pageTo) => isPastLastPage(editorValues({ pageTo })))).toEqual([false, true]);
});
