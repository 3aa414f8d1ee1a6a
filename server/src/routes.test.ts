import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { DAY_MS } from '@journal/domain/days';
import type { FastifyInstance } from 'fastify';
import { SignJWT, UnsecuredJWT } from 'jose';
import { bearer, clientOf } from '../test/client.ts';
import { serverForThisFile } from '../test/server-fixtures.ts';
import { newOwner } from '../test/sign-in.ts';

/** A route that is in neither list must be a family's own. */
const PUBLIC = [
  'GET /health',
  'GET /about',
  'POST /auth/code',
  'POST /auth/verify',
  'POST /auth/refresh',
  'POST /auth/sign-out',
  'POST /purchases/notifications/:store',
];
const FOR_ANY_ACCOUNT = [
  'POST /account/deletion-code',
  'POST /account/delete',
  'POST /families',
  'POST /families/join',
  'GET /purchases/stores',
  'GET /catalogue/:isbn',
  'GET /catalogue/:isbn/cover',
];

type Route = { method: string; url: string };

// Fastify announces each new instance here, before it has any route.
const routes: Route[] = [];
subscribe('fastify.initialization', (message) => {
  (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url }) => {
    routes.push(...[method].flat().map((name) => ({ method: name, url })));
  });
});

const server = await serverForThisFile();
const owner = await newOwner(server);
const stranger = await newOwner(server);

const nameOf = ({ method, url }: Route) => `${method === 'HEAD' ? 'GET' : method} ${url}`;
const guardedRoutes = routes.filter((route) => !PUBLIC.includes(nameOf(route)));
const familyRoutes = guardedRoutes.filter((route) => !FOR_ANY_ACCOUNT.includes(nameOf(route)));

async function statusOf({ method, url }: Route, headers?: Record<string, string>) {
  const path = url.replace(':familyId', owner.family.id).replace(/:\w+/g, randomUUID());
  return (await clientOf(server, headers)(method, path)).status;
}

test('every listed route exists', () => {
  expect(routes.map(nameOf)).toEqual(expect.arrayContaining([...PUBLIC, ...FOR_ANY_ACCOUNT]));
});

test.each(guardedRoutes)('$method $url refuses a request with no token', async (route) => {
  expect(await statusOf(route)).toBe(401);
});

test.each(guardedRoutes)('$method $url refuses an expired token', async (route) => {
  server.clock.advance(DAY_MS);

  expect(await statusOf(route, bearer(owner.accessToken))).toBe(401);
});

test.each(familyRoutes)('$method $url refuses another family’s token', async (route) => {
  expect(await statusOf(route, bearer(stranger.accessToken))).toBe(403);
});

describe('a token that the server did not sign', () => {
  const route = { method: 'GET', url: '/families/:familyId/adults' };
  const claims = { sub: owner.account.id, exp: (Date.now() + DAY_MS) / 1000 };

  test('is refused when it has no signature', async () => {
    expect(await statusOf(route, bearer(new UnsecuredJWT(claims).encode()))).toBe(401);
  });

  test('is refused when another secret signed it', async () => {
    const token = await new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(Buffer.alloc(32));

    expect(await statusOf(route, bearer(token))).toBe(401);
  });
});
