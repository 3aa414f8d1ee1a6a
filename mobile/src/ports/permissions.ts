/** Picking a photo or a file needs no permission: the system's picker hands over only what was chosen. */
export type PermissionName = 'camera' | 'notifications' | 'add-to-photos';

export type Permissions = {
  /** Call it at the moment of use. It shows the system's prompt if that may still be shown. True when granted. */
  request: (name: PermissionName) => Promise<boolean>;
  /** Checks again, with no prompt, each time the user returns to the app. Returns the way to stop. */
  watch: (name: PermissionName, listener: (isGranted: boolean) => void) => () => void;
  /** Opens this app's page in the phone's Settings. */
  openSettings: () => Promise<void>;
};
