import { createContext, use, type ComponentType } from 'react';
import type { CameraProps, PhotoPicker, TextRecognition } from './ports/camera.ts';
import type { Clock, Locale } from './ports/clock.ts';
import type { DateTimePickerProps, Dialogs, Haptics } from './ports/controls.ts';
import type { Files, PhotoFiles } from './ports/files.ts';
import type { Monitor } from './ports/monitor.ts';
import type { Network } from './ports/network.ts';
import type { ParentLock } from './ports/parent-lock.ts';
import type { Permissions } from './ports/permissions.ts';
import type { PurchaseService } from './ports/purchases.ts';
import type { Reminders } from './ports/reminders.ts';
import type { Printing, Sharing } from './ports/sharing.ts';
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
  monitor: Monitor;

  databases: Databases;
  secureStore: SecureStore;
  photoFiles: PhotoFiles;
  files: Files;

  dialogs: Dialogs;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  haptics: Haptics;

  permissions: Permissions;
  Camera: ComponentType<CameraProps>;
  photoPicker: PhotoPicker;
  textRecognition: TextRecognition;
  reminders: Reminders;
  parentLock: ParentLock;
  purchases: PurchaseService;
  sharing: Sharing;
  printing: Printing;
};

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('The entry point handed in no services.');
  return services;
}
