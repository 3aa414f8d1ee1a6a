import { randomUUID } from 'node:crypto';
import type { Locale } from '../../src/ports/clock.ts';
import type { Network } from '../../src/ports/network.ts';
import type { Services } from '../../src/services.ts';
import { testCamera } from './camera.tsx';
import { testClock } from './clock.ts';
import { testDatabases } from './databases.ts';
import { TestDateTimePicker } from './date-time-picker.tsx';
import { testDialogs } from './dialogs.ts';
import { fakePurchases } from './fake-purchases.ts';
import { testFiles } from './files.ts';
import { testHaptics } from './haptics.ts';
import { testMonitor } from './monitor.ts';
import { testNetwork } from './network.ts';
import { testParentLock } from './parent-lock.ts';
import { testPermissions } from './permissions.ts';
import { testPhotoFiles } from './photo-files.ts';
import { testPhotoPicker } from './photo-picker.ts';
import { testReminders } from './reminders.ts';
import { testSecureStore } from './secure-store.ts';
import { testPrinting, testSharing } from './sharing.ts';
import { testTextRecognition } from './text-recognition.ts';

export type TestServices = ReturnType<typeof testServices>;
export type TestServicesOptions = { serverUrl?: string; fetch?: Network['fetch']; locale?: Partial<Locale> };

const BRITISH: Locale = { tag: 'en-GB', language: 'en', firstWeekday: 1, uses24HourClock: true };

/** One phone. To restart the app on it, render the app again with the same services. */
export function testServices(options: TestServicesOptions = {}) {
  const serverUrl = options.serverUrl ?? 'https://journal.invalid';
  const locale = { ...BRITISH, ...options.locale };
  const newId = (): string => randomUUID();
  const clock = testClock();
  const network = testNetwork(options.fetch);
  const permissions = testPermissions();
  const camera = testCamera();

  const services = {
    serverUrl,
    appVersion: '1.0.0 (1)',
    clock,
    locale: () => locale,
    newId,
    network,
    monitor: testMonitor(),

    databases: testDatabases(),
    secureStore: testSecureStore(),
    photoFiles: testPhotoFiles({ serverUrl, network }),
    files: testFiles({ serverUrl, network }),

    dialogs: testDialogs(),
    DateTimePicker: TestDateTimePicker,
    haptics: testHaptics(),

    permissions,
    Camera: camera.View,
    photoPicker: testPhotoPicker(),
    textRecognition: testTextRecognition(),
    reminders: testReminders(clock, permissions),
    parentLock: testParentLock(),
    purchases: fakePurchases({ clock, newId }),
    sharing: testSharing(permissions),
    printing: testPrinting(),
  } satisfies Services;

  return { ...services, camera };
}
