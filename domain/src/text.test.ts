import { cleanText, joinWithAnd, plural, textSchema } from './text.ts';

const messageFor = (text) => textSchema('a title', 3).safeParse(text).error?.issues[0].message;

test('a limit counts code points, so an emoji is one character', () => {
  expect(messageFor('🦊🦊🦊')).toBeUndefined();
});

test('text over its limit is refused with the limit', () => {
  expect(messageFor('abcd')).toBe('Keep a title within 3 characters.');
});

test.each(['', undefined])('%o asks for the text', (text) => {
  expect(messageFor(text)).toBe('Enter a title.');
});

test.each([
  ['NUL', 'a\0'],
  ['half an emoji', 'a\uD83E'],
])('%s is refused', (_, text) => {
  expect(messageFor(text)).toBe('Retype a title: it holds a character that cannot be stored.');
});

test('cleaning drops what cannot be stored and keeps whole emoji', () => {
  expect(cleanText(' \0 Fox 🦊\uD83E\n')).toBe('Fox 🦊');
});

test('only one of a thing is singular', () => {
  expect([0, 1, 2_000].map((count) => plural(count, 'book'))).toEqual(['0 books', '1 book', '2,000 books']);
});

test.each([
  [[], ''],
  [['Mia'], 'Mia'],
  [['Mia', 'Leo'], 'Mia and Leo'],
  [['Mia', 'Leo', 'Dad'], 'Mia, Leo and Dad'],
])('%o reads "%s"', (words, text) => {
  expect(joinWithAnd(words)).toBe(text);
});
