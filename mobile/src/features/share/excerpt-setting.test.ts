import { setExcerpt } from './excerpt-setting.ts';

test('a longer excerpt is set smaller', () => {
  expect(setExcerpt('word '.repeat(200)).size).toBeLessThan(setExcerpt('word').size);
});

test('Chinese is set smaller than as many Latin letters', () => {
  expect(setExcerpt('爱'.repeat(80)).size).toBeLessThan(setExcerpt('a'.repeat(80)).size);
});

test('an excerpt of 5,000 characters is kept whole', () => {
  expect(setExcerpt('爱'.repeat(5_000)).text).toHaveLength(5_000);
});

test('a poem keeps its lines', () => {
  expect(setExcerpt('One\nTwo').text).toBe('One\nTwo');
});

test('hundreds of short lines run on', () => {
  expect(setExcerpt('la\n'.repeat(300)).text).toMatch(/^la( \/ la){299}$/);
});
