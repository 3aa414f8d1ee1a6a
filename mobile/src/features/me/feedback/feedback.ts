import type { Feedback } from '@journal/domain/documents';
import { orderBy } from 'es-toolkit/array';
import { listDocuments } from '../../../store/documents.ts';
import type { Database } from '../../../store/tables.ts';
import type { Writer } from '../../../store/writer.ts';

export type FeedbackWithState = Feedback & { state: 'queued' | 'refused' | 'sent' };

/** Sync takes it to the server, which mails it to the operator once. */
export function saveFeedback(writer: Writer, text: string, appVersion: string): Promise<void> {
  return writer.put('feedback', [{ id: writer.newId(), fields: { text, appVersion, sentAt: writer.nowIso } }]);
}

/** The newest comes first. */
export async function listFeedback(db: Database): Promise<FeedbackWithState[]> {
  const all = orderBy(await listDocuments(db, 'feedback'), ['sentAt'], ['desc']);
  const ids = all.map(({ id }) => id);
  const inOutbox = await db.selectFrom('outbox').select(['id', 'refusal']).where('id', 'in', ids).execute();

  const unsent = new Map(inOutbox.map(({ id, refusal }) => [id, refusal === null ? 'queued' : 'refused'] as const));
  return all.map((feedback) => ({ ...feedback, state: unsent.get(feedback.id) ?? 'sent' }));
}
