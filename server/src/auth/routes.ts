import {
  codeRequestSchema,
  refreshRequestSchema,
  verifyRequestSchema,
  type SignInReply,
} from '@journal/domain/api/auth';
import { findOrCreateAccount } from '../accounts/accounts.ts';
import type { Context } from '../context.ts';
import { findFamilyOf, toFamily } from '../families/family.ts';
import type { App } from '../http/app.ts';
import { redeemCode, sendCode } from './emailed-codes.ts';
import { limitIp } from './limit-ip.ts';
import { endSession, refreshSession, startSession } from './sessions.ts';

export function authRoutes(app: App, context: Context): void {
  // This never looks at accounts, so neither its reply nor its timing can tell whether the address has one.
  app.post('/auth/code', { schema: { body: codeRequestSchema } }, async (request, reply) => {
    await limitIp(context, request.ip);
    await sendCode(context, 'sign-in', request.body.email);
    return reply.status(204).send();
  });

  app.post('/auth/verify', { schema: { body: verifyRequestSchema } }, async (request): Promise<SignInReply> => {
    const { email, code } = request.body;
    await limitIp(context, request.ip);
    await redeemCode(context, 'sign-in', email, code);

    const account = await findOrCreateAccount(context, email);
    const tokens = await startSession(context, account.id);
    const family = await findFamilyOf(context.db, account.id);
    return { ...tokens, account, family: family ? toFamily(family, context.clock.nowMs()) : null };
  });

  app.post('/auth/refresh', { schema: { body: refreshRequestSchema } }, (request) =>
    refreshSession(context, request.body.refreshToken),
  );

  app.post('/auth/sign-out', { schema: { body: refreshRequestSchema } }, async (request, reply) => {
    await endSession(context, request.body.refreshToken);
    return reply.status(204).send();
  });
}
