import { HOUR_MS } from '@journal/domain/days';
import type { Context } from '../context.ts';
import type { App } from '../http/app.ts';
import { exportJournal } from './export-journal.ts';

const EXPORTS_PER_ACCOUNT = { name: 'exports', tries: 20, periodMs: HOUR_MS };

export function exportRoutes(family: App, context: Context): void {
  // Fastify would answer a HEAD by making the whole zip and throwing it away.
  family.get('/export', { exposeHeadRoute: false }, async ({ caller }, reply) => {
    await context.rateLimits.spend(EXPORTS_PER_ACCOUNT, caller.accountId);
    const { zip, estimatedBytes } = await exportJournal(context, caller);

    return reply
      .type('application/zip')
      .header('content-disposition', 'attachment; filename="reading-journal.zip"')
      .header('x-estimated-length', estimatedBytes)
      .send(zip);
  });
}
