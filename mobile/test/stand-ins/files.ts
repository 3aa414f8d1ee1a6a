import type { Files, PickedFile } from '../../src/ports/files.ts';
import { downloadBytes, type Server } from './fetch-transfers.ts';

export type TestFiles = Files & {
  /** The user picks a file with this content the next time that the picker opens. Otherwise they cancel. */
  willPick: (content: string | Uint8Array, options?: { sizeBytes?: number }) => void;
  timesRead: () => number;
  /** What was downloaded, by its uri. */
  downloads: Map<string, Uint8Array>;
};

export function testFiles(server: Server): TestFiles {
  const picks: PickedFile[] = [];
  const downloads = new Map<string, Uint8Array>();
  let timesRead = 0;

  return {
    pick: async () => picks.shift(),
    async download(path, fileName, options) {
      const result = await downloadBytes(server, path, options);
      if (!result.ok) return result;

      const uri = `file:///downloads/${downloads.size + 1}/${fileName}`;
      downloads.set(uri, result.bytes);
      return { ok: true, uri };
    },
    willPick(content, options) {
      const bytes = Uint8Array.from(typeof content === 'string' ? Buffer.from(content) : content);
      picks.push({
        sizeBytes: options?.sizeBytes ?? bytes.length,
        async readBytes() {
          timesRead += 1;
          return bytes;
        },
      });
    },
    timesRead: () => timesRead,
    downloads,
  };
}
