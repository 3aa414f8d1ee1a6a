import type { About } from '@journal/domain/api/about';
import { sql } from 'kysely';
import type { Context } from '../context.ts';
import { ApiError } from '../http/api-error.ts';
import type { App } from '../http/app.ts';

export function statusRoutes(app: App, { config, db }: Context): void {
  // Load balancers and phones ask all day, so only a failure is logged.
  app.get('/health', { logLevel: 'warn' }, async () => {
    try {
      await sql`select 1`.execute(db);
      return { status: 'ok' };
    } catch (cause) {
      throw new ApiError('unavailable', 'The server cannot reach its database.', { cause });
    }
  });

  app.get('/about', (): About => ({
    links: { terms: config.TERMS_URL, privacy: config.PRIVACY_URL, accountDeletion: config.ACCOUNT_DELETION_URL },
  }));
}
