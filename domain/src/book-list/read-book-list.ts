import { ensureString } from 'ensure-string';
import { union } from 'es-toolkit/array';
import type { ShelfStatus } from '../documents.ts';
import { LIMITS } from '../limits.ts';
import { indexBooks } from '../same-book.ts';
import { isOwnExport } from './columns.ts';
import { findHeader, type Header } from './header.ts';
import {
  EMPTY_FILE,
  GARBLED_FILE,
  GARBLED_ROW,
  MOST_ROWS,
  noTitleProblem,
  otherFileProblem,
  sizeProblem,
  TOO_MANY_ROWS,
} from './problems.ts';
import { readRow, type RowBook } from './read-row.ts';
import { parseRows, type Row } from './rows.ts';

type ListedBook = RowBook & { status: ShelfStatus };

/** `row` is the number in a spreadsheet's margin, and `reason` is for the user to read. */
export type RowReport = { row: number; title?: string; reason: string };

/** Each row under the header is one of `books` or one of `skipped`. `changed` is about books that were kept. */
export type BookList = { books: ListedBook[]; skipped: RowReport[]; changed: RowReport[] };

export function readBookList(bytes: Uint8Array): BookList | { problem: string } {
  const tooLarge = sizeProblem(bytes.byteLength);
  if (tooLarge) return { problem: tooLarge };

  const text = ensureString(bytes);
  const otherFile = otherFileProblem(text);
  if (otherFile) return { problem: otherFile };

  const header = findHeader(text);
  if (!header) return { problem: EMPTY_FILE };
  if (header.columns.title.length === 0) return { problem: noTitleProblem(header.cells) };

  const rows = parseRows(text, header.separator, header.number + MOST_ROWS + 1).filter(
    (row) => row.number > header.number,
  );
  if (rows.length > MOST_ROWS) return { problem: TOO_MANY_ROWS };

  const list = collectBooks(header, rows);
  if (isMisreadThroughout(list, text, bytes)) return { problem: GARBLED_FILE };
  return list.books.length > 0 ? list : { problem: noBooksProblem(list.skipped) };
}

function collectBooks(header: Header, rows: readonly Row[]): BookList {
  const layout = { columns: header.columns, isOwnExport: isOwnExport(header.cells) };
  const rowOfBook = new Map<RowBook, number>();
  const index = indexBooks<RowBook>();
  const skipped: RowReport[] = [];
  const changed: RowReport[] = [];

  for (const { number: row, cells } of rows) {
    const result = misfit(cells, header) ?? readRow(cells, layout);
    if ('reason' in result) {
      skipped.push({ row, ...result });
      continue;
    }

    const { book, changes } = result;
    const { title } = book;
    const earlier = index.find(book);
    index.add(earlier ?? book, book);
    if (earlier) {
      fillGaps(earlier, book);
      skipped.push({ row, title, reason: `It is the same book as row ${rowOfBook.get(earlier)}.` });
    } else {
      rowOfBook.set(book, row);
      if (changes.length > 0) changed.push({ row, title, reason: changes.join(' ') });
    }
  }

  const books = [...rowOfBook.keys()].map((book) => ({ ...book, status: book.status ?? 'want' }));
  return { books, skipped, changed };
}

/** Why a row does not fit under the header, if it does not. */
function misfit(cells: readonly string[], header: Header): { reason: string } | undefined {
  if (header.cells.every((heading, position) => heading.trim() === cells[position]?.trim())) {
    return { reason: 'It repeats the column names.' };
  }
  if (cells.slice(header.cells.length).some((cell) => cell.trim() !== '')) {
    return { reason: 'It has more cells than there are columns. Put quotation marks around text that has a comma.' };
  }
  return undefined;
}

function fillGaps(book: RowBook, repeat: RowBook): void {
  book.publisher ??= repeat.publisher;
  book.isbn ??= repeat.isbn;
  book.totalPages ??= repeat.totalPages;
  book.status ??= repeat.status;
  book.tags = union(book.tags, repeat.tags).slice(0, LIMITS.tagsPerBook);
}

/** In a Unicode file a garbled row is one bad row. In any other, it shows that no accent can be trusted. */
function isMisreadThroughout({ skipped }: BookList, text: string, bytes: Uint8Array): boolean {
  const isUnicode = text.length < bytes.byteLength || !/[\u0080-\uFFFF]/.test(text);
  return !isUnicode && skipped.some(({ reason }) => reason === GARBLED_ROW);
}

function noBooksProblem([first]: readonly RowReport[]): string {
  if (!first) return 'This list has column names, but no books under them.';
  return `No row of this list could be read as a book. Row ${first.row}: ${first.reason}`;
}
