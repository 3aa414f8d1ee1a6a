import { SAMPLE_BOOKS } from '../server-stand-ins/sample-books.ts';

export type SampleBook = { title: string; author: string; totalPages: number; tags: string[]; isbn?: string };

/** A book that the stand-in catalogue knows gets its ISBN, so that scanning it finds the family's copy. */
export function book(title: string, author: string, totalPages: number, ...tags: string[]): SampleBook {
  const isbn = SAMPLE_BOOKS.find((listed) => listed.title === title)?.isbn;
  return { title, author, totalPages, tags, isbn };
}

export const FAVOURITE = book('The Gruffalo', 'Julia Donaldson', 32, 'Animals', 'Rhyme');
export const PETER_RABBIT = book('The Tale of Peter Rabbit', 'Beatrix Potter', 72, 'Animals', 'Classics');

export const BEDTIME_BOOKS = [
  book('Goodnight Moon', 'Margaret Wise Brown', 32, 'Bedtime'),
  book('The Very Hungry Caterpillar', 'Eric Carle', 26, 'Nature'),
  book('Dear Zoo', 'Rod Campbell', 18, 'Animals'),
  book('Each Peach Pear Plum', 'Janet and Allan Ahlberg', 32, 'Rhyme'),
  book('Owl Babies', 'Martin Waddell', 32, 'Animals', 'Bedtime'),
  book('We’re Going on a Bear Hunt', 'Michael Rosen', 40, 'Adventure'),
  book('The Tiger Who Came to Tea', 'Judith Kerr', 32, 'Animals', 'Funny'),
  book('Hairy Maclary from Donaldson’s Dairy', 'Lynley Dodd', 32, 'Animals', 'Rhyme'),
  book('Peace at Last', 'Jill Murphy', 32, 'Bedtime'),
  book('Room on the Broom', 'Julia Donaldson', 32, 'Magic', 'Rhyme'),
  book('Handa’s Surprise', 'Eileen Browne', 32, 'Animals'),
  book('Oi Frog!', 'Kes Gray', 32, 'Funny', 'Rhyme'),
  PETER_RABBIT,
  book('Lost and Found', 'Oliver Jeffers', 32, 'Adventure'),
  book('Elmer', 'David McKee', 32, 'Animals'),
  book('I Want My Hat Back', 'Jon Klassen', 40, 'Funny'),
  book('The Snail and the Whale', 'Julia Donaldson', 32, 'Adventure', 'Rhyme'),
  book('Dogger', 'Shirley Hughes', 32),
  book('Where the Wild Things Are', 'Maurice Sendak', 48, 'Adventure', 'Classics'),
  book('The Day the Crayons Quit', 'Drew Daywalt', 40, 'Funny'),
];

export const CHINESE_BOOKS = [
  book('猜猜我有多爱你', '山姆·麦克布雷尼', 32, '中文'),
  book('团圆', '余丽琼', 36, '中文'),
  book('荷花镇的早市', '周翔', 32, '中文'),
  book('一园青菜成了精', '周翔', 32, '中文'),
  book('安的种子', '王早早', 36, '中文'),
];

export const TANG_POEMS = book('唐诗三百首', '蘅塘退士', 320, '中文', 'Rhyme');
