import type { ImageResult } from 'expo-image-manipulator';
import type { PhotoKind } from '../../ports/files.ts';

// At this size and quality even a photo of pure noise is well within the server's limits.
const LONGEST_SIDE_PX: Record<PhotoKind, number> = { cover: 1_200, page: 2_048, background: 2_048 };
const JPEG_QUALITY = 0.7;

/** A copy in the cache. It is encoded afresh from its pixels, so it has none of the source's tags, such as its location. */
export async function makeUprightJpeg(sourceUri: string, kind: PhotoKind): Promise<ImageResult> {
  const { ImageManipulator, SaveFormat } = await import('expo-image-manipulator');
  const sidePx = LONGEST_SIDE_PX[kind];

  // Bounds given here apply while decoding, so a 48-megapixel photo is never in memory whole.
  const context = ImageManipulator.manipulate(sourceUri, { maxWidth: sidePx, maxHeight: sidePx });
  const image = await context.renderAsync().finally(() => context.release());
  return image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY }).finally(() => image.release());
}
