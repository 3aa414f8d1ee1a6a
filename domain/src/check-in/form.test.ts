import { range } from 'es-toolkit/math';
import { idNumbered, LEO, MIA } from '../../test/builders.ts';
import { aSitting, bookNumbered, editorValues, miasForm, NOW_MS } from '../../test/check-in-values.ts';
import { spanUntil } from './span.ts';

const books = (count) => range(count).map((number) => bookNumbered(number));

function errorsOf(values) {
  const issues = miasForm.safeParse(editorValues(values)).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}

test('each book needs a minute', () => {
  expect(errorsOf({ books: books(3), span: spanUntil(NOW_MS, 2) })).toEqual({
    books: 'Each book needs a minute, so make it 3 minutes or more.',
  });
});

test('too many books are refused with the limit', () => {
  expect(errorsOf({ books: books(31), span: spanUntil(NOW_MS, 60) })).toEqual({
    books: 'Choose up to 30 books at a time.',
  });
});

test('the last page cannot come before the first', () => {
  expect(errorsOf({ pageFrom: '41', pageTo: '40' })).toEqual({ pageTo: 'Enter page 41 or later.' });
});

test('a page that is no number is the only error that it causes', () => {
  expect(errorsOf({ pageFrom: '4.5', pageTo: '3' })).toEqual({ pageFrom: 'Enter a whole number.' });
});

test('a page past the end of the book is saved', () => {
  expect(aSitting({ pageTo: '1,200' }).pageTo).toBe(1200);
});

test.each([0, 2])('with %i books, the hidden pages and rating are neither checked nor saved', (count) => {
  const sitting = aSitting({ books: books(count), pageFrom: 'x', pageTo: '3', rating: 5 });
  expect(sitting).toMatchObject({ pageFrom: null, pageTo: null, rating: null });
});

test('thoughts past the limit are refused with the limit', () => {
  expect(errorsOf({ thoughts: '爱'.repeat(2_001) })).toEqual({
    thoughts: 'Keep your thoughts within 2,000 characters.',
  });
});

test('a co-reader who has been deleted is left out', () => {
  expect(aSitting({ coReaderIds: [idNumbered(404), LEO] }).readerIds).toEqual([MIA, LEO]);
});
