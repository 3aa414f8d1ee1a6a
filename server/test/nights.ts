import { gunzipSync } from 'node:zlib';
import { backupsReplySchema, type Backup } from '@journal/domain/api/backups';
import { journalFileSchema, type JournalFile } from '@journal/domain/backup/format';
import { DAY_MS } from '@journal/domain/days';
import { backupKey } from '../src/files/keys.ts';
import { tendFamily } from '../src/jobs/nightly.ts';
import { bodyOf } from './client.ts';
import type { Parent } from './sign-in.ts';
import type { TestServer } from './test-server.ts';

/** Runs the nightly job for one family, that many days from now. The server's clock stays, and so do its tokens. */
export async function passNights(server: TestServer, parent: Parent, ...daysFromNow: number[]): Promise<void> {
  for (const days of daysFromNow) {
    await tendFamily({ ...server.context, clock: { nowMs: () => Date.now() + days * DAY_MS } }, parent.family.id);
  }
}

export async function backupsOf(parent: Parent): Promise<Backup[]> {
  return backupsReplySchema.parse(await bodyOf(parent.sendToFamily('GET', '/backups'))).backups;
}

/** Makes tonight's backup and gives its id. */
export async function backUp(server: TestServer, parent: Parent): Promise<string> {
  await passNights(server, parent, 0);
  const [newest] = await backupsOf(parent);
  if (!newest) throw new Error('No backup was made.');
  return newest.id;
}

export async function contentsOfBackup(server: TestServer, parent: Parent, id: string): Promise<JournalFile> {
  const gzipped = await server.context.files.getBytes(backupKey(parent.family.id, id));
  return journalFileSchema.strict().parse(JSON.parse(gunzipSync(gzipped).toString()));
}
