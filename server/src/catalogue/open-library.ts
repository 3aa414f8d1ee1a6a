import { LIMITS } from '@journal/domain/limits';
import sharp from 'sharp';
import { z } from 'zod';
import type { Catalogue } from './catalogue.ts';
import { download } from './download.ts';
import { entryFromRecord } from './open-library-record.ts';

export const openLibrarySettingsSchema = z.object({
  OPEN_LIBRARY_URL: z.url().default('https://openlibrary.org'),
  OPEN_LIBRARY_COVERS_URL: z.url().default('https://covers.openlibrary.org'),
  OPEN_LIBRARY_TIMEOUT_MS: z.coerce.number().int().positive().default(8_000),
});
type Settings = z.infer<typeof openLibrarySettingsSchema>;

const COVER_SIDE_PX = 800;

const recordsSchema = z.record(z.string(), z.looseObject({}));

/** Open Library keeps most of its covers at the Internet Archive, which runs it, and redirects there. */
export function isInternetArchive({ protocol, host }: URL): boolean {
  return protocol === 'https:' && (host === 'archive.org' || host.endsWith('.archive.org'));
}

/** `contact` is an address at which Open Library can reach whoever runs this server, as it asks of every caller. */
export function openLibrary(settings: Settings, contact: string, mayRedirectTo = isInternetArchive): Catalogue {
  const options = {
    userAgent: `SharedReadingJournal (${contact})`,
    timeoutMs: settings.OPEN_LIBRARY_TIMEOUT_MS,
    mayRedirectTo,
  };

  return {
    async findBook(isbn) {
      const url = new URL(`/api/books?bibkeys=ISBN:${isbn}&jscmd=data&format=json`, settings.OPEN_LIBRARY_URL);
      const json = await download(url, { ...options, mayRedirectTo: () => false });
      if (!json) return null;

      const records = recordsSchema.parse(JSON.parse(json.toString()));
      return entryFromRecord(records[`ISBN:${isbn}`]);
    },

    async findCover(coverId) {
      // Without default=false, a missing cover is a 200 with a blank GIF.
      const url = new URL(`/b/id/${coverId}-L.jpg?default=false`, settings.OPEN_LIBRARY_COVERS_URL);
      const image = await download(url, options);
      return image && asCoverJpeg(image);
    },
  };
}

/** Encoding it afresh means that a phone gets a real, small JPEG, whatever was uploaded there. */
function asCoverJpeg(image: Buffer): Promise<Buffer> {
  return sharp(image, { limitInputPixels: LIMITS.photoSidePx ** 2, autoOrient: true })
    .resize(COVER_SIDE_PX, COVER_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer();
}
