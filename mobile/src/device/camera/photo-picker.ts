import type { PhotoPicker } from '../../ports/camera.ts';

export const devicePhotoPicker: PhotoPicker = {
  async pick() {
    const { launchImageLibraryAsync } = await import('expo-image-picker');
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    return assets?.[0]?.uri;
  },

  async takePending() {
    const { getPendingResultAsync } = await import('expo-image-picker');
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? result.assets?.[0]?.uri : undefined;
  },
};
