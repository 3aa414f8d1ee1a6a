import { compact, uniq } from 'es-toolkit/array';
import type { ShelfStatus } from '../documents.ts';
import { LIMITS } from '../limits.ts';
import { plural } from '../text.ts';
import {
  isTagShelf,
  readIsbn,
  readPages,
  readStatus,
  shorten,
  splitList,
  tidyCell,
  unguardCell,
  withSurnameLast,
} from './cells.ts';
import type { Columns } from './columns.ts';
import { isGarbled } from './garbled.ts';
import { GARBLED_ROW } from './problems.ts';
import { BLANK_CELL, FORMULA_ERROR, NOT_A_TITLE, type ColumnKind } from './tables.ts';

/** A book as one row gives it. */
export type RowBook = {
  title: string;
  author?: string;
  publisher?: string;
  isbn?: string;
  totalPages?: number;
  tags: string[];
  status?: ShelfStatus;
};

export type Layout = { columns: Columns; isOwnExport: boolean };

/** `changes` collects a sentence for each thing that could not be taken as it stood. */
type RowInHand = Layout & { cells: readonly string[]; changes: string[] };

export function readRow(
  cells: readonly string[],
  layout: Layout,
): { book: RowBook; changes: string[] } | { title?: string; reason: string } {
  const row: RowInHand = { ...layout, cells, changes: [] };
  const [title] = textsOf(row, 'title');
  const author = authorOf(row);

  if (!title) return { reason: 'It has no title.' };
  if (isGarbled(title) || isGarbled(author ?? '')) return { reason: GARBLED_ROW };
  if (!author && !row.isOwnExport && NOT_A_TITLE.test(title))
    return { title: shorten(title, 30), reason: 'It is not a book.' };

  const publisher = publisherOf(row);
  const book = {
    title: withinLimit(row, 'title', title),
    author: author && withinLimit(row, 'author', author),
    publisher: publisher && withinLimit(row, 'publisher', publisher),
    isbn: isbnOf(row),
    totalPages: pagesOf(row),
    tags: tagsOf(row),
    status: statusOf(row),
  };
  return { book, changes: uniq(row.changes) };
}

/** What the row has in its columns of one kind. */
function textsOf({ cells, columns, isOwnExport }: RowInHand, kind: ColumnKind): string[] {
  const texts = compact(columns[kind].map((position) => (isOwnExport ? unguardCell : tidyCell)(cells[position] ?? '')));
  if (isOwnExport) return texts;

  // "Unknown" is no author, but it may be a title.
  return texts.filter((text) => !FORMULA_ERROR.test(text) && (kind === 'title' || !BLANK_CELL.test(text)));
}

function withinLimit(row: RowInHand, field: 'title' | 'author' | 'publisher' | 'tag', text: string): string {
  const shortened = shorten(text, LIMITS[field]);
  if (shortened !== text) row.changes.push(`Its ${field} was shortened to ${plural(LIMITS[field], 'character')}.`);
  return shortened;
}

function legible(row: RowInHand, field: 'publisher' | 'tag', texts: string[]): string[] {
  const kept = texts.filter((text) => !isGarbled(text));
  if (kept.length < texts.length) row.changes.push(`A garbled ${field} was left out.`);
  return kept;
}

function authorOf(row: RowInHand): string | undefined {
  return [
    ...textsOf(row, 'author').map((name) => (row.isOwnExport ? name : withSurnameLast(name, { isSorted: false }))),
    ...textsOf(row, 'authors'),
    ...textsOf(row, 'sortedAuthor').map((name) => withSurnameLast(name, { isSorted: true })),
    [textsOf(row, 'firstName')[0], textsOf(row, 'lastName')[0]].join(' ').trim(),
  ].find(Boolean);
}

function publisherOf(row: RowInHand): string | undefined {
  const fromPublication = textsOf(row, 'publication').map((text) => text.replace(/(?:^\d{4}| ?\(\d{4}|,).*/, ''));
  return legible(row, 'publisher', [...textsOf(row, 'publisher'), ...fromPublication]).find(Boolean);
}

function isbnOf(row: RowInHand): string | undefined {
  const texts = textsOf(row, 'isbn');
  for (const text of texts) {
    const isbn = readIsbn(text);
    if (isbn) return isbn;
  }

  // StoryGraph's own ids share the column. They have letters, and are not worth a mention.
  if (texts.some((text) => /^\d[-\d.,+EX ]+$/.test(text))) row.changes.push('Its ISBN is not valid, and was left out.');
  return undefined;
}

function pagesOf(row: RowInHand): number | undefined {
  const texts = textsOf(row, 'pages').filter((text) => text !== '0');
  const pages = texts.map(readPages).find(Boolean);
  if (!pages && texts.length > 0) row.changes.push('Its number of pages is unclear, and was left out.');
  return pages;
}

function tagsOf(row: RowInHand): string[] {
  const listed = [
    ...textsOf(row, 'tags').flatMap((text) => (row.isOwnExport ? text.split(',') : splitList(text))),
    ...textsOf(row, 'shelves').flatMap(splitList).filter(isTagShelf),
  ];
  const tags = uniq(compact(listed.map((tag) => tag.trim())));
  if (tags.length > LIMITS.tagsPerBook) row.changes.push(`Only its first ${LIMITS.tagsPerBook} tags were kept.`);

  return uniq(legible(row, 'tag', tags.slice(0, LIMITS.tagsPerBook)).map((tag) => withinLimit(row, 'tag', tag)));
}

function statusOf(row: RowInHand): ShelfStatus | undefined {
  const words = textsOf(row, 'status');
  const stated = [...words, ...textsOf(row, 'shelves')].flatMap(splitList).map(readStatus).find(Boolean);
  const ticked = textsOf(row, 'finished').map((text) => (/[1-9]/.test(text) ? 'finished' : readStatus(text)));
  const status = stated ?? ticked.find(Boolean);

  if (!status && words[0]) row.changes.push(`Its status “${shorten(words[0], 30)}” was taken as “want to read”.`);
  return status;
}
