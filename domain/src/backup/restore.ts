import type { RestoreSummary } from '../api/backups.ts';
import { isLive } from '../documents.ts';
import { addingReaders, readerIdsOf } from '../readers.ts';
import { editDocument, putDocument } from '../sync/changes.ts';
import { fieldsOf, type SyncedDocument } from '../sync/envelope.ts';
import { ownerIdsOf } from './owners.ts';

type Journal = ReadonlyMap<string, SyncedDocument>;

export interface RestorePlan {
  writes: SyncedDocument[];
  summary: RestoreSummary;
}

/**
 * A restore only adds: what is missing or deleted comes back, and so does a reader removed from a check-in. Whatever
 * was added or edited since stays. `journal` has today's copy of each document in the backup, by id.
 */
export function planRestore(backedUp: SyncedDocument[], journal: Journal, nowMs: number): RestorePlan {
  const writes: SyncedDocument[] = [];
  const returning: SyncedDocument[] = [];

  for (const saved of backedUp) {
    const current = journal.get(saved.id);
    const restored = restoreDocument(saved, current, nowMs);

    if (restored !== current) writes.push(restored);
    if (restored !== current || returnsWithItsMember(saved, journal)) returning.push(restored);
  }
  return { writes, summary: summarize(returning) };
}

/** Gives `current` itself when there is nothing to bring back. */
function restoreDocument(saved: SyncedDocument, current: SyncedDocument | undefined, nowMs: number): SyncedDocument {
  if (!current) return saved;
  if (current.deleted) return putDocument(current, saved, fieldsOf(saved), nowMs);
  if (isLive(saved, 'checkin')) return editDocument(current, addingReaders(readerIdsOf(saved)), nowMs);
  return current;
}

/** Deleting a member only hides what is theirs, so it needs no write. To the user it comes back all the same. */
function returnsWithItsMember(saved: SyncedDocument, journal: Journal): boolean {
  return ownerIdsOf(saved)?.every((memberId) => journal.get(memberId)?.deleted) ?? false;
}

function summarize(returning: SyncedDocument[]): RestoreSummary {
  const summary = { members: 0, checkIns: 0, excerpts: 0, plans: 0, others: 0 };
  const bookIds = new Set<string>();

  for (const document of returning) {
    if (isLive(document, 'shelfEntry')) bookIds.add(document.bookId);
    else if (document.type === 'book') bookIds.add(document.id);
    else if (document.type === 'member') summary.members += 1;
    else if (document.type === 'checkin') summary.checkIns += 1;
    else if (document.type === 'excerpt') summary.excerpts += 1;
    else if (document.type === 'plan') summary.plans += 1;
    else summary.others += 1;
  }
  return { ...summary, books: bookIds.size };
}
