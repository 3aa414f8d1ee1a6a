import { catalogueReplySchema, type CatalogueBook } from '@journal/domain/api/catalogue';
import type { Files } from '../../../ports/files.ts';
import type { Api } from '../../../sync/api.ts';
import { isApiError, refusalIn } from '../../../sync/http.ts';
import type { Photos } from '../../../sync/photos/photos.ts';

/** Null means that the catalogue has no such thing. Both calls reject when it cannot be asked. */
export type Catalogue = {
  findBook: (isbn: string, signal: AbortSignal) => Promise<CatalogueBook | null>;
  /** Keeps the cover as one of the family's photos, and gives its key. */
  keepCover: (isbn: string, signal: AbortSignal) => Promise<string | null>;
};

export function serverCatalogue(api: Api, files: Files, photos: Photos): Catalogue {
  return {
    async findBook(isbn, signal) {
      const { book } = await api.call({
        method: 'GET',
        path: `/catalogue/${isbn}`,
        reply: catalogueReplySchema,
        signal,
      });
      return book;
    },

    keepCover: (isbn, signal) =>
      api.withAuthorization(async (headers) => {
        const result = await files.download(`/catalogue/${isbn}/cover`, 'cover.jpg', { headers, signal });
        if (result.ok) return photos.keep(result.uri, 'cover');

        const refusal = refusalIn(result.body);
        if (isApiError(refusal, 'not-found')) return null;
        throw refusal;
      }, signal),
  };
}
