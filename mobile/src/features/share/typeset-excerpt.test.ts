import { typesetExcerpt } from './typeset-excerpt.ts';

test('a longer excerpt is set smaller', () => {
  expect(typesetExcerpt('word '.repeat(200)).size).toBeLessThan(typesetExcerpt('word').size);
});

test('Chinese is set smaller than as many Latin letters', () => {
  expect(typesetExcerpt('爱'.repeat(80)).size).toBeLessThan(typesetExcerpt('a'.repeat(80)).size);
});

test('an excerpt of 5,000 characters is kept whole', () => {
  expect(typesetExcerpt('爱'.repeat(5_000)).text).toHaveLength(5_000);
});

test('a poem keeps its lines', () => {
  expect(typesetExcerpt('One\nTwo').text).toBe('One\nTwo');
});

test('hundreds of short lines run on', () => {
  expect(typesetExcerpt('la\n'.repeat(300)).text).toMatch(/^la( \/ la){299}$/);
});
