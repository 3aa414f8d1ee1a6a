import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { safeFileName } from './file-name.ts';

const FOLDER = 'temporary';

/** A place for a new file. It has a folder to itself, so two files can have the same name. */
export function temporaryFile(fileName: string): File {
  const folder = new Directory(Paths.cache, FOLDER, randomUUID());
  folder.create({ intermediates: true });
  return new File(folder, safeFileName(fileName));
}

/** Takes over a file that a library made under a random name, and gives its new uri. */
export async function moveToTemporaryFile(uri: string, fileName: string): Promise<string> {
  const file = temporaryFile(fileName);
  await new File(uri).move(file);
  return file.uri;
}

/** For a launch. No sooner, since an app that a file was shared with may still be reading it. */
export function removeTemporaryFiles(): void {
  removeIfPresent(new Directory(Paths.cache, FOLDER));
}

export function removeIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
