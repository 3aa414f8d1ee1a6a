import { clientOf } from '../../server/test/client.ts';
import { newEmail, newOwner } from '../../server/test/sign-in.ts';
import { createDeployment, type DeployedServer, type Deployment } from './deployment.ts';
import { newCheckIn } from './phones.ts';
import { startWaitingToBeWoken } from './waiting.ts';

let deployment: Deployment;
let first: DeployedServer;
let second: DeployedServer;

// They start together on an empty database, so both race to migrate it.
beforeAll(async () => {
  deployment = await createDeployment();
  [first, second] = await Promise.all([deployment.startServer(), deployment.startServer()]);
});
afterAll(() => deployment.remove());

const askForCode = (server: DeployedServer, email: string) => clientOf(server)('POST', '/auth/code', { email });
const tryCode = (server: DeployedServer, email: string, code: string) =>
  clientOf(server)('POST', '/auth/verify', { email, code });

test('a save through one process wakes a pull waiting on the other', async () => {
  const parent = await newOwner(first);
  const checkIn = newCheckIn(parent);
  const { reply } = await startWaitingToBeWoken(second, parent);

  await parent.push([checkIn]);

  expect((await reply).documents).toEqual([checkIn]);
});

test('a code that one process mailed signs in at the other', async () => {
  const email = newEmail();
  await askForCode(first, email);

  expect((await tryCode(second, email, first.mailer.codeFor(email))).status).toBe(200);
});

test('five codes an hour is the limit for both together', async () => {
  const email = newEmail();
  for (const server of [first, second, first, second, first]) await askForCode(server, email);

  expect((await askForCode(second, email)).error?.code).toBe('rate-limited');
});

test('five wrong guesses spread over both use a code up', async () => {
  const email = newEmail();
  await askForCode(first, email);
  const code = first.mailer.codeFor(email);
  const wrongCode = code === '000000' ? '111111' : '000000';

  for (const server of [first, second, first, second, first]) await tryCode(server, email, wrongCode);

  expect((await tryCode(second, email, code)).error?.code).toBe('wrong-code');
});
