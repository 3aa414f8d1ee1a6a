import type { ExportSize } from '@journal/domain/api/export';
import { HOUR_MS } from '@journal/domain/days';
import type { Context } from '../context.ts';
import type { App } from '../http/app.ts';
import { estimateExportBytes, exportJournal } from './export-journal.ts';

const EXPORTS_PER_ACCOUNT = { name: 'exports', tries: 20, periodMs: HOUR_MS };
/** Each estimate asks the file store about every photo. */
const ESTIMATES_PER_ACCOUNT = { ...EXPORTS_PER_ACCOUNT, name: 'export-estimates' };

export function exportRoutes(family: App, context: Context): void {
  // Not a header on the zip, because a phone's native download does not show its headers.
  family.get('/export/size', async ({ caller }): Promise<ExportSize> => {
    await context.rateLimits.spend(ESTIMATES_PER_ACCOUNT, caller.accountId);
    return { estimatedBytes: await estimateExportBytes(context, caller.familyId) };
  });

  // Fastify would answer a HEAD by making the whole zip and throwing it away.
  family.get('/export', { exposeHeadRoute: false }, async ({ caller }, reply) => {
    await context.rateLimits.spend(EXPORTS_PER_ACCOUNT, caller.accountId);
    const zip = await exportJournal(context, caller);

    return reply
      .type('application/zip')
      .header('content-disposition', 'attachment; filename="reading-journal.zip"')
      .send(zip);
  });
}
