import { bookSchema } from './documents.ts';
import { typedOptionalText, typedText, typedWholeNumber } from './typed.ts';

const title = typedText(bookSchema.shape.title);
const author = typedOptionalText(bookSchema.shape.author);
const pages = typedWholeNumber(bookSchema.shape.totalPages);

test('text loses its outer spaces and what cannot be stored', () => {
  expect(title.parse('  Owl\0 Babies\uD83E ')).toBe('Owl Babies');
});

test('spaces alone are no title', () => {
  expect(title.safeParse('   ').error.issues[0].message).toBe('Enter a title.');
});

test('an empty optional box is null', () => {
  expect([author.parse(' '), pages.parse(' ')]).toEqual([null, null]);
});

test.each(['1200', ' 1,200 ', '1.200', '1 200', '１２００'])('"%s" is twelve hundred', (typed) => {
  expect(pages.parse(typed)).toBe(1200);
});

test.each(['12.5', '-3', '1e3', 'ten'])('"%s" is refused as no whole number', (typed) => {
  expect(pages.safeParse(typed).error.issues[0].message).toBe('Enter a whole number.');
});
