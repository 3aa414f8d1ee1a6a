import { Linking, PixelRatio, Platform, Share } from 'react-native';
import type { Sharing } from '../../ports/sharing.ts';
import { mimeTypeOf } from '../files/file-name.ts';
import { moveToTemporaryFile } from '../files/temporary-files.ts';
import { devicePermissions } from '../permissions.ts';
import { captureSize, isTooTallToSnapshot } from './capture-size.ts';

export const deviceSharing: Sharing = {
  async captureView(view, widthPx, fileName) {
    const { captureRef } = await import('react-native-view-shot');
    const isIos = Platform.OS === 'ios';
    const pixelsPerUnit = isIos ? PixelRatio.get() : 1;

    const size = captureSize(view.getBoundingClientRect(), widthPx, pixelsPerUnit);
    const captured = await captureRef(view, {
      format: 'png',
      ...size,
      useRenderInContext: isTooTallToSnapshot(size, pixelsPerUnit),
    });

    // Android gives a uri, and iOS a bare path.
    return moveToTemporaryFile(isIos ? `file://${captured}` : captured, fileName);
  },

  async saveToPhotos(imageUri) {
    if (!(await devicePermissions.request('add-to-photos'))) return 'denied';

    const { Asset } = await import('expo-media-library');
    await Asset.create(imageUri);
    return 'saved';
  },

  async shareFile(uri) {
    const { shareAsync } = await import('expo-sharing');
    await shareAsync(uri, { mimeType: mimeTypeOf(uri) });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  openLink: (url) =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),
};
