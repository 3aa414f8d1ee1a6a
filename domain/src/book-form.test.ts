import { bookFormSchema, bookValuesOf } from './book-form.ts';

function submit(values, familyTags = []) {
  return bookFormSchema(familyTags).safeParse({ ...bookValuesOf({ title: 'Owl Babies' }), ...values });
}

function errorsOf(values) {
  return submit(values).error.issues.map(({ path, message }) => [path[0], message]);
}

test('a title is all that a book needs', () => {
  expect(submit({}).data).toMatchObject({ title: 'Owl Babies', author: null, isbn: null, totalPages: null, tags: [] });
});

test('a title of spaces is no title', () => {
  expect(errorsOf({ title: '   ' })).toEqual([['title', 'Enter a title.']]);
});

test.each(['0-7434-1926-X', '074341926x', ' ISBN 978-0-7434-1926-0 '])(
  'the ISBN %s is saved as its 13 digits',
  (isbn) => {
    expect(submit({ isbn }).data.isbn).toBe('9780743419260');
  },
);

test('an ISBN with a wrong digit is refused', () => {
  expect(errorsOf({ isbn: '9780743419261' })).toEqual([['isbn', 'That is not an ISBN. Check its 10 or 13 digits.']]);
});

test('a tag that is still in its box is saved', () => {
  expect(submit({ tags: ['Owls'], newTag: 'Night' }).data.tags).toEqual(['Owls', 'Night']);
});

test('a tag past the limit is refused at its box, even while the title is empty', () => {
  expect(errorsOf({ title: '', newTag: 'x'.repeat(41) })).toContainEqual([
    'newTag',
    'Keep a tag within 40 characters.',
  ]);
});

test('a thirty-first tag is refused', () => {
  const tags = Array.from({ length: 30 }, (_, index) => `tag ${index}`);

  expect(errorsOf({ tags, newTag: 'one more' })).toEqual([['newTag', 'A book can have up to 30 tags.']]);
});
