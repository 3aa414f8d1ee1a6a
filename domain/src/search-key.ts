const PLAIN_ASCII = /^[\t\n\r -_a-~]*$/;
const APOSTROPHES = /[‘’‛ʼʻ′`´]/g;
const DOUBLE_QUOTES = /[“”„]/g;
const DASHES = /[\u2010-\u2015]/g;
// Only the marks of Latin, Greek and Cyrillic. Those of Japanese and Devanagari spell different words.
const ACCENTS = /[\u0300-\u036F]/g;
const INVISIBLE = /\p{Cf}|\uFE0F/gu;

/** Letters that Unicode does not take apart into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Text with its case, accents, spacing, width and kind of apostrophe folded, for searching and comparing. */
export function searchKey(text: string): string {
  // On a phone, normalize() calls into the platform, which is slow. Most text has no need of it.
  const folded = PLAIN_ASCII.test(text) ? text.toLowerCase() : foldUnicode(text);
  return folded.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}

function foldUnicode(text: string): string {
  return text
    .replace(APOSTROPHES, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(INVISIBLE, '')
    .replace(DOUBLE_QUOTES, '"')
    .replace(DASHES, '-')
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .normalize('NFC');
}
