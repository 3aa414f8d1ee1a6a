import { LIMITS } from '@journal/domain/limits';
import { photoKeyFor } from '@journal/domain/photo-key';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { readFileIfAny } from '../files/read-files.ts';
import { ApiError } from '../http/api-error.ts';
import type { App } from '../http/app.ts';
import { missingPhotoKeys } from './missing-photos.ts';
import { storePhoto } from './store-photo.ts';

const params = z.object({ photoId: z.uuid().toLowerCase() });
const body = z.instanceof(Buffer, { error: 'A photo must be a JPEG.' });

/** A photo's path is its key. */
export function photoRoutes(family: App, context: Context): void {
  family.addContentTypeParser('image/jpeg', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));

  family.put('/:photoId.jpg', { schema: { params, body }, bodyLimit: LIMITS.photoBytes }, async (request, reply) => {
    const key = photoKeyFor(request.caller.familyId, request.params.photoId);
    await storePhoto(context, request.caller, key, request.body);
    return reply.status(204).send();
  });

  family.get('/:photoId.jpg', { schema: { params } }, async (request, reply) => {
    const bytes = await readFileIfAny(context.files, photoKeyFor(request.caller.familyId, request.params.photoId));
    if (!bytes) throw new ApiError('not-found', 'This photo has not arrived yet.');
    return reply.type('image/jpeg').send(bytes);
  });

  family.get('/missing-photos', async ({ caller }) => ({ keys: await missingPhotoKeys(context, caller.familyId) }));
}
