import { z } from 'zod';
import { defineSetting } from './settings.ts';

const scannedBookSchema = z.object({
  isbn: z.string(),
  /** `ours` is a book that the family has. `failed` means that the catalogue could not be asked. */
  lookUp: z.enum(['waiting', 'found', 'ours', 'not-found', 'failed']),
  title: z.string().nullable(),
  author: z.string().nullish(),
  publisher: z.string().nullish(),
  totalPages: z.int().nullish(),
  coverImageKey: z.string().nullish(),
  /** All that was read on its cover, if that was photographed. */
  coverLines: z.array(z.string()).optional(),
});

export type ScannedBook = z.infer<typeof scannedBookSchema>;

/** The barcodes that wait to be added to a shelf, the newest first. */
export const SCANNED_BOOKS = defineSetting('scannedBooks', z.array(scannedBookSchema), []);
