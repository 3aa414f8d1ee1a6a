import { localStartOf } from '@journal/domain/days';
import { isLive, type Book, type CheckIn, type Excerpt, type ShelfEntry } from '@journal/domain/documents';
import { photoKeySchema, photoKeysOf } from '@journal/domain/photo-key';
import { readerIdsOf } from '@journal/domain/readers';
import { titleAuthorKey } from '@journal/domain/same-book';
import { searchKey } from '@journal/domain/search-key';
import type { SyncedDocument } from '@journal/domain/sync/envelope';
import type { IndexTables } from './tables.ts';

export type IndexRows = { [Table in keyof IndexTables]: IndexTables[Table][] };

export const INDEX_TABLES = ['readings', 'books', 'shelfEntries', 'excerpts', 'photoUses'] as const;

export function indexRowsOf(documents: readonly SyncedDocument[]): IndexRows {
  return {
    readings: documents.filter((document) => isLive(document, 'checkin')).flatMap(readingRows),
    books: documents.filter((document) => isLive(document, 'book')).map(bookRow),
    shelfEntries: documents.filter((document) => isLive(document, 'shelfEntry')).map(shelfEntryRow),
    excerpts: documents.filter((document) => isLive(document, 'excerpt')).map(excerptRow),
    photoUses: documents.flatMap(photoUseRows),
  };
}

function readingRows(checkIn: CheckIn): IndexTables['readings'][] {
  const { day, hour } = localStartOf(checkIn);
  const startMs = Date.parse(checkIn.startAt);
  const endMs = Date.parse(checkIn.endAt);

  return readerIdsOf(checkIn).map((memberId) => ({
    id: checkIn.id,
    memberId,
    bookId: checkIn.bookId ?? null,
    sittingId: checkIn.sittingId ?? checkIn.id,
    day,
    hour,
    startMs,
    endMs,
    durationMin: checkIn.durationMin,
    mode: checkIn.mode ?? null,
    readToEnd: checkIn.readToEnd ? 1 : 0,
    pageFrom: checkIn.pageFrom ?? null,
    pageTo: checkIn.pageTo ?? null,
    rating: checkIn.rating ?? null,
  }));
}

function bookRow(book: Book): IndexTables['books'] {
  return {
    id: book.id,
    title: book.title,
    author: book.author ?? null,
    isbn: book.isbn ?? null,
    coverImageKey: book.coverImageKey ?? null,
    totalPages: book.totalPages ?? null,
    tags: JSON.stringify(book.tags),
    titleAuthorKey: titleAuthorKey(book),
    searchKey: searchKeyOfAll([book.title, book.author, ...book.tags]),
  };
}

function shelfEntryRow({ id, memberId, bookId, status, createdAt }: ShelfEntry): IndexTables['shelfEntries'] {
  return { id, memberId, bookId, status, addedMs: Date.parse(createdAt) };
}

function excerptRow(excerpt: Excerpt): IndexTables['excerpts'] {
  return {
    id: excerpt.id,
    memberId: excerpt.memberId,
    bookId: excerpt.bookId ?? null,
    photoKey: excerpt.photoKey ?? null,
    createdMs: Date.parse(excerpt.createdAt),
    searchKey: searchKeyOfAll([excerpt.text, excerpt.note]),
  };
}

/** The server checks no field of a type that it doesn't know, so a key in one could be any text. */
function photoUseRows(document: SyncedDocument): IndexTables['photoUses'][] {
  const keys = photoKeysOf(document).filter((key) => photoKeySchema.safeParse(key).success);
  return keys.map((key) => ({ id: document.id, key }));
}

/** A search key holds no line break, so a search never matches across two of the texts. */
function searchKeyOfAll(texts: (string | null | undefined)[]): string {
  return texts.map((text) => searchKey(text ?? '')).join('\n');
}
