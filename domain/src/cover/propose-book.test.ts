import * as fc from 'fast-check';
import { bookSchema } from '../documents.ts';
import { otherCoverLines, proposeBookFromCover } from './propose-book.ts';

/** A cover of centred lines, each given as [text, top, height]. */
function cover(...lines) {
  return {
    width: 800,
    height: 1000,
    lines: lines.map(([text, top, height]) => {
      const width = text.length * height * (/^[ -\u2FFF]*$/.test(text) ? 0.55 : 1);
      return { text, frame: { left: 400 - width / 2, top, width, height } };
    }),
  };
}

const propose = (...lines) => proposeBookFromCover(cover(...lines));
const TITLE = ['Moon Picnic', 200, 110];

describe('the title', () => {
  test('is joined from several lines, small words included', () => {
    expect(propose(['Otter', 100, 120], ['and the', 230, 35], ['Puddle', 280, 120]).title).toBe('Otter and the Puddle');
  });

  test('is read from the top, whatever order the lines come in', () => {
    expect(propose(['Picnic', 240, 120], ['Moon', 100, 120]).title).toBe('Moon Picnic');
  });

  test.each([
    ['A CHAIR FOR THE BEAR', 'A Chair for the Bear'],
    ["DON'T WAKE MR. OTTER!", "Don't Wake Mr. Otter!"],
    ['THE ABC OF HENRY VIII', 'The ABC of Henry VIII'],
    ['¿DÓNDE ESTÁ ÓSCAR?', '¿Dónde Está Óscar?'],
  ])('%s loses its capitals', (printed, title) => {
    expect(propose([printed, 100, 60]).title).toBe(title);
  });

  test('leaves out a subtitle', () => {
    expect(propose(TITLE, ['A tale of cheese and stars', 320, 55]).title).toBe('Moon Picnic');
  });

  test('leaves out the name just under it', () => {
    expect(propose(TITLE, ['Ada Field', 320, 65]).title).toBe('Moon Picnic');
  });

  test('is not the sales talk, however large', () => {
    expect(propose(['#1 BESTSELLER', 60, 120], TITLE).title).toBe('Moon Picnic');
  });

  test('is not a famous author in larger type', () => {
    expect(propose(['ADA FIELD', 50, 110], ['The Night Train', 800, 85]).title).toBe('The Night Train');
  });

  test.each(['Fly by Night', 'By the Sea', 'The Prize Pig', 'We Love Books', '我的地图'])('may be %s', (title) => {
    expect(propose([title, 200, 100], ['Ada Field', 900, 40]).title).toBe(title);
  });

  test('is read from the right when it is set in columns', () => {
    const column = (text, left) => ({ text, frame: { left, top: 100, width: 100, height: 100 * text.length } });

    expect(proposeBookFromCover({ ...cover(), lines: [column('野餐', 400), column('月亮上的', 520)] }).title).toBe(
      '月亮上的野餐',
    );
  });

  test('of a translation is not the original one', () => {
    expect(propose(['MOON PICNIC', 100, 120], ['月亮上的野餐', 240, 80]).title).toBe('月亮上的野餐');
  });
});

