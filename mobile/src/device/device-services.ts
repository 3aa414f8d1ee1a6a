import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { Services } from '../services.ts';
import { DeviceCamera } from './camera/camera.tsx';
import { devicePhotoPicker } from './camera/photo-picker.ts';
import { deviceTextRecognition } from './camera/text-recognition.ts';
import { deviceClock } from './clock/clock.ts';
import type { DeviceConfig } from './config.ts';
import { deviceDatabases } from './databases.ts';
import { AndroidPicker } from './date-time-picker/android-picker.tsx';
import { IosPicker } from './date-time-picker/ios-picker.tsx';
import { deviceDialogs } from './dialogs.ts';
import { deviceFiles } from './files/files.ts';
import { devicePhotoFiles } from './files/photo-files.ts';
import { removeTemporaryFiles } from './files/temporary-files.ts';
import { deviceHaptics } from './haptics.ts';
import { deviceLocale } from './locale.ts';
import { savedChoice } from './monitor/saved-choice.ts';
import { sentryMonitor } from './monitor/sentry-monitor.ts';
import { deviceNetwork } from './network.ts';
import { deviceParentLock } from './parent-lock.ts';
import { devicePermissions } from './permissions.ts';
import { storePurchases } from './purchases/store-purchases.ts';
import { deviceReminders } from './reminders/reminders.ts';
import { deviceSecureStore } from './secure-store.ts';
import { devicePrinting } from './sharing/printing.ts';
import { deviceSharing } from './sharing/sharing.ts';

/** Call it once, at launch. A library that the first screen can do without is imported only when it is first used. */
export function deviceServices({ serverUrl, sentryDsn }: DeviceConfig): Services {
  const monitor = sentryMonitor({
    dsn: sentryDsn,
    choice: savedChoice,
    loadSentry: () => import('@sentry/react-native'),
  });

  try {
    removeTemporaryFiles();
  } catch (error) {
    monitor.report('device', error);
  }

  const isAndroid = Platform.OS === 'android';
  const clock = deviceClock();
  const network = deviceNetwork(serverUrl);
  const files = deviceFiles(serverUrl, network);

  return {
    serverUrl,
    appVersion: `${nativeApplicationVersion ?? '?'} (${nativeBuildVersion ?? '?'})`,
    clock,
    locale: deviceLocale,
    newId: randomUUID,
    network,
    monitor,

    databases: deviceDatabases,
    secureStore: deviceSecureStore,
    photoFiles: devicePhotoFiles(serverUrl, files),
    files,

    dialogs: deviceDialogs,
    DateTimePicker: isAndroid ? AndroidPicker : IosPicker,
    haptics: deviceHaptics,

    permissions: devicePermissions,
    Camera: DeviceCamera,
    photoPicker: devicePhotoPicker,
    textRecognition: deviceTextRecognition,
    reminders: deviceReminders(clock),
    parentLock: deviceParentLock,
    purchases: storePurchases({
      store: isAndroid ? 'google' : 'apple',
      loadIap: () => import('expo-iap'),
      openLink: deviceSharing.openLink,
    }),
    sharing: deviceSharing,
    printing: devicePrinting,
  };
}
