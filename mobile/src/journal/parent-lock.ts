import { z } from 'zod';
import type { Dialogs } from '../ports/controls.ts';
import { useServices } from '../services.ts';
import { defineSetting, readSetting } from '../store/settings.ts';
import { useSessionState } from './session.ts';

export const IS_PARENT_LOCK_ON = defineSetting('isParentLockOn', z.boolean(), false);

/** The one guard for what a child should not do alone. It resolves to whether to go ahead. */
export function useParentLock(): (reason: string) => Promise<boolean> {
  const { parentLock } = useServices();
  // Not useStore, because Delete account is outside the family layout.
  const session = useSessionState();

  return async (reason) => {
    const isOn = session.stage === 'in-family' && (await readSetting(session.journal.store.db, IS_PARENT_LOCK_ON));
    if (!isOn) return true;

    // Removing the phone's passcode takes the passcode, so "unavailable" is a parent's doing and must not shut them out.
    return (await parentLock.unlock(reason)) !== 'refused';
  };
}

/** Asks a question before a delete, behind the parent lock. */
export function useConfirmDelete(): Dialogs['ask'] {
  const { dialogs } = useServices();
  const askParent = useParentLock();

  return async (question) => ((await askParent('Unlock to delete')) ? dialogs.ask(question) : undefined);
}
