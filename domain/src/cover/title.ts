import { difference, maxBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { gapBetween, largestTypeSize, textOf, type CoverLine } from './lines.ts';
import { namesIn } from './names.ts';
import { countLetters, isInCapitals, isMinorWord, isSquareScript } from './words.ts';

/** `leastSize` is a share of the heading's largest type, and `widestGap` is in the line's own type size. */
type Fit = { leastSize: number; widestGap: number };

/** How large and how close each kind of line must be to belong to a heading. */
const FITS = {
  minorWords: { leastSize: 0, widestGap: 1.5 },
  words: { leastSize: 0.42, widestGap: 1.6 },
  likeSubtitle: { leastSize: 0.75, widestGap: 1 },
  likeName: { leastSize: 0.7, widestGap: 0.7 },
} satisfies Record<string, Fit>;

/** The lines of the most prominent heading. */
export function findTitle(lines: readonly CoverLine[], hasAuthor: boolean): CoverLine[] {
  const headings = groupIntoHeadings(lines);
  if (lines.every((line) => line.isAssumed)) return headings[0] ?? [];

  const names = headings.filter((heading) => namesIn(textOf(heading)).length > 0);
  // A famous author is set larger than the title, so the only name on a cover counts for less.
  const onlyName = !hasAuthor && names.length === 1 ? names[0] : undefined;

  return maxBy(headings, (heading) => prominence(heading) * (heading === onlyName ? 0.6 : 1)) ?? [];
}

function groupIntoHeadings(lines: readonly CoverLine[]): CoverLine[][] {
  const largest = maxBy(lines, (line) => line.typeSize);
  if (!largest) return [];

  const heading = [largest];
  // The loop also visits the lines that it adds.
  for (const member of heading) {
    heading.push(...difference(lines, heading).filter((line) => belongsBeside(line, member, largest)));
  }
  return [heading, ...groupIntoHeadings(difference(lines, heading))];
}

function belongsBeside(line: CoverLine, member: CoverLine, largest: CoverLine): boolean {
  const fit = fitOf(line, largest);
  const isSetAlike = !line.isAssumed && isInCapitals(line.text) === isInCapitals(largest.text);
  if (fit === FITS.likeName && !isSetAlike) return false;

  const isNear = gapBetween(line, member) <= fit.widestGap * Math.min(line.typeSize, member.typeSize);
  return isNear && line.typeSize >= fit.leastSize * largest.typeSize;
}

function fitOf({ text, top }: CoverLine, largest: CoverLine): Fit {
  const words = text.split(' ');
  if (words.every(isMinorWord)) return FITS.minorWords;
  if (namesIn(text).length > 0) return FITS.likeName;

  const isLong = isSquareScript(text) ? text.length >= 7 : words.length >= 4;
  return isLong && top > largest.top ? FITS.likeSubtitle : FITS.words;
}

/** Size matters most, but one huge stray letter is no title. */
function prominence(heading: readonly CoverLine[]): number {
  const letters = sumBy(heading, (line) => countLetters(line.text));
  return largestTypeSize(heading) * (1 + Math.min(letters, 12)) ** 0.25;
}
