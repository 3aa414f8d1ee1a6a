import type { Dialogs } from '../../mobile/src/ports/controls.ts';
import type { ParentLock } from '../../mobile/src/ports/parent-lock.ts';
import type { PermissionName } from '../../mobile/src/ports/permissions.ts';
import { testPermissions, type TestPermissions } from '../../mobile/test/stand-ins/permissions.ts';
import { confirmInSheet, showSystemSheet } from './system-sheet.ts';

const PURPOSES: Record<PermissionName, string> = {
  camera: 'use the camera',
  notifications: 'send notifications',
  'add-to-photos': 'add to your photos',
};

export const browserDialogs: Dialogs = {
  ask: ({ choices, ...question }) => showSystemSheet({ ...question, buttons: choices }),
};

/** A reload forgets the answers, so that a denial is easy to try. */
export function browserPermissions(): TestPermissions {
  const permissions = testPermissions((name) =>
    confirmInSheet('Allow', { title: `Reading Journal would like to ${PURPOSES[name]}`, cancelLabel: 'Deny' }),
  );

  return {
    ...permissions,
    async openSettings() {
      if (!(await confirmInSheet('Allow everything', { title: 'Settings' }))) return;
      for (const name of new Set(permissions.requested)) permissions.set(name, true);
    },
  };
}

export const browserParentLock: ParentLock = {
  isAvailable: () => Promise.resolve(true),
  async unlock(reason) {
    return (await confirmInSheet('Unlock', { title: 'Face ID or passcode', message: reason })) ? 'unlocked' : 'refused';
  },
};
