export type MonitorArea = 'screen' | 'store' | 'sync' | 'recognition' | 'photos' | 'purchases' | 'device';

/** Crash and error reports. No user content leaves the phone in them, whatever an error's message quotes. */
export type Monitor = {
  /** Never throws. */
  report: (area: MonitorArea, error: unknown) => void;
  isEnabled: () => boolean;
  /** This phone's choice, whoever is signed in. It holds at once and in later launches, for native crashes too. */
  setEnabled: (isEnabled: boolean) => void;
};
