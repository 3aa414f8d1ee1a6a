import type { CatalogueBook } from '@journal/domain/api/catalogue';

export type CatalogueEntry = Omit<CatalogueBook, 'hasCover'> & { coverId: string | null };

/** Null means that the catalogue has no such thing. Both calls throw when it cannot be asked. */
export type Catalogue = {
  /** Takes the thirteen digits. */
  findBook: (isbn: string) => Promise<CatalogueEntry | null>;
  /** Gives a JPEG. */
  findCover: (coverId: string) => Promise<Buffer | null>;
};
