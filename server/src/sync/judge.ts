import type { Verdict } from '@journal/domain/api/sync';
import { envelopeSchema, type SyncedDocument } from '@journal/domain/sync/envelope';
import { mergeDocuments } from '@journal/domain/sync/merge';
import { problemWithDocument, syncedDocumentSchema } from '@journal/domain/sync/validate';
import { isEqual } from 'es-toolkit';
import type { FamilyRow } from '../families/family.ts';
import { isStorable } from './storable.ts';

/** Some twenty times what ten heavy years come to. It bounds the memory that a restore takes. */
export const JOURNAL_LIMIT_MB = 200;

const identifiedSchema = envelopeSchema.pick({ id: true });

type Outcome = { merged: SyncedDocument } | { reason: string };

export function idOf(pushed: unknown): string | undefined {
  return identifiedSchema.safeParse(pushed).data?.id;
}

/** A verdict on each pushed document, and what must be stored. A document sent twice is merged twice. */
export function judgePush(
  pushed: unknown[],
  stored: ReadonlyMap<string, SyncedDocument>,
  family: FamilyRow,
): { verdicts: Verdict[]; changed: SyncedDocument[] } {
  const changed = new Map<string, SyncedDocument>();

  const verdicts = pushed.map((candidate): Verdict => {
    const id = idOf(candidate);
    const current = id === undefined ? undefined : (changed.get(id) ?? stored.get(id));

    const outcome = judge(candidate, current, family);
    if ('reason' in outcome) return { status: 'refused', reason: outcome.reason, serverCopy: current ?? null };

    if (!isEqual(outcome.merged, current)) changed.set(outcome.merged.id, outcome.merged);
    return { status: 'accepted' };
  });

  return { verdicts, changed: [...changed.values()] };
}

function judge(candidate: unknown, current: SyncedDocument | undefined, family: FamilyRow): Outcome {
  if (!isStorable(candidate)) return { reason: 'This entry holds something that cannot be stored.' };

  const { data: incoming } = syncedDocumentSchema.safeParse(candidate);
  if (!incoming) return { reason: 'This entry is damaged.' };
  if (current && isEqual(incoming, current)) return { merged: current };
  if (current && current.type !== incoming.type) return { reason: 'Another kind of entry already has this id.' };

  const problem = problemWithDocument(incoming, family.id);
  if (problem) return { reason: problem };

  const merged = current ? mergeDocuments(current, incoming) : incoming;
  const problemOnceMerged = current && problemWithDocument(merged, family.id);
  if (problemOnceMerged) return { reason: problemOnceMerged };

  const isFull = family.journalBytes >= JOURNAL_LIMIT_MB * 1024 ** 2;
  if (isFull && JSON.stringify(merged).length > JSON.stringify(current ?? {}).length) {
    return { reason: `A family’s journal can hold up to ${JOURNAL_LIMIT_MB} MB of text.` };
  }
  return { merged };
}
