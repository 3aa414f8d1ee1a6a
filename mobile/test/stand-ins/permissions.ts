import type { PermissionName, Permissions } from '../../src/ports/permissions.ts';

export type TestPermissions = Permissions & {
  /** As if the user had chosen this in Settings and come back to the app. */
  set: (name: PermissionName, isGranted: boolean) => void;
  isGranted: (name: PermissionName) => boolean;
  /** What the app has asked for, in order. */
  requested: PermissionName[];
  timesSettingsOpened: () => number;
};

/** Unless it is handed another `prompt`, the user allows whatever has not been `set`. */
export function testPermissions(
  prompt: (name: PermissionName) => Promise<boolean> = () => Promise.resolve(true),
): TestPermissions {
  const answers = new Map<PermissionName, boolean>();
  const watchers = new Map<(isGranted: boolean) => void, PermissionName>();
  const requested: PermissionName[] = [];
  let timesSettingsOpened = 0;

  return {
    async request(name) {
      requested.push(name);
      const isGranted = answers.get(name) ?? (await prompt(name));
      answers.set(name, isGranted);
      return isGranted;
    },
    watch(name, listener) {
      watchers.set(listener, name);
      return () => watchers.delete(listener);
    },
    async openSettings() {
      timesSettingsOpened += 1;
    },
    set(name, isGranted) {
      answers.set(name, isGranted);
      for (const [listener, watched] of watchers) if (watched === name) listener(isGranted);
    },
    isGranted: (name) => answers.get(name) ?? false,
    requested,
    timesSettingsOpened: () => timesSettingsOpened,
  };
}
