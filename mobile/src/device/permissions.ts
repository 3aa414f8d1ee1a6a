import { AppState, Linking, Platform } from 'react-native';
import type { PermissionName, Permissions } from '../ports/permissions.ts';
import { loadNotifications } from './reminders/load-notifications.ts';

type Permission = Record<'check' | 'request', () => Promise<{ granted: boolean }>>;

const ANDROID_11 = 30;
const granted = (): Promise<{ granted: boolean }> => Promise.resolve({ granted: true });

const LOADERS: Record<PermissionName, () => Promise<Permission>> = {
  async camera() {
    const { Camera } = await import('expo-camera');
    return { check: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync };
  },

  async notifications() {
    const { getPermissionsAsync, requestPermissionsAsync } = await loadNotifications();
    const ios = { allowAlert: true, allowSound: true };
    return { check: getPermissionsAsync, request: () => requestPermissionsAsync({ ios }) };
  },

  async 'add-to-photos'() {
    // From Android 11 on, any app may add a picture.
    if (Platform.OS === 'android' && Platform.Version >= ANDROID_11) return { check: granted, request: granted };

    const { getPermissionsAsync, requestPermissionsAsync } = await import('expo-media-library');
    const writeOnly = true;
    return { check: () => getPermissionsAsync(writeOnly, []), request: () => requestPermissionsAsync(writeOnly, []) };
  },
};

async function isGrantedAfter(action: keyof Permission, name: PermissionName): Promise<boolean> {
  const permission = await LOADERS[name]();
  return (await permission[action]()).granted;
}

export const devicePermissions: Permissions = {
  request: (name) => isGrantedAfter('request', name),
  watch(name, listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void isGrantedAfter('check', name).then(listener);
    });
    return () => subscription.remove();
  },
  openSettings: () => Linking.openSettings(),
};