describe('the author', () => {
  test.each([
    ['ADA FIELD', 'Ada Field'],
    ['by ada field', 'Ada Field'],
    ['by Adaline', 'Adaline'],
    ['Written and illustrated by Ada Field', 'Ada Field'],
    ['By Ada Field · Pictures by Tom Reed', 'Ada Field'],
    ['Illustrated by Tom Reed, written by Ada Field', 'Ada Field'],
    ['Ada Field lllustrated by Tom Reed', 'Ada Field'],
    ['A BEDTIME TALE BY Ada Field', 'Ada Field'],
    ['ADA McFIELD & T.J. O’REED', 'Ada McField, T.J. O’Reed'],
    ['林月著', '林月'],
    ['[英] 艾达·菲尔德 著 王小雨 译', '艾达·菲尔德'],
    ['王小雨/绘 林月/文', '林月'],
    ['文/林月 图/王小雨', '林月'],
    ['林文月 著·绘', '林文月'],
    ['はやしつき さく もりあめ え', 'はやしつき'],
    ['김달 글 이비 그림', '김달'],
  ])('in "%s" is %s', (printed, author) => {
    expect(propose([/[a-z]/i.test(printed) ? 'The Picnic' : '月亮上的野餐', 200, 110], [printed, 800, 30]).author).toBe(
      author,
    );
  });

  test('is found on the line under "written by"', () => {
    expect(propose(['Tom Reed', 30, 50], TITLE, ['written by', 800, 25], ['Ada Field', 830, 40]).author).toBe(
      'Ada Field',
    );
  });

  test('is not the name under "illustrated by"', () => {
    const lines = [TITLE, ['Ada Field', 760, 35], ['illustrated by', 800, 25], ['Tom Reed', 835, 50]];

    expect(propose(...lines).author).toBe('Ada Field');
  });

  test('is joined from two lines', () => {
    expect(propose(TITLE, ['ADA', 800, 50], ['FIELD', 860, 50]).author).toBe('Ada Field');
  });

  test('is parted from a title on the same line', () => {
    expect(propose(['Moon Picnic by Ada Field', 100, 50])).toMatchObject({ title: 'Moon Picnic', author: 'Ada Field' });
  });

  test('is not an award sticker', () => {
    expect(propose(['Golden Acorn Award', 30, 45], TITLE, ['Ada Field', 900, 40]).author).toBe('Ada Field');
  });

  test('is not the giver of a quote', () => {
    expect(propose(['“A joy.”', 20, 40], ['Tom Reed', 65, 40], TITLE, ['Ada Field', 900, 40]).author).toBe('Ada Field');
  });
});

test.each([
  ['ACORN PRESS', 'Acorn Press'],
  ['橡果少年儿童出版社·ACORN', '橡果少年儿童出版社'],
])('the publisher in "%s" is %s', (printed, publisher) => {
  expect(propose(TITLE, [printed, 950, 25])).toEqual({ title: 'Moon Picnic', author: '', publisher });
});

test('lines without frames are read in their order', () => {
  const lines = ['THE VERY SLEEPY', 'OTTER', 'Ada Field', 'Acorn Press'].map((text) => ({ text }));

  expect(proposeBookFromCover({ ...cover(), lines })).toEqual({
    title: 'The Very Sleepy Otter',
    author: 'Ada Field',
    publisher: 'Acorn Press',
  });
});

test('without frames, the first line is the title even when a later one is longer', () => {
  const lines = [{ text: 'Zog' }, { text: 'Adaline Fielding' }, { text: 'Tom Reed' }];

  expect(proposeBookFromCover({ ...cover(), lines }).title).toBe('Zog');
});

test('a cover with no text proposes nothing', () => {
  expect(propose()).toEqual({ title: '', author: '', publisher: '' });
});

test('whatever is recognised, every proposed field can be saved', () => {
  const pixels = fc.integer({ min: 0, max: 1000 });
  const word = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('by', '著', 'Press', '\ud83d', 'Aß'.repeat(150)),
  );
  const line = fc.record(
    {
      text: fc.array(word, { maxLength: 4 }).map((words) => words.join(' ')),
      frame: fc.record({ left: pixels, top: pixels, width: pixels, height: pixels }),
    },
    { requiredKeys: ['text'] },
  );

  fc.assert(
    fc.property(fc.array(line), (lines) => {
      const fields = Object.entries(proposeBookFromCover({ ...cover(), lines })).filter(([, text]) => text !== '');
      expect(fields.filter(([name, text]) => !bookSchema.shape[name].safeParse(text).success)).toEqual([]);
    }),
    { seed: 5, numRuns: 500 },
  );
});

test('the other lines are offered once each, largest first, without labels or capitals', () => {
  const photo = cover(
    ['PICTURES BY TOM REED', 20, 30],
    TITLE,
    ['A Counting Book', 600, 45],
    ['by Ada Field', 800, 40],
    ['★', 850, 40],
    ['Tom Reed', 950, 20],
  );

  expect(otherCoverLines(photo, proposeBookFromCover(photo))).toEqual(['A Counting Book', 'Tom Reed']);
});
