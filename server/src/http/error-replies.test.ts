import { clientOf } from '../../test/client.ts';
import { serverForThisFile } from '../../test/server-fixtures.ts';

const server = await serverForThisFile();
const send = clientOf(server);

test.each([
  { what: 'an unknown route', path: '/nowhere', body: undefined, code: 'not-found' },
  { what: 'a malformed path', path: '/families/%ff/invites', body: undefined, code: 'invalid-request' },
  { what: 'a missing body', path: '/auth/code', body: undefined, code: 'invalid-request' },
  { what: 'broken JSON', path: '/auth/code', body: '{"email":', code: 'invalid-request' },
  { what: 'a body that is not JSON', path: '/auth/code', body: Buffer.from('photo'), code: 'invalid-request' },
])('$what gets one of our own codes, and words that a parent can act on', async ({ path, body, code }) => {
  const message = 'The server did not understand the app. Update the app and try again.';

  expect((await send('POST', path, body)).error).toEqual({ code, message });
});
