import { delay } from 'es-toolkit/promise';
import { Platform } from 'react-native';
import type { PhotoPicker } from '../../ports/camera.ts';

// On iOS the photo arrives while the picker is still sliding away, and nothing tells when it has gone. A sheet under
// it that closed in that time would stay on the screen, frozen.
const SLIDING_AWAY_MS = 700;

export const devicePhotoPicker: PhotoPicker = {
  async pick() {
    const { launchImageLibraryAsync } = await import('expo-image-picker');
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    if (assets && Platform.OS === 'ios') await delay(SLIDING_AWAY_MS);

    return assets?.[0]?.uri;
  },

  async takePending() {
    const { getPendingResultAsync } = await import('expo-image-picker');
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? result.assets?.[0]?.uri : undefined;
  },
};
