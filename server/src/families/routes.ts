import { joinRequestSchema } from '@journal/domain/api/families';
import { HOUR_MS } from '@journal/domain/days';
import { z } from 'zod';
import { limitIp } from '../auth/limit-ip.ts';
import type { Context } from '../context.ts';
import type { App } from '../http/app.ts';
import { listAdults, removeAdult } from './adults.ts';
import { createInvite, joinFamily } from './invites.ts';
import { startFamily } from './start-family.ts';

const JOINS_PER_ACCOUNT = { name: 'joins', tries: 10, periodMs: HOUR_MS };

const adultParamsSchema = z.object({ userId: z.uuid().toLowerCase() });

export function startOrJoinRoutes(app: App, context: Context): void {
  app.post('/families', (request) => startFamily(context, request.accountId));

  app.post('/families/join', { schema: { body: joinRequestSchema } }, async (request) => {
    await limitIp(context, request.ip);
    await context.rateLimits.spend(JOINS_PER_ACCOUNT, request.accountId);
    return joinFamily(context, request.accountId, request.body.code);
  });
}

export function adultRoutes(family: App, context: Context): void {
  family.post('/invites', (request) => createInvite(context, request.caller));

  family.get('/adults', async (request) => ({ adults: await listAdults(context.db, request.caller.familyId) }));

  family.delete('/adults/:userId', { schema: { params: adultParamsSchema } }, async (request, reply) => {
    await removeAdult(context, request.caller, request.params.userId);
    return reply.status(204).send();
  });
}
