/** `unavailable` means that the phone has no passcode (any more), so there is nothing to ask for. */
export type UnlockOutcome = 'unlocked' | 'refused' | 'unavailable';

/** The phone's own Face ID, fingerprint or passcode. */
export type ParentLock = {
  isAvailable: () => Promise<boolean>;
  /** `reason` is shown in the system's prompt, during which the app may count as being in the background. */
  unlock: (reason: string) => Promise<UnlockOutcome>;
};
