import type { CatalogueEntry } from './catalogue.ts';

/** A null entry or JPEG remembers a miss. Neither table says who asked. */
export type CatalogueTables = {
  catalogueEntries: { isbn: string; entry: CatalogueEntry | null; expiresAt: Date };
  catalogueCovers: { coverId: string; jpeg: Buffer | null; expiresAt: Date };
};
