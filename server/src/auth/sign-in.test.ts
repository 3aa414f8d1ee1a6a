import { HOUR_MS, MINUTE_MS } from '@journal/domain/days';
import { countBy, range } from 'es-toolkit';
import { decodeJwt } from 'jose';
import { clientOf } from '../../test/client.ts';
import { dumpDatabase } from '../../test/inspect.ts';
import { serverForThisFile } from '../../test/server-fixtures.ts';
import { newEmail, newOwner, signIn } from '../../test/sign-in.ts';
import { runNightly } from '../jobs/nightly.ts';

const server = await serverForThisFile();
const send = clientOf(server);

const askForCode = (email: string) => send('POST', '/auth/code', { email });
const verify = (email: string, code: string) => send('POST', '/auth/verify', { email, code });

async function mailedCode(email = newEmail()) {
  await askForCode(email);
  const code = server.mailer.codeFor(email);
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

function guessAtOnce(count: number, email: string, code: string) {
  return Promise.all(range(count).map(() => verify(email, code)));
}

test('the mailed code signs a new address in, with no family yet', async () => {
  const { email, code } = await mailedCode();

  expect((await verify(email, code)).body).toMatchObject({ account: { email }, family: null });
});

test('signing in again finds the same account and its family', async () => {
  const owner = await newOwner(server);

  expect(await signIn(server, owner.account.email)).toMatchObject({ account: owner.account, family: owner.family });
});

test('the access token’s subject is the account', async () => {
  const { accessToken, account } = await signIn(server);

  expect(decodeJwt(accessToken).sub).toBe(account.id);
});

test('an address and a code may be typed in any case, with stray spaces', async () => {
  await askForCode(' Mum@Example.COM ');
  const code = server.mailer.codeFor('mum@example.com');

  const reply = await verify('MUM@example.com\n', ` ${code.slice(0, 3)} ${code.slice(3)} `);

  expect(reply.body).toMatchObject({ account: { email: 'mum@example.com' } });
});

test.each(['mum', 'mum@example.com, dad@example.com', 'mum@example.com\r\nBcc: dad@example.com'])(
  '%j is refused as no address',
  async (typed) => {
    expect((await askForCode(typed)).error?.message).toBe('Enter an email address, such as name@example.com.');
  },
);

test('a code works once, even when it arrives twice at the same moment', async () => {
  const { email, code } = await mailedCode();

  const replies = await guessAtOnce(2, email, code);

  expect(countBy(replies, (reply) => reply.status)).toEqual({ 200: 1, 400: 1 });
});

test('a code stops working after ten minutes', async () => {
  const { email, code } = await mailedCode();

  server.clock.advance(10 * MINUTE_MS);

  expect((await verify(email, code)).error?.code).toBe('wrong-code');
});

test('a code works only for the address that it was sent to', async () => {
  const mine = await mailedCode();
  const theirs = await mailedCode();

  expect((await verify(theirs.email, mine.code)).error?.code).toBe('wrong-code');
});

test('a new code replaces the last', async () => {
  const first = await mailedCode();
  await mailedCode(first.email);

  expect((await verify(first.email, first.code)).error?.code).toBe('wrong-code');
});

test('the fifth attempt can still succeed', async () => {
  const { email, code, wrongCode } = await mailedCode();
  await guessAtOnce(4, email, wrongCode);

  expect((await verify(email, code)).status).toBe(200);
});

test('after five wrong attempts the right code is refused', async () => {
  const { email, code, wrongCode } = await mailedCode();
  await guessAtOnce(5, email, wrongCode);

  expect((await verify(email, code)).error?.message).toBe('That code no longer works. Ask for a new one.');
});

test('of thirty guesses at the same moment, five are compared with the code', async () => {
  const { email, wrongCode } = await mailedCode();

  const replies = await guessAtOnce(30, email, wrongCode);

  expect(replies.filter((reply) => reply.error?.message.startsWith('That code is not right'))).toHaveLength(5);
});

test('asking for new codes is no way round the attempts', async () => {
  const email = newEmail();
  for (let count = 0; count < 3; count++) await guessAtOnce(5, email, (await mailedCode(email)).wrongCode);

  const reply = await verify(email, (await mailedCode(email)).code);

  expect(reply.error).toEqual({ code: 'rate-limited', message: 'Too many tries. Try again in 24 hours.' });
});

test('an address gets five codes an hour', async () => {
  const email = newEmail();

  const replies = await Promise.all(range(7).map(() => askForCode(email)));

  expect(countBy(replies, (reply) => reply.status)).toEqual({ 204: 5, 429: 2 });
});

test('no reply tells whether an address has an account', async () => {
  async function repliesFor(email: string) {
    const replies = [await verify(email, '000000'), await askForCode(email)];
    replies.push(await verify(email, (await mailedCode(email)).wrongCode));
    return replies.map(({ status, body }) => ({ status, body }));
  }
  const { account } = await signIn(server);

  expect(await repliesFor(account.email)).toEqual(await repliesFor(newEmail()));
});

test('a mail that cannot be sent is reported', async () => {
  server.mailer.isDown = true;

  expect((await askForCode(newEmail())).error).toEqual({
    code: 'unavailable',
    message: 'We could not send the email. Check the address and try again.',
  });
});

test('mails that could not be sent use up none of the address’s codes', async () => {
  const email = newEmail();
  server.mailer.isDown = true;
  for (let count = 0; count < 5; count++) await askForCode(email);

  server.mailer.isDown = false;

  expect((await askForCode(email)).status).toBe(204);
});

test('the database holds no code as it was sent', async () => {
  const { code } = await mailedCode();

  expect(await dumpDatabase(server)).not.toContain(`"${code}"`);
});

test('an address that never signed in is forgotten overnight', async () => {
  const { email } = await mailedCode();

  server.clock.advance(HOUR_MS);
  await runNightly(server.context);

  expect(await dumpDatabase(server)).not.toContain(email);
});
