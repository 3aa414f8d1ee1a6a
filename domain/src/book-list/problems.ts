import { LIMITS } from '../limits.ts';
import { joinWithAnd, plural } from '../text.ts';
import { shorten, tidyCell } from './cells.ts';
import { isGarbled } from './garbled.ts';

export const MOST_ROWS = 50_000;
const MOST_NAMED_COLUMNS = 12;

const PICK_A_LIST =
  'Pick a CSV file: a saved spreadsheet, or an export from Goodreads, StoryGraph, LibraryThing or Libby.';
const SPLIT_IT = 'Split it into smaller files and import them one by one.';
const SAVE_AS_UTF_8 = 'Save the list as “CSV UTF-8” and import it again.';

export const TOO_MANY_ROWS = `A book list can have up to ${plural(MOST_ROWS, 'row')}. ${SPLIT_IT}`;
export const GARBLED_FILE = `The letters in this file come out garbled. ${SAVE_AS_UTF_8}`;
export const GARBLED_ROW = `Its letters are garbled. ${SAVE_AS_UTF_8}`;
export const EMPTY_FILE = `This file is empty. ${PICK_A_LIST}`;

/** Files that get picked by mistake, known by how they start. */
const OTHER_FILES = [
  {
    start: /^(?:PK\x03\x04|\xD0\xCF\x11\xE0)/,
    problem: 'This is a workbook or a zip file. Save the sheet as “CSV UTF-8”, or unzip the file, and pick the CSV.',
  },
  {
    start: /^(?:\xFF\xD8\xFF|.PNG\r\n|GIF8[79]a|RIFF.{4}WEBP|\0.{3}ftyp)/s,
    problem: `This is a photo or a video. ${PICK_A_LIST} To add a book from its cover, use Scan.`,
  },
  { start: /^%PDF-/, problem: `This is a PDF. ${PICK_A_LIST}` },
  { start: /^\s*(?:<[!?a-z]|\{\s*["\\]|\[\s*\{)/i, problem: `This file is not a table. ${PICK_A_LIST}` },
  { start: /^(?:[^\0-\x08]*[\0-\x08]){3}/, problem: `This file cannot be read as text. ${SAVE_AS_UTF_8}` },
];

/** Ask this before reading a file into memory. */
export function sizeProblem(sizeBytes: number): string | undefined {
  if (sizeBytes <= LIMITS.bookListBytes) return undefined;
  return `A book list can be up to ${LIMITS.bookListBytes / 1024 ** 2} MB. ${SPLIT_IT}`;
}

export function otherFileProblem(text: string): string | undefined {
  return OTHER_FILES.find(({ start }) => start.test(text.slice(0, 200)))?.problem;
}

export function noTitleProblem(headings: readonly string[]): string {
  const names = headings.map(tidyCell).filter(Boolean);
  if (names.some(isGarbled)) return GARBLED_FILE;

  const named = names.slice(0, MOST_NAMED_COLUMNS).map((name) => `“${shorten(name, 30)}”`);
  if (names.length > named.length) named.push(`${names.length - named.length} more`);
  const found = named.length > 0 ? `, only ${joinWithAnd(named)}` : '';
  return `This file has no title column${found}. Put “Title” above the books’ titles and import it again.`;
}
