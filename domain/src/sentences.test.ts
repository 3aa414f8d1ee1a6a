import { splitSentences } from './sentences.ts';

test.each([
  ['a stop ends a sentence', 'It snowed. Did it? Yes!', ['It snowed. ', 'Did it? ', 'Yes!']],
  ['a closing quote stays with its sentence', '“Come in.” He came.', ['“Come in.” ', 'He came.']],
  ['speech runs on into who said it', '“Run!” said the fox.', ['“Run!” said the fox.']],
  ['a title or an initial ends nothing', 'Mr. Fox met E. B. White.', ['Mr. Fox met E. B. White.']],
  ['a line break ends a sentence', 'Chapter One\n\nIt snowed', ['Chapter One\n\n', 'It snowed']],
  ['Chinese needs no spaces', '“猜猜我有多爱你？”他说。晚安！', ['“猜猜我有多爱你？”', '他说。', '晚安！']],
])('%s', (_, text, sentences) => {
  expect(splitSentences(text)).toEqual(sentences);
});
