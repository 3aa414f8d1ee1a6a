import { toParagraphs } from './paragraphs.ts';

const block = (...texts) => ({ lines: texts.map((text) => ({ text })) });
const line = (text, frame) => ({ text, frame: { left: 0, width: 400, height: 20, ...frame } });

test.each([
  ['lines join with a space', ['The otter  sat ', 'on a log.'], 'The otter sat on a log.'],
  ['a broken word is mended', ['a hungry cater-', 'pillar'], 'a hungry caterpillar'],
  ['a broken word in capitals is mended', ['ENOR-', 'MOUS'], 'ENORMOUS'],
  ['a hyphen before a name stays', ['said Mary-', 'Jane'], 'said Mary-Jane'],
  ['the hyphens of a compound stay', ['the merry-', 'go-round'], 'the merry-go-round'],
  ['the hyphen of a number stays', ['twenty-', 'one ducks'], 'twenty-one ducks'],
  ['the hyphen of a range stays', ['pages 12-', '14'], 'pages 12-14'],
  ['a spaced dash keeps its spaces', ['and then -', 'splash'], 'and then - splash'],
  ['a closed dash gains no space', ['and then—', 'splash'], 'and then—splash'],
  ['Chinese joins without spaces', ['小兔子要上', '床睡觉了，', '“晚安。”'], '小兔子要上床睡觉了，“晚安。”'],
  ['Japanese joins without spaces', ['うさぎは', 'ねました。'], 'うさぎはねました。'],
  ['Korean keeps its spaces', ['토끼가', '잠들었어요.'], '토끼가 잠들었어요.'],
])('%s', (_rule, lines, text) => {
  expect(toParagraphs([block(...lines)])).toBe(text);
});

test('each block is a paragraph', () => {
  expect(toParagraphs([block('Chapter One'), block('It rained.'), block('“Oh!”')])).toBe(
    'Chapter One\n\nIt rained.\n\n“Oh!”',
  );
});

test('a sentence runs on from one block to the next', () => {
  expect(toParagraphs([block('He was a beauti-'), block('ful butterfly.')])).toBe('He was a beautiful butterfly.');
});

test('a Chinese sentence runs on to the next block, but a heading does not', () => {
  expect(toParagraphs([block('第一章'), block('小兔子要上床睡'), block('觉了。')])).toBe(
    '第一章\n\n小兔子要上床睡觉了。',
  );
});

test.each([
  ['an indent', {}, { top: 75, left: 30 }],
  ['a wider gap', {}, { top: 100 }],
  ['a short last line', { width: 80 }, { top: 75 }],
])('%s starts a paragraph within a block', (_sign, third, fourth) => {
  const lines = [
    line('It', { top: 0 }),
    line('rained', { top: 25 }),
    line('hard.', { top: 50, ...third }),
    line('Otter ran.', fourth),
  ];

  expect(toParagraphs([{ lines }])).toBe('It rained hard.\n\nOtter ran.');
});

test('a full stop that happens to end a line starts no paragraph', () => {
  expect(toParagraphs([{ lines: [line('It rained.', { top: 0 }), line('Otter ran.', { top: 25 })] }])).toBe(
    'It rained. Otter ran.',
  );
});

test('centred lines of one sentence stay together', () => {
  expect(toParagraphs([{ lines: [line('Good night to', { top: 0 }), line('Otter.', { top: 25, left: 90 })] }])).toBe(
    'Good night to Otter.',
  );
});

test('a page with no text gives none', () => {
  expect(toParagraphs([block(), block(' ')])).toBe('');
});
