import { shelfEntryId, type Book, type DocumentOf, type DocumentType } from '@journal/domain/documents';
import type { Db } from '../db/database.ts';
import { selectJournal, typeInBatches } from '../journal/read-journal.ts';

/** Turns the ids in a document into what the app shows for them. */
export interface Names {
  /** Deleted members are left out. */
  members: (memberIds: string[]) => string;
  /** The book, if one of these members has it on their shelf. */
  book: (bookId: string | null | undefined, memberIds: string[]) => Book | undefined;
}

export async function loadNames(db: Db, familyId: string): Promise<Names> {
  const members = await loadById(db, familyId, 'member');
  const books = await loadById(db, familyId, 'book');
  const entries = await selectJournal(db, familyId).select('id').where('type', '=', 'shelfEntry').execute();
  const entryIds = new Set(entries.map((entry) => entry.id));

  return {
    members: (memberIds) => memberIds.flatMap((id) => members.get(id)?.name ?? []).join(', '),
    book: (bookId, memberIds) =>
      bookId && memberIds.some((id) => entryIds.has(shelfEntryId(id, bookId))) ? books.get(bookId) : undefined,
  };
}

async function loadById<T extends DocumentType>(
  db: Db,
  familyId: string,
  type: T,
): Promise<Map<string, DocumentOf<T>>> {
  const byId = new Map<string, DocumentOf<T>>();
  for await (const batch of typeInBatches(db, familyId, type)) {
    for (const document of batch) byId.set(document.id, document);
  }
  return byId;
}
