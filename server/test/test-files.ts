import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Disk } from 'flydrive';
import { readSettings } from '../src/config.ts';
import { fileSettingsSchema, fileStore } from '../src/files/file-store.ts';

/** A temporary folder or, with the TEST_S3_* settings, a bucket on a real S3-compatible server. */
export async function createTestFiles(): Promise<{ files: Disk; remove: () => Promise<void> }> {
  const folder = await mkdtemp(join(tmpdir(), 'journal-files-'));
  const settings = readSettings(fileSettingsSchema, {
    FILE_STORE: process.env.TEST_S3_ENDPOINT ? 's3' : 'folder',
    FILES_FOLDER: folder,
    S3_ENDPOINT: process.env.TEST_S3_ENDPOINT,
    S3_BUCKET: process.env.TEST_S3_BUCKET,
    S3_ACCESS_KEY_ID: process.env.TEST_S3_ACCESS_KEY_ID,
    S3_SECRET_ACCESS_KEY: process.env.TEST_S3_SECRET_ACCESS_KEY,
  });
  return { files: fileStore(settings), remove: () => rm(folder, { recursive: true, force: true }) };
}
