import { noop } from 'es-toolkit';
import { deviceClock } from '../../mobile/src/device/clock.ts';
import { deviceDatabases } from '../../mobile/src/device/databases.ts';
import type { Services } from '../../mobile/src/services.ts';
import { BrowserDateTimePicker } from './date-time-picker.ts';
import { browserLocale } from './locale.ts';
import { browserNetwork } from './network.ts';
import { devServerUrl } from './server-url.ts';
import { showSystemSheet } from './system-sheet.ts';

/** The phone's own adapters where they work in a browser, and small stand-ins for the rest. */
export function browserServices(): Services {
  return {
    serverUrl: devServerUrl(location.hostname),
    appVersion: 'preview',
    clock: deviceClock,
    locale: browserLocale,
    newId: () => crypto.randomUUID(),
    network: browserNetwork,
    databases: deviceDatabases,
    secureStore: {
      get: (key) => Promise.resolve(localStorage.getItem(key)),
      set: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
      remove: (key) => Promise.resolve(localStorage.removeItem(key)),
    },
    dialogs: { ask: ({ choices, ...question }) => showSystemSheet({ ...question, buttons: choices }) },
    DateTimePicker: BrowserDateTimePicker,
    haptics: { selected: noop, saved: noop, celebrated: noop, failed: noop },
    monitor: { report: (area, error) => console.warn(area, error) },
  };
}
