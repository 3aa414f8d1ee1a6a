import { ownerIdsOf } from '@journal/domain/backup/owners';
import { isLive, shelfEntryId, type Book, type DocumentOf } from '@journal/domain/documents';
import type { SyncedDocument } from '@journal/domain/sync/envelope';
import { uniq } from 'es-toolkit';
import type { Db } from '../db/database.ts';
import { typeInBatches } from '../journal/read-journal.ts';
import { findDocuments } from '../sync/find-documents.ts';

/** What the app shows for the ids in a document. */
export type Names = {
  /** Deleted members are left out. */
  readers: string;
  /** The book, if one of them has it on their shelf. */
  book: Book | undefined;
};

export async function* namedInBatches<T extends 'shelfEntry' | 'checkin' | 'excerpt'>(
  db: Db,
  familyId: string,
  type: T,
): AsyncGenerator<(DocumentOf<T> & Names)[]> {
  for await (const batch of typeInBatches(db, familyId, type)) {
    const related = await findDocuments(db, familyId, uniq(batch.flatMap(relatedIdsOf)));
    yield batch.map((document) => ({ ...document, ...namesFor(document, related) }));
  }
}

function relatedIdsOf(document: SyncedDocument): string[] {
  const { bookId } = document;
  const memberIds = ownerIdsOf(document) ?? [];
  if (typeof bookId !== 'string') return memberIds;
  return [...memberIds, bookId, ...memberIds.map((memberId) => shelfEntryId(memberId, bookId))];
}

function namesFor(document: SyncedDocument, related: ReadonlyMap<string, SyncedDocument>): Names {
  const members = (ownerIdsOf(document) ?? []).map((id) => related.get(id)).filter((found) => isLive(found, 'member'));
  const readers = members.map((member) => member.name).join(', ');

  const book = typeof document.bookId === 'string' ? related.get(document.bookId) : undefined;
  if (!isLive(book, 'book')) return { readers, book: undefined };

  const isShelved = members.some((member) => isLive(related.get(shelfEntryId(member.id, book.id)), 'shelfEntry'));
  return { readers, book: isShelved ? book : undefined };
}
