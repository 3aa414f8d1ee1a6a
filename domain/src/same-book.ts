import { searchKey } from './search-key.ts';

/** What tells books apart. `isbn` is the 13 digits that normalizeIsbn gives and documents hold. */
export type BookIdentity = { title: string; author?: string | null; isbn?: string | null };

export type BookIndex<T> = {
  /** The book with the same ISBN, or else the one with the same title and author. */
  find: (book: BookIdentity) => T | undefined;
  /** `knownAs` files the book under another edition's ISBN or spelling. A key stays with the first book to take it. */
  add: (book: T, knownAs?: BookIdentity) => void;
};

/** Two books with the same key are the same book. Spaces are dropped, so that "J.K." matches "J. K.". */
export function titleAuthorKey({ title, author }: BookIdentity): string {
  return [title, author ?? ''].map((text) => searchKey(text).replaceAll(' ', '')).join(' ');
}

/** Finds the same book among many in constant time. */
export function indexBooks<T extends BookIdentity>(books: Iterable<T> = []): BookIndex<T> {
  const byIsbn = new Map<string, T>();
  const byTitleAndAuthor = new Map<string, T>();

  function find(book: BookIdentity): T | undefined {
    return (book.isbn ? byIsbn.get(book.isbn) : undefined) ?? byTitleAndAuthor.get(titleAuthorKey(book));
  }

  function add(book: T, knownAs: BookIdentity = book): void {
    const key = titleAuthorKey(knownAs);
    if (!byTitleAndAuthor.has(key)) byTitleAndAuthor.set(key, book);
    if (knownAs.isbn && !byIsbn.has(knownAs.isbn)) byIsbn.set(knownAs.isbn, book);
  }

  for (const book of books) add(book);
  return { find, add };
}
