import { upperFirst } from 'es-toolkit/string';

/** Words that a title leaves in lower case, and that covers set smaller than the rest of it. */
const MINOR_WORDS = new Set('a an and as at but by for from in of on or the to vs with &'.split(' '));

// Roman numerals, and initials that cannot be read as a word.
const STAYS_IN_CAPITALS = /^(?:ABC|[IVX]{2,4}|(?!MRS)[B-DFGJ-NP-TV-XZ]{3})\W?$/;
// After an opening mark, an initial or a hyphen, and as in McCloskey and O'Brien. It has no lookbehind, since Hermes
// can miss a `^` in one.
const INNER_CAPITAL = /(^["“‘(¡¿]|[.&-]+|^mc|^o['’])(.)/g;

/** Chinese, Japanese or Korean, where each character fills a square. */
export function isSquareScript(text: string): boolean {
  return /[\p{sc=Han}\p{sc=Hangul}\u3040-\u30FA]/u.test(text);
}

export function countLetters(text: string): number {
  return text.match(/\p{L}/gu)?.length ?? 0;
}

export function isMinorWord(word: string): boolean {
  return word !== 'A.' && MINOR_WORDS.has(word.toLowerCase().replace('.', ''));
}

/** Most letters are enough, since recognition mixes up capitals and small letters of the same shape. */
export function isInCapitals(text: string): boolean {
  const capitals = Array.from(text).filter((letter) => letter !== letter.toLowerCase());
  return capitals.length > countLetters(text) / 2 && !isSquareScript(text);
}

/** "A CHAIR FOR THE BEAR" becomes "A Chair for the Bear". */
export function toTitleCase(text: string): string {
  return text
    .split(' ')
    .map((word, index, words) => {
      if (STAYS_IN_CAPITALS.test(word)) return word;

      const isInside = index > 0 && index < words.length - 1 && !words[index - 1]?.endsWith(':');
      if (isInside && isMinorWord(word)) return word.toLowerCase();
      return withCapitals(word.toLowerCase());
    })
    .join(' ');
}

function withCapitals(word: string): string {
  return upperFirst(word.replace(INNER_CAPITAL, (_, before: string, letter: string) => before + letter.toUpperCase()));
}

export function withoutAllCaps(text: string): string {
  return isInCapitals(text) ? toTitleCase(text) : text;
}
