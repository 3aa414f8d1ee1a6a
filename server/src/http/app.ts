import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Context } from '../context.ts';
import type { Caller } from '../families/access.ts';

/** Fastify, with each route's input typed by its zod schema. */
export type App = FastifyInstance<Server, IncomingMessage, ServerResponse, FastifyBaseLogger, ZodTypeProvider>;

declare module 'fastify' {
  interface FastifyInstance {
    context: Context;
  }

  interface FastifyRequest {
    /** Set on routes behind `requireSignIn`. */
    accountId: string;
    /** Set on routes behind `requireFamilyAccess`. */
    caller: Caller;
  }
}
