import { SHELF_STATUSES, type ShelfStatus } from '../documents.ts';
import { normalizeIsbn } from '../isbn.ts';
import { LIMITS } from '../limits.ts';
import { searchKey } from '../search-key.ts';
import { cleanText } from '../text.ts';
import { wordKey, wordKeys } from './columns.ts';
import { CATCH_ALL_SHELVES, STATUS_WORDS } from './tables.ts';

const STATUS_BY_WORD = new Map(
  SHELF_STATUSES.flatMap((status) => wordKeys(STATUS_WORDS[status]).map((word) => [word, status] as const)),
);
const NOT_TAGS = new Set([...STATUS_BY_WORD.keys(), ...wordKeys(CATCH_ALL_SHELVES)]);
const NAME_SUFFIX = /^(?:[JS]r|I{2,3}|Ph\.?D|MD|Inc|Ltd|LLC|et al|eds?)\.?$/i;

/** Removes the two guards that stop a spreadsheet from computing a cell: `'=1+1` and `="0140328726"`. */
export function unguardCell(cell: string): string {
  return cleanText(cell.trim().replace(/^'(?='*[-=+@－＝＋＠])|^="([^"]*)"$/, '$1'));
}

export function tidyCell(cell: string): string {
  return unguardCell(cell.replace(/[\s\x01-\x1F\u200B]+/g, ' '));
}

/** Text within a limit of code points, ending in an ellipsis if it was longer. */
export function shorten(text: string, limit: number): string {
  if (text.length <= limit) return text;

  const codePoints = Array.from(text.slice(0, 2 * limit + 1));
  if (codePoints.length <= limit) return text;
  const kept = codePoints.slice(0, limit - 1).join('');
  return `${kept.trimEnd()}…`;
}

export function splitList(cell: string): string[] {
  return cell.split(/[,;|，、；]/);
}

export function readStatus(word: string): ShelfStatus | undefined {
  return STATUS_BY_WORD.get(wordKey(word));
}

export function isTagShelf(shelf: string): boolean {
  return !NOT_TAGS.has(wordKey(shelf));
}

/** "Field, Ada" becomes "Ada Field". Unless the column is known to be sorted, "Ada Field, Tom Reed" stays two people. */
export function withSurnameLast(name: string, { isSorted }: { isSorted: boolean }): string {
  const [surname = '', given = '', ...suffixes] = name.split(/ ?, ?/);
  const hasGivenName = given.toLowerCase() !== given.toUpperCase() && !NAME_SUFFIX.test(given);
  if (!hasGivenName || /[;&]| and /.test(name) || !suffixes.every((suffix) => NAME_SUFFIX.test(suffix))) return name;

  const areTwoPeople = !isSorted && surname.includes(' ') && / [^ .]{2}/.test(given);
  return areTwoPeople ? name : [given, surname, ...suffixes].join(' ').trim();
}

/** The first valid ISBN in a cell, even after a spreadsheet has taken it for a number. */
export function readIsbn(cell: string): string | undefined {
  for (const text of [cell, ...cell.split(/[,;/ ]+/, 10)]) {
    const digits = text.replace(/[.,]00?$|(?<=\d{12})E\+?12$/i, '').replace(/[-[\]'’,. ]/g, '');
    // A number loses its leading zeros, of which an ISBN has up to three.
    const isbn = digits.length >= 7 ? normalizeIsbn(digits.padStart(10, '0')) : undefined;
    if (isbn) return isbn;
  }
  return undefined;
}

/** "32", "32,0", "32 pages", "1,024" or "1.024". Pages are whole, so a mark before three digits parts thousands. */
export function readPages(cell: string): number | undefined {
  const number = searchKey(cell)
    .replace(/ ?(?:[a-z]{1,7}\.?|[页頁])$/, '')
    .replace(/[,.' ](?=\d{3}\b)/, '');
  const pages = Number(number.replace(',', '.'));
  return Number.isInteger(pages) && pages >= 1 && pages <= LIMITS.pages ? pages : undefined;
}
