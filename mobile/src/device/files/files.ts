import { File } from 'expo-file-system';
import type { Files } from '../../ports/files.ts';
import type { Network } from '../../ports/network.ts';
import { explainFailedDownload } from './failed-download.ts';
import { removeIfPresent, temporaryFile } from './temporary-files.ts';
import { unlessAborted } from './unless-aborted.ts';

export function deviceFiles(serverUrl: string, network: Network): Files {
  return {
    async pick() {
      // No filter by type: phones disagree on what type a CSV file has, and would grey some of them out.
      const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
      return file ? { sizeBytes: file.size, readBytes: () => file.bytes() } : undefined;
    },

    async download(path, fileName, { headers, signal, onProgress, continuesInBackground }) {
      const url = serverUrl + path;
      const file = temporaryFile(fileName);

      // On Android a task bears a minute of silence, and `downloadFileAsync` only ten seconds.
      const task = File.createDownloadTask(url, file, {
        headers,
        signal,
        sessionType: continuesInBackground ? 'background' : 'foreground',
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress?.({ receivedBytes: bytesWritten, totalBytes: totalBytes > 0 ? totalBytes : undefined }),
      });

      try {
        // On Android, a task that is cancelled between two reads never settles.
        await unlessAborted(task.downloadAsync(), signal);
        return { ok: true, uri: file.uri };
      } catch (error) {
        removeIfPresent(file.parentDirectory);
        return await explainFailedDownload(error, { url, headers }, network.fetch);
      } finally {
        task.release();
      }
    },
  };
}
