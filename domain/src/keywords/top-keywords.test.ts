import { topKeywords } from './top-keywords.ts';

const keywords = (...texts) => topKeywords(texts, [], 'en');

test('the five most frequent words come first', () => {
  expect(keywords('moon bear owl', 'Moon! Otter, bear.', 'MOON bear otter moon', 'fox wolf')).toEqual([
    'moon',
    'bear',
    'otter',
    'fox',
    'owl',
  ]);
});

test('the order of the notes does not matter', () => {
  expect(keywords('wolf', 'bear')).toEqual(keywords('bear', 'wolf'));
});

test('a year without notes has no keywords', () => {
  expect(keywords('', ' ❤️ ')).toEqual([]);
});

test('plain words of family life stay', () => {
  expect(keywords('She was not kind at home')).toEqual(['home', 'kind']);
});

test.each([
  ['contractions', "Don't, didn’t, she'll, didnt"],
  ['numbers', '12 3rd two 第三章 ４０'],
  ['the words of every reading note', 'We read the book again tonight'],
])('%s are left out', (_kind, text) => {
  expect(keywords(text)).toEqual([]);
});

test('a word counts together with its plural and possessive', () => {
  expect(keywords("owl owl owl dragons dragons' dragons dragon's")).toEqual(['dragons', 'owl']);
});

test('a hyphenated word stays whole', () => {
  expect(keywords("the 'T-rex'--again")).toEqual(['t-rex']);
});

test.each([
  ['in the possessive', ['Mia'], "Mia's owl, Mia’s owl, Mias owl"],
  ['without their accents', ['Zoë'], 'Zoe and the owl'],
  ['in part', ['Aunt Mary-Jo'], 'Mary-Jo, Jo and the owl'],
  ['inside Chinese', ['Mia'], 'Mia的owl'],
])('names are left out %s', (_how, names, text) => {
  expect(topKeywords([text], names, 'en')).toEqual(['owl']);
});

test('a name does not take the words that contain it', () => {
  expect(topKeywords(['Leo and the leopard', '月看月亮'], ['Leo', '月'], 'en')).toEqual(['leopard', '月亮']);
});

describe('Chinese', () => {
  test('is split into words', () => {
    expect(keywords('她很喜欢恐龙的故事').sort()).toEqual(['喜欢', '恐龙', '故事']);
  });

  test('counts a word whatever stands beside it', () => {
    expect(keywords('恐龙很大', '我爱恐龙', '问我恐龙在哪里', 'owl owl')[0]).toBe('恐龙');
  });

  test('keeps a long word whole once it recurs', () => {
    expect(keywords('毛毛虫变成了蝴蝶', '她最爱毛毛虫')[0]).toBe('毛毛虫');
  });

  test('has words of one character', () => {
    expect(keywords('她很喜欢猫', '这只猫很胖')[0]).toBe('猫');
  });

  test('may be traditional', () => {
    expect(keywords('我們覺得這個恐龍很可愛')).toEqual(['可愛', '恐龍']);
  });

  test('loses a name with or without its surname', () => {
    expect(topKeywords(['王小明的恐龙', '给小明讲了恐龙'], ['王小明'], 'zh-Hans-CN')).toEqual(['恐龙']);
  });

  test('is ranked together with English', () => {
    expect(keywords('她的恐龙is a dragon', '恐龙和dragon', '这是恐龙')).toEqual(['恐龙', 'dragon']);
  });
});

test.each([
  ['es', 'Hoy el dragón fue a la casa, and she was there', ['casa', 'dragón']],
  ['pt-BR', 'Ela não estava com o dragão à noite', ['dragão', 'noite']],
  ['fr_CA', "C'est l’ours qu'elle adore", ['adore', 'ours']],
  ['ru', 'Это был её дом и её друг', ['дом', 'друг']],
  ['hi', 'वह और एक हाथी', ['हाथी']],
  ['ja', '恐竜の絵本です', ['恐竜', '絵本']],
  ['th', 'ช้างและแมว', ['ช้าง', 'แมว']],
  ['cy', 'draig and the owl', ['draig', 'owl']],
])('the stop-words of a phone set to %s are left out', (language, text, expected) => {
  expect(topKeywords([text], [], language)).toEqual(expected);
});
