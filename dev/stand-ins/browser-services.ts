import { noop } from 'es-toolkit/function';
import { deviceClock } from '../../mobile/src/device/clock/clock.ts';
import { deviceDatabases } from '../../mobile/src/device/databases.ts';
import type { Services } from '../../mobile/src/services.ts';
import { BrowserCamera } from './camera.tsx';
import { BrowserDateTimePicker } from './date-time-picker.ts';
import { devPurchases } from './dev-purchases.ts';
import { browserFiles } from './files.ts';
import { browserLocale } from './locale.ts';
import { browserNetwork } from './network.ts';
import { browserPhotoFiles } from './photo-files.ts';
import { browserPhotoPicker } from './pickers.ts';
import { browserDialogs, browserParentLock, browserPermissions } from './prompts.ts';
import { browserReminders } from './reminders.ts';
import { browserTextRecognition } from './sample-photos.ts';
import { devServerUrl } from './server-url.ts';
import { browserPrinting, browserSharing } from './sharing.ts';

/** The phone's own adapters where they work in a browser, and small stand-ins for the rest. */
export async function browserServices(): Promise<Services> {
  const server = { serverUrl: devServerUrl(location.hostname), network: browserNetwork };
  const clock = deviceClock();
  const newId = (): string => crypto.randomUUID();
  const permissions = browserPermissions();

  return {
    ...server,
    appVersion: 'preview',
    clock,
    locale: browserLocale,
    newId,
    monitor: {
      report: (area, error) => console.warn(area, error),
      isEnabled: () => localStorage.getItem('error-reports') !== 'off',
      setEnabled: (isEnabled) => localStorage.setItem('error-reports', isEnabled ? 'on' : 'off'),
    },

    databases: deviceDatabases,
    secureStore: {
      get: (key) => Promise.resolve(localStorage.getItem(key)),
      set: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
      remove: (key) => Promise.resolve(localStorage.removeItem(key)),
    },
    photoFiles: await browserPhotoFiles(server),
    files: browserFiles(server),

    dialogs: browserDialogs,
    DateTimePicker: BrowserDateTimePicker,
    haptics: { selected: noop, saved: noop, celebrated: noop, failed: noop },

    permissions,
    Camera: BrowserCamera,
    photoPicker: browserPhotoPicker,
    textRecognition: browserTextRecognition,
    reminders: browserReminders(clock, permissions),
    parentLock: browserParentLock,
    purchases: devPurchases({ clock, newId, dialogs: browserDialogs }),
    sharing: browserSharing(permissions),
    printing: browserPrinting,
  };
}
