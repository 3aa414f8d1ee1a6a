import type { Files } from '../../mobile/src/ports/files.ts';
import { downloadBytes, type Server } from '../../mobile/test/stand-ins/fetch-transfers.ts';
import { chooseFile } from './pickers.ts';

/** A blob's address has no name of its own, so the file's name rides along as its fragment. */
export function namedUri(blob: Blob, fileName: string): string {
  return `${URL.createObjectURL(blob)}#${encodeURIComponent(fileName)}`;
}

export function fileNameOf(uri: string): string {
  return decodeURIComponent(new URL(uri).hash.slice(1));
}

export function browserFiles(server: Server): Files {
  return {
    async pick() {
      const file = await chooseFile();
      return file && { sizeBytes: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
    },
    async download(path, fileName, options) {
      const result = await downloadBytes(server, path, options);
      return result.ok ? { ok: true, uri: namedUri(new Blob([result.bytes]), fileName) } : result;
    },
  };
}
