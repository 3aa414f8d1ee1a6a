import { tokensSchema } from '@journal/domain/api/auth';
import { DAY_MS } from '@journal/domain/days';
import { countBy } from 'es-toolkit';
import { bearer, bodyOf, clientOf } from '../../test/client.ts';
import { dumpDatabase } from '../../test/inspect.ts';
import { serverForThisFile } from '../../test/server-fixtures.ts';
import { signIn } from '../../test/sign-in.ts';

const server = await serverForThisFile();
const send = clientOf(server);

type Held = { refreshToken: string };
const refresh = ({ refreshToken }: Held) => send('POST', '/auth/refresh', { refreshToken });
const signOut = ({ refreshToken }: Held) => send('POST', '/auth/sign-out', { refreshToken });
const successorOf = async (held: Held) => tokensSchema.parse(await bodyOf(refresh(held)));

test('a refresh gives an access token that works after the first has expired', async () => {
  const first = await signIn(server);
  server.clock.advance(DAY_MS);

  const { accessToken } = await successorOf(first);

  expect((await clientOf(server, bearer(accessToken))('POST', '/families')).status).toBe(200);
});

test('a rotated token still works when the reply with its successor was lost', async () => {
  const first = await signIn(server);
  await refresh(first);

  expect((await refresh(first)).status).toBe(200);
});

test('a rotated token stops working once its successor is used', async () => {
  const first = await signIn(server);
  await refresh(await successorOf(first));

  expect((await refresh(first)).error?.code).toBe('sign-in-expired');
});

test('a late repeat of a refresh does not spoil the successor that the phone holds', async () => {
  const first = await signIn(server);
  const held = await successorOf(first);
  await refresh(first);

  expect((await refresh(held)).status).toBe(200);
});

test('of two successors used at the same moment, only one lives on', async () => {
  const first = await signIn(server);
  const twins = [await successorOf(first), await successorOf(first)];

  const replies = await Promise.all(twins.map(refresh));

  expect(countBy(replies, (reply) => reply.status)).toEqual({ 200: 1, 401: 1 });
});

test('a sign-in expires after 180 days without use', async () => {
  const first = await signIn(server);

  server.clock.advance(180 * DAY_MS);

  expect((await refresh(first)).error?.code).toBe('sign-in-expired');
});

test('a sign-in that is used does not expire', async () => {
  const first = await signIn(server);
  server.clock.advance(170 * DAY_MS);
  const second = await successorOf(first);

  server.clock.advance(170 * DAY_MS);

  expect((await refresh(second)).status).toBe(200);
});

test('signing out revokes the token and a successor that never arrived', async () => {
  const first = await signIn(server);
  const lost = await successorOf(first);

  await signOut(first);

  expect([(await refresh(first)).status, (await refresh(lost)).status]).toEqual([401, 401]);
});

test('signing out leaves the account’s other phone signed in', async () => {
  const phone = await signIn(server);
  const tablet = await signIn(server, phone.account.email);

  await signOut(phone);

  expect((await refresh(tablet)).status).toBe(200);
});

test('signing out can be repeated', async () => {
  const first = await signIn(server);
  await signOut(first);

  expect((await signOut(first)).status).toBe(204);
});

test('the database holds no refresh token as it was issued', async () => {
  const { refreshToken } = await signIn(server);

  expect(await dumpDatabase(server)).not.toContain(refreshToken);
});
