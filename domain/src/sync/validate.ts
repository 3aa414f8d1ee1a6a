import { z } from 'zod';
import { badgeId, DOCUMENT_SCHEMAS, isLive, shelfEntryId } from '../documents.ts';
import { LIMITS } from '../limits.ts';
import { photoKeysOf } from '../photo-key.ts';
import { readerIdsOf } from '../readers.ts';
import { plural } from '../text.ts';
import { envelopeSchema, fieldsOf, type SyncedDocument } from './envelope.ts';

export const syncedDocumentSchema = envelopeSchema.loose();

const schemasByType = new Map<string, z.ZodType>(Object.entries(DOCUMENT_SCHEMAS));
const readerIdsSchema = z.array(z.uuid());

/** Why a family's journal cannot hold this document, in words for the user. Unknown types and fields pass. */
export function problemWithDocument(document: SyncedDocument, familyId: string): string | undefined {
  if (document.familyId !== familyId) return 'This entry belongs to another family.';
  if (JSON.stringify(document).length > LIMITS.documentChars) {
    return `An entry can hold up to ${plural(LIMITS.documentChars, 'character')}.`;
  }
  if (document.deleted) {
    return Object.keys(fieldsOf(document)).length > 0 ? 'A deleted entry cannot hold anything.' : undefined;
  }

  return problemWithFields(document) ?? problemWithReferences(document);
}

function problemWithFields(document: SyncedDocument): string | undefined {
  const parsed = schemasByType.get(document.type)?.safeParse(document, {
    error: (issue) => `Its "${String(issue.path?.[0])}" is not valid.`,
  });
  return parsed?.error?.issues[0]?.message;
}

function problemWithReferences(document: SyncedDocument): string | undefined {
  if (photoKeysOf(document).some((key) => !key.startsWith(`families/${document.familyId}/`))) {
    return 'Its photo belongs to another family.';
  }
  if (isLive(document, 'checkin') && !readerIdsSchema.safeParse(readerIdsOf(document)).success) {
    return 'One of its readers is not valid.';
  }
  if (isLive(document, 'shelfEntry') && document.id !== shelfEntryId(document.memberId, document.bookId)) {
    return 'Its id does not match its member and book.';
  }
  if (isLive(document, 'badge') && document.id !== badgeId(document.memberId, document.code)) {
    return 'Its id does not match its member and badge.';
  }
  return undefined;
}
