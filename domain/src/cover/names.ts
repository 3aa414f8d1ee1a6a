import { gapBetween, inReadingOrder, largestTypeSize, textOf, type CoverLine } from './lines.ts';
import { countLetters, isMinorWord, toTitleCase } from './words.ts';

/** Words of titles and taglines that are in nobody's name. */
const NEVER_IN_A_NAME = new Set(
  `about after all are before book books can edition first have her his how into is it its me my no not novel our out
  series she stories story that their there they this was we what when where who why you your`.split(/\s+/),
);

const NAME_WORD = /^(?:\p{Lu}[^\d,:;!?"“”]*|d[aeiu]|de[lnr]|l[ae]|v[ao]n|[\p{sc=Devanagari}.]+)$/u;
const NAME_SEPARATOR = / ?[,&·•] ?| and /i;
const MISREAD_BY = /^(?:b[a-z]?|[a-z]?y) /;
const SINGLE_NAME = /^(?:by |(?=\S{6}))(\S+)$/i;
// A Chinese or Korean name is two or three characters. A foreign one has dots between its parts.
const ASIAN_NAME =
  /^[\p{sc=Han}\p{sc=Hangul}]{2,3}$|(?<!\p{sc=Han})\p{sc=Han}{1,5}(?:[·•]\p{sc=Han}{1,5})+(?!\p{sc=Han})/u;

export function isNameWord(word: string): boolean {
  return !word.includes(' ') && NAME_WORD.test(word) && !isMinorWord(word) && !NEVER_IN_A_NAME.has(word.toLowerCase());
}

function isFullName(text: string): boolean {
  const words = text.split(' ');
  return words.length >= 2 && words.length <= 4 && countLetters(text) >= 5 && words.every(isNameWord);
}

/** The names in a line such as "Ada Field & Tom Reed". None if it holds anything else. */
export function namesIn(text: string): string[] {
  const names = text.split(NAME_SEPARATOR).filter(Boolean);
  if (names.every(isFullName)) return names;

  const shareSurname = /^\S+ (?:and|&) \S+ \S+$/i.test(text) && isFullName(names.join(' '));
  return shareSurname ? [text] : [];
}

/** The names on a line, or the name that it is one word of. */
export function namesAt(line: CoverLine, lines: readonly CoverLine[]): string[] {
  if (!isNameWord(line.text)) return namesIn(line.text);

  const isClose = (other: CoverLine): boolean =>
    gapBetween(line, other) <= 1.2 * Math.min(line.typeSize, other.typeSize);
  return namesIn(textOf(lines.filter((other) => isClose(other) && isNameWord(other.text))));
}

/** Where the cover does not say who did what, the author is the first of the largest names. */
export function guessAuthors(lines: readonly CoverLine[]): string[] {
  const surestFirst: ((line: CoverLine) => string[])[] = [
    ({ text }) => ASIAN_NAME.exec(text)?.slice(0, 1) ?? namesIn(text.replace(MISREAD_BY, '')),
    (line) => namesAt(line, lines),
    ({ text }) => namesIn(toTitleCase(text)),
    ({ text }) => SINGLE_NAME.exec(text)?.slice(1).filter(isNameWord) ?? [],
  ];

  for (const namesOn of surestFirst) {
    const named = inReadingOrder(lines).filter((line) => namesOn(line).length > 0);
    const first = named.find((line) => line.typeSize >= 0.75 * largestTypeSize(named));
    if (first) return namesOn(first);
  }
  return [];
}
