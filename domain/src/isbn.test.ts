import { normalizeIsbn } from './isbn.ts';

test.each([
  '9780743419260',
  '0-7434-1926-X',
  '074341926x',
  ' 978 0 7434 1926 0 ',
  'ISBN 978-0-7434-1926-0',
  'isbn-10: 074341926X',
  'ISBN13 9780743419260',
  '978–0–7434–1926–0',
  '\u200e978-0743419260',
  '９７８０７４３４１９２６０',
])('%j is the same 13 digits', (text) => {
  expect(normalizeIsbn(text)).toBe('9780743419260');
});

test('an ISBN with no ten-digit form is valid', () => {
  expect(normalizeIsbn('9798786115322')).toBe('9798786115322');
});

test('a label does not swallow the first digits of an ISBN that starts with 13', () => {
  expect(normalizeIsbn('ISBN 1338099132')).toBe('9781338099133');
});

test.each([
  ['a wrong check digit', '9780743419261'],
  ['a grocery barcode', '5012345678900'],
  ['a number that a spreadsheet rounded', '9.78014E+12'],
  ['a placeholder', '0000000000'],
  ['too few digits', '97807434'],
  ['nothing', ''],
])('%s is no ISBN', (_kind, text) => {
  expect(normalizeIsbn(text)).toBeUndefined();
});
