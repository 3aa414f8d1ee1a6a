import { deleteAccountRequestSchema } from '@journal/domain/api/auth';
import { redeemCode, sendCode } from '../auth/emailed-codes.ts';
import { signInExpired } from '../auth/sessions.ts';
import type { Context } from '../context.ts';
import type { App } from '../http/app.ts';
import { findAccount } from './accounts.ts';
import { deleteAccount } from './delete-account.ts';

export function accountRoutes(app: App, context: Context): void {
  app.post('/account/deletion-code', async (request, reply) => {
    const account = await findAccount(context.db, request.accountId);
    if (!account) throw signInExpired();

    await sendCode(context, 'delete-account', account.email);
    return reply.status(204).send();
  });

  app.post('/account/delete', { schema: { body: deleteAccountRequestSchema } }, async (request, reply) => {
    const account = await findAccount(context.db, request.accountId);

    // With no account, this is a repeat after a lost reply. The phone must hear that it worked, to erase its copy.
    if (account) {
      await redeemCode(context, 'delete-account', account.email, request.body.code);
      await deleteAccount(context, account);
    }
    return reply.status(204).send();
  });
}
