import { indexBooks, titleAuthorKey } from './same-book.ts';

const matilda = { title: 'Matilda', author: 'Roald Dahl', isbn: '9780142410370' };

test('case, accents and spacing do not make another book', () => {
  expect(titleAuthorKey({ title: 'JANE  EYRE', author: 'C.Bronte' })).toBe(
    titleAuthorKey({ title: 'Jane Eyre', author: 'C. Brontë' }),
  );
});

test('a title does not run into its author', () => {
  expect(titleAuthorKey({ title: 'Roald', author: 'Dahl' })).not.toBe(titleAuthorKey({ title: 'Roald Dahl' }));
});

test('a book is found by its ISBN under another title', () => {
  expect(indexBooks([matilda]).find({ title: 'Matilda (Puffin)', isbn: matilda.isbn })).toBe(matilda);
});

test('another edition is found by its title and author', () => {
  expect(indexBooks([matilda]).find({ ...matilda, isbn: '9780141365466' })).toBe(matilda);
});

test('the same title by someone else is another book', () => {
  expect(indexBooks([matilda]).find({ title: 'Matilda', author: 'Mary Shelley' })).toBeUndefined();
});

test('two books are not the same for both lacking an ISBN', () => {
  expect(indexBooks([{ title: 'Zog', isbn: null }]).find({ title: 'Heidi', isbn: null })).toBeUndefined();
});

test('a book is found by an ISBN that it is also known under', () => {
  const index = indexBooks([matilda]);

  index.add(matilda, { ...matilda, isbn: '9780141365466' });

  expect(index.find({ title: 'Matilda (Colour Edition)', isbn: '9780141365466' })).toBe(matilda);
});
