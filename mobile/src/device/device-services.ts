import { captureException } from '@sentry/react-native';
import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { Services } from '../services.ts';
import { deviceClock, deviceLocale } from './clock.ts';
import type { DeviceConfig } from './config.ts';
import { deviceDatabases } from './databases.ts';
import { AndroidPicker } from './date-time-picker/android-picker.tsx';
import { IosPicker } from './date-time-picker/ios-picker.tsx';
import { deviceDialogs } from './dialogs.ts';
import { deviceHaptics } from './haptics.ts';
import { deviceNetwork } from './network.ts';
import { deviceSecureStore } from './secure-store.ts';

export function deviceServices({ serverUrl }: DeviceConfig): Services {
  return {
    serverUrl,
    appVersion: `${nativeApplicationVersion ?? '?'} (${nativeBuildVersion ?? '?'})`,
    clock: deviceClock,
    locale: deviceLocale,
    newId: randomUUID,
    network: deviceNetwork(serverUrl),
    databases: deviceDatabases,
    secureStore: deviceSecureStore,
    dialogs: deviceDialogs,
    DateTimePicker: Platform.OS === 'android' ? AndroidPicker : IosPicker,
    haptics: deviceHaptics,
    monitor: { report: (area, error) => captureException(error, { tags: { area } }) },
  };
}
