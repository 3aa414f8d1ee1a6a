import { pullRequestSchema, pushRequestSchema } from '@journal/domain/api/sync';
import type { Context } from '../context.ts';
import type { App } from '../http/app.ts';
import { readPage } from './pull.ts';
import { push } from './push.ts';

/** A phone pushes about a million characters at once, and Chinese takes three bytes for each. */
const PUSH_LIMIT_BYTES = 4 * 1024 ** 2;

export function syncRoutes(family: App, context: Context): void {
  family.post('/sync/push', { schema: { body: pushRequestSchema }, bodyLimit: PUSH_LIMIT_BYTES }, (request) =>
    push(context, request.caller, request.body),
  );

  family.post('/sync/pull', { schema: { body: pullRequestSchema } }, async ({ caller, body }, reply) => {
    // Watching starts before the first read, or a commit between the two would be missed.
    const watch = context.news.watch(caller.familyId, body.afterSeq);
    reply.raw.once('close', watch.end);

    let page = await readPage(context, caller, body);
    if (body.wait && !page.hasNews) {
      await watch.ended;
      const hasHungUp = reply.raw.closed;
      if (!hasHungUp) page = await readPage(context, caller, body);
    }
    return reply.type('application/json').send(page.json);
  });
}
