import type { BackupsReply } from '@journal/domain/api/backups';
import { z } from 'zod';
import type { Context } from '../context.ts';
import type { App } from '../http/app.ts';
import { previewRestore, restore } from './restore.ts';

const schema = { params: z.object({ backupId: z.uuid().toLowerCase() }) };

export function backupRoutes(family: App, context: Context): void {
  family.get('/backups', async ({ caller }): Promise<BackupsReply> => {
    const rows = await context.db
      .selectFrom('backups')
      .select(['id', 'createdAt'])
      .where('familyId', '=', caller.familyId)
      .orderBy('seq', 'desc')
      .execute();
    return { backups: rows.map(({ id, createdAt }) => ({ id, createdAt: createdAt.toISOString() })) };
  });

  family.get('/backups/:backupId/preview', { schema }, ({ caller, params }) =>
    previewRestore(context, caller, params.backupId),
  );

  family.post('/backups/:backupId/restore', { schema }, ({ caller, params }) =>
    restore(context, caller, params.backupId),
  );
}
