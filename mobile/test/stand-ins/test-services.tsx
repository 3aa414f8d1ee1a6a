import { randomUUID } from 'node:crypto';
import type { Locale } from '../../src/ports/clock.ts';
import type { Network } from '../../src/ports/network.ts';
import type { Services } from '../../src/services.ts';
import { testClock, type TestClock } from './clock.ts';
import { testDatabases, type TestDatabases } from './databases.ts';
import { TestDateTimePicker } from './date-time-picker.tsx';
import { testDialogs, type TestDialogs } from './dialogs.ts';
import { testHaptics, type TestHaptics } from './haptics.ts';
import { testMonitor, type TestMonitor } from './monitor.ts';
import { testNetwork, type TestNetwork } from './network.ts';
import { testSecureStore, type TestSecureStore } from './secure-store.ts';

export type TestServices = Services & {
  clock: TestClock;
  network: TestNetwork;
  databases: TestDatabases;
  secureStore: TestSecureStore;
  dialogs: TestDialogs;
  haptics: TestHaptics;
  monitor: TestMonitor;
};

export type TestServicesOptions = { serverUrl?: string; fetch?: Network['fetch']; locale?: Partial<Locale> };

const BRITISH: Locale = { tag: 'en-GB', language: 'en', firstWeekday: 1, uses24HourClock: true };

/** One phone. To restart the app on it, render the app again with the same services. */
export function testServices(options: TestServicesOptions = {}): TestServices {
  const locale = { ...BRITISH, ...options.locale };

  return {
    serverUrl: options.serverUrl ?? 'https://journal.invalid',
    appVersion: '1.0.0 (1)',
    clock: testClock(),
    locale: () => locale,
    newId: () => randomUUID(),
    network: testNetwork(options.fetch),
    databases: testDatabases(),
    secureStore: testSecureStore(),
    dialogs: testDialogs(),
    DateTimePicker: TestDateTimePicker,
    haptics: testHaptics(),
    monitor: testMonitor(),
  };
}
