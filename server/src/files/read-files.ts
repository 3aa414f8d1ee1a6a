import { buffer } from 'node:stream/consumers';
import type { Disk, DriveFile } from 'flydrive';
import { familyFolder } from './keys.ts';

export async function readFileIfAny(files: Disk, key: string): Promise<Buffer | undefined> {
  if (!(await files.exists(key))) return undefined;
  return buffer(await files.getStream(key));
}

export async function listFamilyFiles(files: Disk, familyId: string): Promise<DriveFile[]> {
  const found: DriveFile[] = [];
  let paginationToken: string | undefined;

  do {
    const page = await files.listAll(familyFolder(familyId), { recursive: true, paginationToken });
    for (const entry of page.objects) if (entry.isFile) found.push(entry);
    paginationToken = page.paginationToken;
  } while (paginationToken);

  return found;
}
