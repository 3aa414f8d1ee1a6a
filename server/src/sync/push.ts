import type { PushReply, PushRequest } from '@journal/domain/api/sync';
import { compact, isPlainObject } from 'es-toolkit';
import type { Context } from '../context.ts';
import { lockFamilyOf, type Caller } from '../families/access.ts';
import { countFeedback, queueFeedbackMail } from '../feedback/mail-feedback.ts';
import { ApiError } from '../http/api-error.ts';
import { commit } from './commit.ts';
import { findDocuments, storedBytesOf } from './find-documents.ts';
import { idOf, judgePush } from './judge.ts';
import { hasCommits, unknownCommit } from './seen-commits.ts';

/** However small a push is, its documents' stored copies are loaded. 500 of the longest excerpts come to 14 MB. */
const STORED_LIMIT_MB = 16;

export function push(context: Context, caller: Caller, { seenCommits, documents }: PushRequest): Promise<PushReply> {
  const ids = compact(documents.map(idOf));
  const hasFeedback = documents.some((document) => isPlainObject(document) && document.type === 'feedback');

  return context.db.transaction().execute(async (trx) => {
    const family = await lockFamilyOf(trx, caller);

    const { hasSeenCommits, storedBytes } = await trx
      .selectNoFrom([
        hasCommits(family.id, seenCommits).as('hasSeenCommits'),
        storedBytesOf(family.id, ids).as('storedBytes'),
      ])
      .executeTakeFirstOrThrow();
    if (!hasSeenCommits) throw unknownCommit();
    if (storedBytes > STORED_LIMIT_MB * 1024 ** 2) {
      throw new ApiError('too-large', `A phone can change up to ${STORED_LIMIT_MB} MB of entries at once.`);
    }

    const stored = await findDocuments(trx, family.id, ids);
    const feedbackCount = hasFeedback ? await countFeedback(trx, family.id) : 0;
    const { verdicts, changed, newFeedbackIds } = judgePush(documents, stored, family, feedbackCount);

    for (const documentId of newFeedbackIds) await queueFeedbackMail(context, trx, { ...caller, documentId });

    const token = changed.length > 0 ? await commit(trx, family, changed) : family.headCommit;
    return { verdicts, commit: token, serverTimeMs: context.clock.nowMs() };
  });
}
