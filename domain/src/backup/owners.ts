import { isLive } from '../documents.ts';
import { readerIdsOf } from '../readers.ts';
import type { SyncedDocument } from '../sync/envelope.ts';

/**
 * The members whose document this is, or undefined if it is the whole family's. Once none of them is left, no phone
 * shows it, and backups and exports leave it out.
 */
export function ownerIdsOf(document: SyncedDocument): string[] | undefined {
  if (isLive(document, 'checkin')) return readerIdsOf(document);
  return typeof document.memberId === 'string' ? [document.memberId] : undefined;
}
