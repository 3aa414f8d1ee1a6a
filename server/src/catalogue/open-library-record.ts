import { LIMITS } from '@journal/domain/limits';
import { cleanText, countCodePoints } from '@journal/domain/text';
import { uniq } from 'es-toolkit';
import { z } from 'zod';
import type { CatalogueEntry } from './catalogue.ts';

// Anyone can edit Open Library, so a field that makes no sense is dropped and the rest of the record kept.
const namesSchema = z.array(z.object({ name: z.string().catch('') }).transform(({ name }) => tidy(name))).catch([]);

const recordSchema = z.object({
  title: z.string().transform(tidy).catch(''),
  authors: namesSchema,
  publishers: namesSchema,
  number_of_pages: z.int().min(1).max(LIMITS.pages).nullable().catch(null),
  cover: z.object({ large: z.string() }).nullable().catch(null),
});

/** A record without a title is no use to a shelf, and counts as a miss. */
export function entryFromRecord(json: unknown): CatalogueEntry | null {
  const { data: record } = recordSchema.safeParse(json);
  if (!record?.title) return null;

  const author = uniq(record.authors).filter(Boolean).join(', ');
  const publisher = record.publishers.find(Boolean);
  return {
    title: shorten(record.title, LIMITS.title),
    author: author ? shorten(author, LIMITS.author) : null,
    publisher: publisher ? shorten(publisher, LIMITS.publisher) : null,
    totalPages: record.number_of_pages,
    // Only the number is taken from the address, so a reply never chooses where this server connects.
    coverId: record.cover?.large.match(/\/b\/id\/(\d{1,15})-L\.jpg$/)?.[1] ?? null,
  };
}

/** Records that came from library catalogues keep each accent apart from its letter. */
function tidy(text: string): string {
  return cleanText(text).normalize('NFC').replace(/\s+/g, ' ');
}

function shorten(text: string, limit: number): string {
  if (countCodePoints(text) <= limit) return text;

  const kept = Array.from(text).slice(0, limit - 1);
  return `${kept.join('').trimEnd()}…`;
}
