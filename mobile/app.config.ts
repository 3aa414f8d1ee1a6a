import type { ExpoConfig } from 'expo/config';
import { BLOCKED_ANDROID_PERMISSIONS } from './config/android-permissions.ts';
import { releaseServerUrl } from './src/device/config.ts';
import { DARK, LIGHT } from './src/ui/palette.ts';

/** The app's name in both stores, where it can never be changed. Put your own domain in it before the first upload. */
const APP_ID = 'org.example.readingjournal';

const cameraPermission = 'Photograph a book’s cover or barcode to add it to a shelf, or a page to keep an excerpt.';
const savePhotosPermission = 'Save the reading cards that you make to your photos.';
const faceIDPermission = 'Check that it’s a parent before settings, sharing, purchases and deleting.';
// Never asked for, but App Store Connect refuses an app that links the Photos framework without it.
const photosPermission =
  'Choose a photo for a cover, an excerpt or a reading card. The app sees only the one you choose.';

// A release with no https address would stop at launch. It is better that its build fails.
const easProfile = process.env.EAS_BUILD_PROFILE;
if (easProfile && easProfile !== 'development') releaseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL);

const config: ExpoConfig = {
  name: 'Reading Journal',
  slug: 'reading-journal',
  scheme: 'readingjournal',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: LIGHT.primary,
  icon: './assets/icon.png',

  ios: {
    bundleIdentifier: APP_ID,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png', tinted: './assets/icon-tinted.png' },
    config: { usesNonExemptEncryption: false },
  },

  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-monochrome.png',
      backgroundColor: LIGHT.primary,
    },
    // Our server is the backup. Google's holds 25 MB at most, which a family's photos soon pass.
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },

  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-iap',
    // The app is in English. Mirrored on an Arabic or Hebrew phone, a chart's labels would stand under the wrong bars.
    ['expo-localization', { supportsRTL: false }],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    ['expo-media-library', { photosPermission, savePhotosPermission, granularPermissions: [] }],
    ['expo-local-authentication', { faceIDPermission }],
    // Its backup rules also keep the token and the journal out of Android's phone-to-phone transfer.
    ['expo-secure-store', { faceIDPermission, configureAndroidBackup: true }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: LIGHT.primary, enableRemoteNotifications: false },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: LIGHT.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK.background },
      },
    ],
    ['./config/with-android-accent.cjs', { light: LIGHT.primary, dark: DARK.primary }],
    // It only uploads source maps and symbols, and fails a build that has no token for that.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
};

export default config;
