import { photoKeyFor, photoKeySchema } from '@journal/domain/photo-key';
import { File, Paths, type Directory } from 'expo-file-system';
import { NO_ANSWER, uploadResultOf, type Files, type PhotoFiles } from '../../ports/files.ts';
import { removeIfPresent } from './temporary-files.ts';
import { makeUprightJpeg } from './upright-jpeg.ts';

// In documents, because the system may empty the cache while a photo still waits for its upload.
const FOLDER = 'photos';

export function devicePhotoFiles(serverUrl: string, files: Files): PhotoFiles {
  return {
    async keep(sourceUri, key, kind) {
      const { uri } = await makeUprightJpeg(sourceUri, kind);
      await moveIntoPlace(new File(uri), key);
    },

    uriOf(key) {
      const file = fileOf(key);
      return file.exists ? file.uri : undefined;
    },

    async upload(key, { headers, signal }) {
      const file = fileOf(key);
      if (!file.exists) throw new Error('The photo is not on this phone.');

      const task = file.createUploadTask(`${serverUrl}/${key}`, {
        httpMethod: 'PUT',
        headers: { ...headers, 'content-type': 'image/jpeg' },
        // Offline, iOS's background session would wait for days and not fail.
        sessionType: 'foreground',
        signal,
      });

      try {
        const { status, body } = await task.uploadAsync();
        return uploadResultOf(status, body);
      } catch {
        return NO_ANSWER;
      } finally {
        task.release();
      }
    },

    async download(key, options) {
      const result = await files.download(`/${key}`, 'photo.jpg', options);
      if (!result.ok) return result;

      const downloaded = new File(result.uri);
      const itsFolder = downloaded.parentDirectory;
      await moveIntoPlace(downloaded, key);
      itsFolder.delete();
      return { ok: true, uri: fileOf(key).uri };
    },

    keysOf(familyId) {
      const folder = folderOf(familyId);
      const photos = folder.exists ? folder.list() : [];
      return photos.map((photo) => photoKeyFor(familyId, Paths.basename(photo.name, '.jpg')));
    },

    remove: (key) => removeIfPresent(fileOf(key)),
    removeFamily: (familyId) => removeIfPresent(folderOf(familyId)),
  };
}

/** Keys arrive in synced documents, so one is checked before it becomes a path. */
function fileOf(key: string): File {
  return new File(Paths.document, FOLDER, photoKeySchema.parse(key));
}

function folderOf(familyId: string): Directory {
  return new File(Paths.document, FOLDER, photoKeyFor(familyId, 'any')).parentDirectory;
}

/** The cache and the documents share a volume, so this is a rename, which happens whole or not at all. */
async function moveIntoPlace(finished: File, key: string): Promise<void> {
  const file = fileOf(key);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  await finished.move(file, { overwrite: true });
}
