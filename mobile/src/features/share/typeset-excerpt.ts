import { sumBy } from 'es-toolkit/math';

/** The first row that the text fits sets its size. Lengths are in Latin letters. */
const SIZES = [
  { upTo: 90, size: 22 },
  { upTo: 220, size: 17 },
  { upTo: 500, size: 13 },
  { upTo: 1_500, size: 11 },
];
const SMALLEST_SIZE = 9;
const LONGEST_CENTRED = 220;
const MOST_LINE_BREAKS = 80;

const WIDE_CHARACTER = /[\u2E80-\u{10FFFF}]/u;

export type TypesetExcerpt = { text: string; size: number; isCentred: boolean };

/** A long excerpt gets smaller type and a taller card. None of it is ever left out. */
export function typesetExcerpt(text: string): TypesetExcerpt {
  const length = sumBy(Array.from(text), (character) => (WIDE_CHARACTER.test(character) ? 2 : 1));
  const size = SIZES.find(({ upTo }) => length <= upTo)?.size ?? SMALLEST_SIZE;

  // Hundreds of short lines would make a picture too tall for a phone to draw, so they run on, as quoted verse does.
  const lines = text.split('\n');
  const fitted = lines.length > MOST_LINE_BREAKS ? lines.filter((line) => line.trim()).join(' / ') : text;

  return { text: fitted, size, isCentred: length <= LONGEST_CENTRED };
}
