import type { Day } from '@journal/domain/days';
import type { ReadingMode, ShelfStatus } from '@journal/domain/documents';
import type { Kysely } from 'kysely';

export type Database = Kysely<Tables>;

export type Tables = IndexTables & {
  /** The journal itself: every document as JSON, tombstones and unknown types included. */
  documents: { id: string; type: string; body: string };
  /** Documents that the server has not accepted yet. One with a `refusal` waits for the user. */
  outbox: { id: string; refusal: string | null; serverCopy: string | null };
  /** Photos that the server does not have yet. One with a `refusal` waits for the user. */
  photoUploads: { key: string; failures: number; refusal: string | null };
  /** What only this phone knows, as JSON. */
  settings: { key: string; value: string };
};

/** Derived from live documents, in the transaction that writes them, so that screens query and never parse. */
export type IndexTables = {
  /** Each reader's mirror of a check-in. `id` is the check-in's. */
  readings: {
    id: string;
    memberId: string;
    bookId: string | null;
    /** The check-in's own id when it was logged alone. */
    sittingId: string;
    day: Day;
    hour: number;
    startMs: number;
    endMs: number;
    durationMin: number;
    mode: ReadingMode | null;
    readToEnd: 0 | 1;
    pageFrom: number | null;
    pageTo: number | null;
    rating: number | null;
  };
  books: {
    id: string;
    title: string;
    author: string | null;
    isbn: string | null;
    coverImageKey: string | null;
    totalPages: number | null;
    /** A JSON array. */
    tags: string;
    titleAuthorKey: string;
    searchKey: string;
  };
  shelfEntries: { id: string; memberId: string; bookId: string; status: ShelfStatus; addedMs: number };
  excerpts: {
    id: string;
    memberId: string;
    bookId: string | null;
    photoKey: string | null;
    createdMs: number;
    searchKey: string;
  };
  /** The photos that each document names. */
  photoUses: { id: string; key: string };
};
