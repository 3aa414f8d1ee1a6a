import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';

/** flydrive writes in place, and its `move` copies, so a reader or a crash could meet half a file. */
class AtomicFolderDriver extends FSDriver {
  readonly #folder: string;

  constructor(folder: string) {
    super({ location: folder, visibility: 'private' });
    this.#folder = folder;
  }

  override async put(key: string, contents: string | Uint8Array): Promise<void> {
    const path = join(this.#folder, key);
    const partPath = `${path}.${randomUUID()}.part`;

    await mkdir(dirname(path), { recursive: true });
    try {
      await writeFile(partPath, contents, { flush: true, mode: 0o600 });
      await rename(partPath, path);
    } finally {
      await rm(partPath, { force: true });
    }
  }
}

export function folderStore(folder: string): Disk {
  return new Disk(new AtomicFolderDriver(folder));
}
