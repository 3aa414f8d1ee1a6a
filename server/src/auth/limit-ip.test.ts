import { clientOf } from '../../test/client.ts';
import { serverForThisFile, serverForThisTest } from '../../test/server-fixtures.ts';
import { newEmail } from '../../test/sign-in.ts';

const ONE_TRY = { TRIES_PER_IP_PER_HOUR: '1' };
const proxied = await serverForThisFile({ settings: { ...ONE_TRY, TRUSTED_PROXIES: '127.0.0.0/8' } });

/** Asks for a code once with each X-Forwarded-For header. */
async function statusesFor(server: { url: string }, ...forwardedFor: string[]) {
  const statuses = [];
  for (const header of forwardedFor) {
    const send = clientOf(server, { 'x-forwarded-for': header });
    statuses.push((await send('POST', '/auth/code', { email: newEmail() })).status);
  }
  return statuses;
}

test('behind a trusted proxy, each client has its own allowance', async () => {
  expect(await statusesFor(proxied, '192.0.2.1', '192.0.2.2', '192.0.2.1')).toEqual([204, 204, 429]);
});

test('a client gains nothing by sending an address of its own through the proxy', async () => {
  expect(await statusesFor(proxied, '198.51.100.1, 192.0.2.3', '198.51.100.2, 192.0.2.3')).toEqual([204, 429]);
});

test('the addresses of one IPv6 network share an allowance', async () => {
  expect(await statusesFor(proxied, '2001:db8:0:1::a', '2001:db8:0:2::a', '2001:db8:0:1::b')).toEqual([204, 204, 429]);
});

test('IPv4 clients that are written as IPv6 stay apart', async () => {
  expect(await statusesFor(proxied, '::ffff:192.0.2.4', '::ffff:192.0.2.5')).toEqual([204, 204]);
});

test('with no trusted proxy, X-Forwarded-For is ignored', async () => {
  const direct = await serverForThisTest({ settings: ONE_TRY });

  expect(await statusesFor(direct, '192.0.2.1', '192.0.2.2')).toEqual([204, 429]);
});
