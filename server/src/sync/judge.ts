import type { Verdict } from '@journal/domain/api/sync';
import { isLive } from '@journal/domain/documents';
import { envelopeSchema, type SyncedDocument } from '@journal/domain/sync/envelope';
import { mergeDocuments } from '@journal/domain/sync/merge';
import { problemWithDocument, syncedDocumentSchema } from '@journal/domain/sync/validate';
import { isEqual } from 'es-toolkit';
import type { FamilyRow } from '../families/family.ts';
import { isStorable } from './storable.ts';

/** Some twenty times what ten heavy years come to. */
export const JOURNAL_LIMIT_MB = 200;

/** Each is mailed from a queue that all families share, through the account that also sends sign-in codes. */
const FEEDBACK_PER_FAMILY = 100;

const UNSTORABLE = 'This entry holds something that cannot be stored.';

const identifiedSchema = envelopeSchema.pick({ id: true });

type Outcome = { merged: SyncedDocument } | { reason: string };

type Judgement = {
  verdicts: Verdict[];
  /** What must be stored. */
  changed: SyncedDocument[];
  newFeedbackIds: string[];
};

export function idOf(pushed: unknown): string | undefined {
  return identifiedSchema.safeParse(pushed).data?.id;
}

/** A document sent twice is merged twice. `feedbackCount` is how much feedback the family has sent before. */
export function judgePush(
  pushed: unknown[],
  stored: ReadonlyMap<string, SyncedDocument>,
  family: FamilyRow,
  feedbackCount: number,
): Judgement {
  const changed = new Map<string, SyncedDocument>();
  const newFeedbackIds: string[] = [];

  const verdicts = pushed.map((candidate): Verdict => {
    const id = idOf(candidate) ?? '';
    const current = changed.get(id) ?? stored.get(id);
    const refuse = (reason: string): Verdict => ({ status: 'refused', reason, serverCopy: stored.get(id) ?? null });

    const outcome = judge(candidate, current, family);
    if ('reason' in outcome) return refuse(outcome.reason);

    if (!current && isLive(outcome.merged, 'feedback')) {
      const hasRoom = feedbackCount + newFeedbackIds.length < FEEDBACK_PER_FAMILY;
      if (!hasRoom) return refuse(`A family can send up to ${FEEDBACK_PER_FAMILY} messages of feedback.`);
      newFeedbackIds.push(outcome.merged.id);
    }

    if (!isEqual(outcome.merged, current)) changed.set(outcome.merged.id, outcome.merged);
    return { status: 'accepted' };
  });

  return { verdicts, changed: [...changed.values()], newFeedbackIds };
}

function judge(candidate: unknown, current: SyncedDocument | undefined, family: FamilyRow): Outcome {
  if (!isStorable(candidate)) return { reason: UNSTORABLE };

  const { data: incoming } = syncedDocumentSchema.safeParse(candidate);
  if (!incoming) return { reason: 'This entry is damaged.' };
  if (current && isEqual(incoming, current)) return { merged: current };
  if (current && current.type !== incoming.type) return { reason: 'Another kind of entry already has this id.' };

  const problem = problemWithDocument(incoming, family.id);
  if (problem) return { reason: problem };

  const merged = current ? mergeDocuments(current, incoming) : incoming;
  if (current && !isStorable(merged)) return { reason: UNSTORABLE };

  const problemOnceMerged = current && problemWithDocument(merged, family.id);
  if (problemOnceMerged) return { reason: problemOnceMerged };

  const isFull = family.journalBytes >= JOURNAL_LIMIT_MB * 1024 ** 2;
  if (isFull && JSON.stringify(merged).length > JSON.stringify(current ?? {}).length) {
    return { reason: `A family’s journal can hold up to ${JOURNAL_LIMIT_MB} MB of text.` };
  }
  return { merged };
}
