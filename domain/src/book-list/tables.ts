import type { ShelfStatus } from '../documents.ts';

// Case, accents, spaces and punctuation do not matter in any of these. docs/import.md repeats them.

/** The headings that each kind of column goes by. Where a list has several, the one named first is tried first. */
export const HEADINGS = {
  title:
    'title, book title, title of book, book name, name of book, titles, book, books, titulo, titre, titel, titolo, 书名, 書名, 标题, 標題, タイトル, 제목',
  author:
    "author, author name, author's name, book author, written by, writer, by, autor, auteur, autore, 作者, 著者, 저자",
  /** Commas part the names. */
  authors: 'authors, creators',
  /** The comma follows the surname. */
  sortedAuthor: 'primary author, author l-f, author (last first)',
  firstName: 'author first name, author first',
  lastName: 'author last name, author last, author surname',
  publisher: 'publisher, published by, editorial, editora, editeur, editore, verlag, 出版社, 출판사',
  /** "Acorn Press (2020), Hardcover". */
  publication: 'publication',
  isbn: 'isbn13, isbn, isbn10, isbns, isbn/uid, isbn number, ean, ean isbn13, 书号',
  pages:
    'pages, number of pages, no. of pages, # of pages, num pages, page count, total pages, paginas, pagine, seiten, 页数, 頁數',
  tags: 'tags, tag, genres, genre, categories, category, subjects, subject, 标签, 標籤, 分类',
  status: 'status, read status, reading status, exclusive shelf, estado, statut, 状态, 狀態, 阅读状态',
  /** Statuses and tags, mixed. */
  shelves: 'bookshelves, shelves, shelf, collections',
  /** A date or a tick. */
  finished: 'date read, last date read, date finished, finished on, finished, completed, read, done',
};

export type ColumnKind = keyof typeof HEADINGS;

/** A list with these headings is the journal's own export. Its text is as the family wrote it, and is not tidied. */
export const OWN_EXPORT_HEADINGS = 'title, author, publisher, isbn, pages, tags, status, reader';

export const STATUS_WORDS: Record<ShelfStatus, string> = {
  finished:
    'finished, read, have read, already read, read but unowned, done, complete, completed, yes, y, true, x, ✓, ✔, ✅, leido, terminado, lido, lu, letto, gelesen, 读过, 讀過, 已读, 已讀, 读完, 已读完',
  reading:
    'reading, currently reading, reading now, started, in progress, leyendo, lendo, en cours, lese gerade, 在读, 在讀',
  paused:
    'paused, did not finish, dnf, unfinished, abandoned, gave up, stopped, on hold, abandonado, abandonne, abgebrochen, 暂停, 暫停, 弃读',
  want: 'want, want to read, to read, to be read, tbr, wishlist, unread, not read, not started, not yet, no, n, false, por leer, quero ler, a lire, da leggere, ungelesen, 想读, 想讀, 未读, 未讀',
};

/** Shelves that hold every book, and so make no tag. */
export const CATCH_ALL_SHELVES = 'your library, all';

/** What people type in a cell that they have nothing for. */
export const BLANK_CELL = /^(?:[-–—?]+|n\/a|null|none|unknown|nan)$/i;

export const FORMULA_ERROR = /^#(?:NAME\?|REF!|VALUE!|ERROR!|N\/A)$/;

/** In a row with no author, these are the sum or the rule under a list. */
export const NOT_A_TITLE = /^(?:(?:grand )?totals?:?|[-=_*`]+)$/i;
