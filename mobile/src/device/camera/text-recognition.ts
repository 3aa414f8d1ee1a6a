import { File } from 'expo-file-system';
import type { TextRecognition } from '../../ports/camera.ts';
import { makeUprightJpeg } from '../files/upright-jpeg.ts';

export const deviceTextRecognition: TextRecognition = {
  async recognize(photoUri, script) {
    const { default: mlKit, TextRecognitionScript } = await import('@react-native-ml-kit/text-recognition');
    const { LATIN, CHINESE, DEVANAGARI, JAPANESE, KOREAN } = TextRecognitionScript;
    const scripts = { Latin: LATIN, Chinese: CHINESE, Devanagari: DEVANAGARI, Japanese: JAPANESE, Korean: KOREAN };

    // On iOS, ML Kit's frames ignore a photo's orientation tag, and its module does not survive a file that is no image.
    const { uri, width, height } = await makeUprightJpeg(photoUri, 'page');
    try {
      const result = await mlKit.recognize(uri, scripts[script]);
      const blocks = result.blocks.map(({ lines }) => ({ lines: lines.map(({ text, frame }) => ({ text, frame })) }));
      return { width, height, blocks };
    } finally {
      new File(uri).delete();
    }
  },
};
