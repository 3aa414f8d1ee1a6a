import type { PushReply, PushRequest } from '@journal/domain/api/sync';
import { isLive } from '@journal/domain/documents';
import { compact } from 'es-toolkit';
import type { Context } from '../context.ts';
import { lockFamilyOf, type Caller } from '../families/access.ts';
import { queueFeedbackMail } from '../feedback/mail-feedback.ts';
import { commit } from './commit.ts';
import { findDocuments } from './find-documents.ts';
import { idOf, judgePush } from './judge.ts';
import { hasCommits, unknownCommit } from './seen-commits.ts';

export function push(context: Context, caller: Caller, { seenCommits, documents }: PushRequest): Promise<PushReply> {
  return context.db.transaction().execute(async (trx) => {
    const family = await lockFamilyOf(trx, caller);

    const seen = await trx.selectNoFrom(hasCommits(family.id, seenCommits).as('isKnown')).executeTakeFirstOrThrow();
    if (!seen.isKnown) throw unknownCommit();

    const stored = await findDocuments(trx, family.id, compact(documents.map(idOf)));
    const { verdicts, changed } = judgePush(documents, stored, family);

    const newFeedback = changed.filter((document) => isLive(document, 'feedback') && !stored.has(document.id));
    for (const { id } of newFeedback) await queueFeedbackMail(context, trx, { ...caller, documentId: id });

    const token = changed.length > 0 ? await commit(trx, family, changed) : family.headCommit;
    return { verdicts, commit: token, serverTimeMs: context.clock.nowMs() };
  });
}
