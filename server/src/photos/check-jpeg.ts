import { LIMITS } from '@journal/domain/limits';
import { plural } from '@journal/domain/text';
import sharp from 'sharp';
import { ApiError } from '../http/api-error.ts';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

/** Throws unless the bytes are a whole JPEG within the size limit. */
export async function checkJpeg(bytes: Buffer): Promise<void> {
  // sharp reads many formats. Only its JPEG decoder should ever see an upload.
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new ApiError('invalid-request', 'A photo must be a JPEG.');
  }

  // The size is checked from the header, before any pixel is decoded.
  const photo = sharp(bytes, { limitInputPixels: false });
  const { width, height } = await photo.metadata().catch(refuseAsDamaged);
  if (Math.max(width, height) > LIMITS.photoSidePx) {
    throw new ApiError('too-large', `A photo can be up to ${plural(LIMITS.photoSidePx, 'pixel')} on a side.`);
  }

  // Shrinking reads every byte, and so finds a file that is cut short, without holding all the pixels.
  await photo.resize(16, 16, { fit: 'fill' }).raw().toBuffer().catch(refuseAsDamaged);
}

function refuseAsDamaged(cause: unknown): never {
  throw new ApiError('invalid-request', 'This photo is damaged. Take it again.', { cause });
}
