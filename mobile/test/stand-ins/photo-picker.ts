import type { PhotoPicker } from '../../src/ports/camera.ts';

export type TestPhotoPicker = PhotoPicker & {
  /** The uris of the photos that were picked. */
  photos: string[];
  /** The user cancels the next time that the picker opens. Otherwise they pick a photo. */
  willCancel: () => void;
  /** As if Android had ended the app while the user picked this photo. */
  leavePending: (uri: string) => void;
};

export function testPhotoPicker(): TestPhotoPicker {
  const photos: string[] = [];
  const pending: string[] = [];
  let cancelsNext = false;

  return {
    async pick() {
      if (cancelsNext) {
        cancelsNext = false;
        return undefined;
      }
      photos.push(`file:///library/photo-${photos.length + 1}.jpg`);
      return photos.at(-1);
    },
    takePending: async () => pending.pop(),
    photos,
    willCancel() {
      cancelsNext = true;
    },
    leavePending: (uri) => pending.push(uri),
  };
}
