import type { PhotoPicker } from '../../mobile/src/ports/camera.ts';
import { SAMPLE_COVER, SAMPLE_PAGE, uriOfSample } from './sample-photos.ts';
import { showSystemSheet } from './system-sheet.ts';

export function chooseFile(accept: string = ''): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

export const browserPhotoPicker: PhotoPicker = {
  async pick() {
    const choice = await showSystemSheet({
      title: 'Photos',
      buttons: [
        { label: 'Sample cover', value: uriOfSample(SAMPLE_COVER) },
        { label: 'Sample page', value: uriOfSample(SAMPLE_PAGE) },
        { label: 'Choose a file…', value: 'file' },
      ],
    });
    if (choice !== 'file') return choice;

    const file = await chooseFile('image/*');
    return file && URL.createObjectURL(file);
  },
  takePending: () => Promise.resolve(undefined),
};
