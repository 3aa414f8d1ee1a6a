import { z } from 'zod';
import { defineSetting, type Setting } from './settings.ts';
import type { Writer } from './writer.ts';

/** A half-written form. `openedWith` is kept too, so that a restored form still knows which fields were changed. */
export type Draft<Values> = { openedWith: Values; values: Values };

export function draftSetting<Values>(draftKey: string): Setting<Draft<Values> | null> {
  return defineSetting(`draft:${draftKey}`, z.custom<Draft<Values> | null>(), null);
}

/** Call this in the transaction that saves a form, so that a kill just after it leaves nothing to be saved twice. */
export function forgetDraft(writer: Writer, draftKey: string): Promise<void> {
  return writer.saveSetting(draftSetting(draftKey), null);
}

/** Each member has one draft of a new check-in, and one of each that is being edited. */
export function checkInDraftKey(memberId: string, checkInId: string = 'new'): string {
  return `check-in:${checkInId}:${memberId}`;
}
