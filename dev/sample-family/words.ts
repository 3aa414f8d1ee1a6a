import { ALICE, SECRET_GARDEN, VELVETEEN_RABBIT, WIND_IN_THE_WILLOWS, WIZARD_OF_OZ } from './chapter-books.ts';
import { PETER_RABBIT, TANG_POEMS } from './picture-books.ts';

export const BEDTIME_THOUGHTS = [
  'Leo did all the animal voices himself.',
  'Giggles from the first page to the last.',
  'Asleep before the ending, still holding teddy.',
  'He spotted a tiny ladybird in the pictures.',
  'Read under the blanket with a torch. So many giggles.',
  'He knows the rhymes now, and shouts the last word.',
  'Teddy had to see all the pictures too.',
  'Wanted the funny voices, then wanted them louder.',
];

export const FAVOURITE_THOUGHTS = [
  'Leo was the mouse tonight. A very brave mouse.',
  'He corrected me when I skipped a line.',
  'We looked for the mouse in the garden afterwards.',
];

export const CHAPTER_THOUGHTS = [
  'Begged for one more chapter, and got two.',
  'Mia guessed the twist, and was very proud.',
  'We talked about what it means to be brave.',
  'She gives all the characters their own voices now.',
  'Drew a map of the whole adventure afterwards.',
  'Three new words tonight. She sounded them out herself.',
  'Giggles so loud that they woke Leo.',
  'She wishes that the magic were real.',
  'A sad chapter, so a long cuddle.',
];

export const CHINESE_THOUGHTS = [
  '姐姐认出了好几个汉字，弟弟跟着念。',
  '读完故事，两个孩子都想给外婆打电话。',
  '弟弟最喜欢在图画里找小动物。',
  '窝在沙发上讲故事，真舒服。',
];

/** Every text is in the public domain. */
export const EXCERPTS = [
  {
    book: VELVETEEN_RABBIT,
    page: 12,
    text: '“Real isn’t how you are made,” said the Skin Horse. “It’s a thing that happens to you.”',
    note: 'Mia says that her old teddy must be Real by now.',
  },
  {
    book: WIZARD_OF_OZ,
    page: 34,
    text: 'There is no place like home.',
    note: 'Read on the train back from Grandma’s.',
  },
  {
    book: ALICE,
    page: 108,
    text: 'It’s no use going back to yesterday, because I was a different person then.',
    note: 'Now her excuse for not tidying yesterday’s mess.',
  },
  { book: ALICE, page: 18, text: '“Curiouser and curiouser!” cried Alice.' },
  {
    book: WIND_IN_THE_WILLOWS,
    page: 9,
    text: 'Believe me, my young friend, there is nothing—absolutely nothing—half so much worth doing as simply messing about in boats.',
    note: 'We have promised her an adventure in a rowing boat.',
  },
  {
    book: SECRET_GARDEN,
    page: 92,
    text: 'She was standing inside the secret garden.',
    note: 'She gasped, and read it out again. Now she wants a garden of her own.',
  },
  {
    book: PETER_RABBIT,
    page: 7,
    text: 'Once upon a time there were four little Rabbits, and their names were—Flopsy, Mopsy, Cotton-tail, and Peter.',
    note: 'Leo counts the rabbits on his fingers.',
  },
  {
    book: TANG_POEMS,
    page: 262,
    text: '床前明月光，疑是地上霜。\n举头望明月，低头思故乡。',
    note: '第一首会背的唐诗。背完就跑去看月亮。',
  },
];
