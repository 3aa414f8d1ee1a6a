import type { CatalogueBook } from '@journal/domain/api/catalogue';
import { normalizeIsbn } from '@journal/domain/isbn';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { ApiError } from '../http/api-error.ts';
import type { App } from '../http/app.ts';
import { lookUpBook, lookUpCover } from './cache.ts';

const isbnSchema = z.string().transform(normalizeIsbn).pipe(z.string('That is not an ISBN. Check its digits.'));

export function catalogueRoutes(app: App, context: Context): void {
  const schema = { params: z.object({ isbn: isbnSchema }) };

  app.get('/catalogue/:isbn', { schema }, async ({ accountId, params }): Promise<{ book: CatalogueBook | null }> => {
    const entry = await lookUpBook(context, accountId, params.isbn);
    if (!entry) return { book: null };

    const { coverId, ...details } = entry;
    return { book: { ...details, hasCover: coverId !== null } };
  });

  app.get('/catalogue/:isbn/cover', { schema }, async ({ accountId, params }, reply) => {
    const entry = await lookUpBook(context, accountId, params.isbn);
    const jpeg = entry?.coverId ? await lookUpCover(context, accountId, entry.coverId) : null;
    if (!jpeg) throw new ApiError('not-found', 'The catalogue has no cover for this book.');

    return reply.type('image/jpeg').send(jpeg);
  });
}
