import { memberScreenTitle } from './format.ts';

test('a screen’s title starts with whose it is', () => {
  expect(memberScreenTitle('Mia', 'history')).toBe('Mia’s history');
});

test('a long name goes last in a screen’s title', () => {
  expect(memberScreenTitle('Maximiliana Rose', 'history')).toBe('History · Maximiliana Rose');
});
