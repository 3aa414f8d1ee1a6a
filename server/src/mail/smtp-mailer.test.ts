import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { clientOf } from '../../test/client.ts';
import { serverForThisFile } from '../../test/server-fixtures.ts';
import { signIn } from '../../test/sign-in.ts';
import { smtpMailer } from './smtp-mailer.ts';

const UNKNOWN_RECIPIENT = 'nobody@example.com';
const inbox = new Map<string, string>();

const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, done) => done(address === UNKNOWN_RECIPIENT ? new Error('No such user') : null),
  async onData(message, session, done) {
    inbox.set(session.envelope.rcptTo[0].address, await text(message));
    done();
  },
});
const listener = smtp.listen(0, '127.0.0.1');
await once(listener, 'listening');
afterAll(() => new Promise((resolve) => smtp.close(resolve)));

const mailer = smtpMailer({
  SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
  MAIL_FROM: 'Reading Journal <hello@example.com>',
});
const server = await serverForThisFile({ services: { mailer } });

test('a code that arrives by SMTP signs its address in', async () => {
  const codeFor = (email: string) => inbox.get(email)?.match(/^\d{6}$/m)?.[0] ?? '';

  const { account } = await signIn({ url: server.url, mailer: { codeFor } }, 'mum@example.com');

  expect(account.email).toBe('mum@example.com');
});

test('mail comes from the operator’s address', async () => {
  await mailer.send({ to: 'dad@example.com', subject: 'Hello', text: 'Hello' });

  expect(inbox.get('dad@example.com')).toContain('From: Reading Journal <hello@example.com>');
});

test('the user hears when the SMTP server refuses the mail', async () => {
  const { error } = await clientOf(server)('POST', '/auth/code', { email: UNKNOWN_RECIPIENT });

  expect(error?.message).toBe('We could not send the email. Check the address and try again.');
});
