import { findDocument } from '../../../store/documents.ts';
import { readSetting } from '../../../store/settings.ts';
import { RUNNING_TIMER } from '../../../store/timer.ts';
import type { Writer } from '../../../store/writer.ts';

/** A phone has one timer. One that runs or waits to be saved is left alone, unless its member has been deleted. */
export async function startTimer(writer: Writer, memberId: string): Promise<void> {
  const timer = await readSetting(writer.db, RUNNING_TIMER);
  if (timer && (await findDocument(writer.db, 'member', timer.memberId))) return;

  await writer.saveSetting(RUNNING_TIMER, { memberId, startMs: Date.parse(writer.nowIso) });
}

/** For when the member's timed reading has been saved or discarded. */
export async function clearStoppedTimer(writer: Writer, memberId: string): Promise<void> {
  const timer = await readSetting(writer.db, RUNNING_TIMER);
  if (timer?.memberId === memberId && timer.stoppedMs !== undefined) await writer.saveSetting(RUNNING_TIMER, null);
}
