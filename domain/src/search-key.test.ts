import { searchKey } from './search-key.ts';

test.each([
  ['case', 'The GRUFFALO', 'the gruffalo'],
  ['accents', 'Gracián', 'gracian'],
  ['accents typed as separate marks', 'Bronte\u0308', 'bronte'],
  ['letters with strokes', 'Søren Łukasz', 'soren lukasz'],
  ['the sharp s', 'Straße', 'strasse'],
  ['the Turkish i', 'İyi Kırmızı', 'iyi kirmizi'],
  ['curly apostrophes', 'Don’t', "don't"],
  ['accents used as apostrophes', 'Don´t can`t', "don't can't"],
  ['curly quotes and dashes', '“Moon–Man”', '"moon-man"'],
  ['spacing', ' Frog \u00a0and\nToad ', 'frog and toad'],
  ['full-width letters', 'ＡＢＣ　１２３', 'abc 123'],
  ['half-width kana', 'ｸﾞﾘ', 'グリ'],
  ['invisible characters', 'cater\u00adpil\u200blar', 'caterpillar'],
])('the key folds %s', (_kind, text, key) => {
  expect(searchKey(text)).toBe(key);
});

test.each(['猜猜我有多爱你', 'ぐりとぐら', '강아지똥', 'पंचतंत्र की कहानियाँ'])('%s is left as it is', (text) => {
  expect(searchKey(text)).toBe(text);
});

test('the start of a Greek word is found, although its last sigma is written differently', () => {
  expect(searchKey('Οδυσσέας')).toContain(searchKey('ΟΔΥΣ'));
});
