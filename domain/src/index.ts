// For scripts that try the rules on real files. The app imports by module, so that start-up loads only what it needs.
export { readBookList } from './book-list/read-book-list.ts';
export { proposeBookFromCover } from './cover/propose-book.ts';
export { normalizeIsbn } from './isbn.ts';
export { topKeywords } from './keywords/top-keywords.ts';
export { searchKey } from './search-key.ts';
