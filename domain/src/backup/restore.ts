import { isLive } from '../documents.ts';
import { addingReaders, readerIdsOf } from '../readers.ts';
import { editDocument, putDocument } from '../sync/changes.ts';
import { fieldsOf, type SyncedDocument } from '../sync/envelope.ts';
import { ownerIdsOf } from './owners.ts';

/** The family's journal before the restore. */
export type Today = {
  /** By id. It need hold only the documents that are being restored. */
  documents: ReadonlyMap<string, SyncedDocument>;
  deletedMemberIds: ReadonlySet<string>;
};

export type RestorePlan = {
  writes: SyncedDocument[];
  /** What the user sees come back. Deleting a member only hides what is theirs, so that returns without a write. */
  returning: SyncedDocument[];
};

/**
 * A restore only adds: what is missing or deleted comes back, and so does a reader removed from a check-in. Whatever
 * was added or edited since stays. A backup can be planned in any number of parts.
 */
export function planRestore(backedUp: SyncedDocument[], today: Today, nowMs: number): RestorePlan {
  const writes: SyncedDocument[] = [];
  const returning: SyncedDocument[] = [];

  for (const saved of backedUp) {
    const current = today.documents.get(saved.id);
    const restored = restoreDocument(saved, current, nowMs);
    const wasHidden = ownerIdsOf(saved)?.every((memberId) => today.deletedMemberIds.has(memberId));

    if (restored !== current) writes.push(restored);
    if (restored !== current || wasHidden) returning.push(restored);
  }
  return { writes, returning };
}

/** Gives `current` itself when there is nothing to bring back. */
function restoreDocument(saved: SyncedDocument, current: SyncedDocument | undefined, nowMs: number): SyncedDocument {
  if (!current) return saved;
  if (current.deleted) return putDocument(current, saved, fieldsOf(saved), nowMs);
  if (isLive(saved, 'checkin')) return editDocument(current, addingReaders(readerIdsOf(saved)), nowMs);
  return current;
}
