import type { PhotoFiles, PhotoKind } from '../../src/ports/files.ts';
import { downloadBytes, uploadJpeg, type Bytes, type Server } from './fetch-transfers.ts';

/** Six by eight green pixels. It is a real JPEG, because the server takes nothing else. */
const JPEG_BASE64 =
  '/9j/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/2wBDARESEhgVGC' +
  '8aGi9jQjhCY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2P/wAARCAAIAAYDASIAAhEBAxEB/8QAFQAB' +
  'AQAAAAAAAAAAAAAAAAAAAAX/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAAAwT/xAAUEQEAAAAAAAAAAAAAAAAAAA' +
  'AA/9oADAMBAAIRAxEAPwCSANE//9k=';

export type TestPhotoFiles = PhotoFiles & {
  /** Every photo that was kept from a source on this phone. */
  kept: { sourceUri: string; key: string; kind: PhotoKind }[];
  /** While the disk is full, no photo can be kept. */
  setDiskFull: (isFull: boolean) => void;
};

/** Photos are held in memory, and really travel to and from the server. */
export function testPhotoFiles(server: Server): TestPhotoFiles {
  const photos = new Map<string, Bytes>();
  const kept: TestPhotoFiles['kept'] = [];
  let isDiskFull = false;

  const uriFor = (key: string) => `file:///photos/${key}`;
  const keysOf = (familyId: string) => [...photos.keys()].filter((key) => key.includes(`/${familyId}/`));

  return {
    async keep(sourceUri, key, kind) {
      if (isDiskFull) throw new Error('No space left on device');

      photos.set(key, Buffer.from(JPEG_BASE64, 'base64'));
      kept.push({ sourceUri, key, kind });
    },
    uriOf: (key) => (photos.has(key) ? uriFor(key) : undefined),
    async upload(key, options) {
      const jpeg = photos.get(key);
      if (!jpeg) throw new Error('The photo is not on this phone.');
      return uploadJpeg(server, `/${key}`, jpeg, options);
    },
    async download(key, options) {
      const result = await downloadBytes(server, `/${key}`, options);
      if (!result.ok) return result;

      photos.set(key, result.bytes);
      return { ok: true, uri: uriFor(key) };
    },
    keysOf,
    remove: (key) => void photos.delete(key),
    removeFamily(familyId) {
      for (const key of keysOf(familyId)) photos.delete(key);
    },
    kept,
    setDiskFull(isFull) {
      isDiskFull = isFull;
    },
  };
}
