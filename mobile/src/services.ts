import { createContext, use, type ComponentType } from 'react';
import type { Clock, Locale } from './ports/clock.ts';
import type { DateTimePickerProps, Dialogs, Haptics } from './ports/controls.ts';
import type { Network } from './ports/network.ts';
import type { Databases, SecureStore } from './ports/storage.ts';

/** What an entry point hands to the app. There is a port only for what a test cannot run or control. */
export type Services = {
  serverUrl: string;
  appVersion: string;
  clock: Clock;
  locale: () => Locale;
  /** A random UUID. */
  newId: () => string;
  network: Network;
  databases: Databases;
  secureStore: SecureStore;
  dialogs: Dialogs;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  haptics: Haptics;
  monitor: { report: (area: 'screen' | 'store' | 'sync' | 'recognition', error: unknown) => void };
};

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('The entry point handed in no services.');
  return services;
}
