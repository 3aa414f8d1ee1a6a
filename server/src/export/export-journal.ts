import type { Readable } from 'node:stream';
import { sumBy } from 'es-toolkit';
import type { DriveFile } from 'flydrive';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { assertInFamily, type Caller } from '../families/access.ts';
import { listFamilyFiles } from '../files/read-files.ts';
import { journalJson } from '../journal/journal-json.ts';
import { photoKeysInJournal, selectJournal } from '../journal/read-journal.ts';
import { csv } from './csv.ts';
import { namedInBatches } from './names.ts';
import { BOOK_COLUMNS, CHECK_IN_COLUMNS, EXCERPT_COLUMNS, photoPathInZip } from './sheets.ts';
import { zipStream, type ZipEntry } from './zip-stream.ts';

/** Roughly what the JSON and the CSVs together come to in the zip, for each byte of documents. */
const ZIPPED_SHARE = 0.2;

export async function exportJournal(context: Context, caller: Caller): Promise<Readable> {
  const { clock, db } = context;
  const { familyId } = caller;
  const photos = await uploadedPhotos(context, familyId);

  const entries = [
    textEntry('journal.json', () => journalJson(db, familyId, clock.nowMs())),
    textEntry('books.csv', () => csv(BOOK_COLUMNS, namedInBatches(db, familyId, 'shelfEntry'))),
    textEntry('check-ins.csv', () => csv(CHECK_IN_COLUMNS, namedInBatches(db, familyId, 'checkin'))),
    textEntry('excerpts.csv', () => csv(EXCERPT_COLUMNS, namedInBatches(db, familyId, 'excerpt'))),
    ...photos.map(photoEntry),
  ];
  return zipStream(entries.map((entry) => whileInFamily(db, caller, entry)));
}

/** A download can outlast its caller's place in the family, so access is checked again for each file. */
function whileInFamily(db: Db, caller: Caller, entry: ZipEntry): ZipEntry {
  return {
    ...entry,
    async *open(): AsyncGenerator<string | Uint8Array> {
      await assertInFamily(db, caller);
      yield* entry.open();
    },
  };
}

/** A photo that another phone has yet to upload is left out. */
async function uploadedPhotos({ db, files }: Context, familyId: string): Promise<DriveFile[]> {
  const namedKeys = new Set(await photoKeysInJournal(db, familyId));
  const stored = await listFamilyFiles(files, familyId);
  return stored.filter((file) => namedKeys.has(file.key));
}

export async function estimateExportBytes(context: Context, familyId: string): Promise<number> {
  const photos = await uploadedPhotos(context, familyId);
  const photoDetails = await Promise.all(photos.map((photo) => photo.getMetaData()));
  const { documentBytes } = await selectJournal(context.db, familyId)
    .select((eb) => eb.fn.sum<number | null>('sizeBytes').as('documentBytes'))
    .executeTakeFirstOrThrow();

  return Math.ceil((documentBytes ?? 0) * ZIPPED_SHARE) + sumBy(photoDetails, (photo) => photo.contentLength);
}

function textEntry(name: string, open: ZipEntry['open']): ZipEntry {
  return { name, compress: true, open };
}

function photoEntry(photo: DriveFile): ZipEntry {
  return {
    name: photoPathInZip(photo.key),
    compress: false,
    async *open(): AsyncGenerator<Uint8Array> {
      yield* await photo.getStream();
    },
  };
}
