import { LIMITS } from '@journal/domain/limits';
import sharp from 'sharp';
import { z } from 'zod';
import type { Catalogue } from './catalogue.ts';
import { entryFromRecord } from './open-library-record.ts';

export const openLibrarySettingsSchema = z.object({
  OPEN_LIBRARY_URL: z.url().default('https://openlibrary.org'),
  OPEN_LIBRARY_COVERS_URL: z.url().default('https://covers.openlibrary.org'),
  OPEN_LIBRARY_TIMEOUT_MS: z.coerce.number().int().positive().default(6_000),
});
type Settings = z.infer<typeof openLibrarySettingsSchema>;

const COVER_SIZES = ['L', 'M'];
const COVER_SIDE_PX = 800;

const recordsSchema = z.record(z.string(), z.looseObject({}));

/** `contact` is an address at which Open Library can reach whoever runs this server, as it asks of every caller. */
export function openLibrary(settings: Settings, contact: string): Catalogue {
  function get(path: string, origin: string): Promise<Response> {
    return fetch(new URL(path, origin), {
      headers: { 'user-agent': `SharedReadingJournal (${contact})` },
      // A redirect could name any host, one on this server's own network included.
      redirect: 'manual',
      signal: AbortSignal.timeout(settings.OPEN_LIBRARY_TIMEOUT_MS),
    });
  }

  return {
    async findBook(isbn) {
      const response = await get(`/api/books?bibkeys=ISBN:${isbn}&jscmd=data&format=json`, settings.OPEN_LIBRARY_URL);
      const body = await readBody(response);
      return entryFromRecord(recordsSchema.parse(JSON.parse(body.toString()))[`ISBN:${isbn}`]);
    },

    async findCover(coverId) {
      for (const size of COVER_SIZES) {
        // Without default=false, a missing cover is a 200 with a blank GIF.
        const response = await get(`/b/id/${coverId}-${size}.jpg?default=false`, settings.OPEN_LIBRARY_COVERS_URL);
        const isMissingOrElsewhere = response.status === 404 || response.headers.has('location');
        if (!isMissingOrElsewhere) return asCoverJpeg(await readBody(response));
        await response.body?.cancel();
      }
      return null;
    },
  };
}

async function readBody(response: Response): Promise<Buffer> {
  if (!response.ok || !response.body) {
    await response.body?.cancel();
    throw new Error(`Open Library answered ${response.status}.`);
  }

  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;
  for await (const chunk of response.body) {
    sizeBytes += chunk.length;
    if (sizeBytes > LIMITS.photoBytes) throw new Error(`Open Library sent more than ${LIMITS.photoBytes} bytes.`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Encoding it afresh means that a phone gets a real, small JPEG, whatever was uploaded there. */
function asCoverJpeg(image: Buffer): Promise<Buffer> {
  return sharp(image, { limitInputPixels: LIMITS.photoSidePx ** 2, autoOrient: true })
    .resize(COVER_SIDE_PX, COVER_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}
