import { sql } from 'kysely';
import { aMember } from '../../test/documents.ts';
import { serverForThisFile } from '../../test/server-fixtures.ts';
import { inviteCodeOf, newOwner } from '../../test/sign-in.ts';

const server = await serverForThisFile({ settings: { LOG_LEVEL: 'info' } });

const logged = () => server.logLines.map((line): unknown => JSON.parse(line));

test('a request is logged as JSON, by its route and client address', async () => {
  await (await newOwner(server)).pull();

  const req = { method: 'POST', route: '/families/:familyId/sync/pull', ip: '127.0.0.1' };
  expect(logged()).toContainEqual(expect.objectContaining({ req }));
});

test('the log holds no user content, code or token, whether requests succeed or fail', async () => {
  const owner = await newOwner(server, 'wilhelmina@example.com');
  const joinCode = await inviteCodeOf(owner);
  await owner.send('POST', '/families/join', { code: joinCode });
  await owner.push([aMember(owner, 'Wilhelmina'), aMember(owner, 'Wilhelmina'.repeat(9))]);
  await owner.pull();
  await owner.sendToFamily('GET', '/export');
  await owner.sendToFamily('POST', '/sync/push', 'Wilhelmina is no JSON');
  await owner.send('GET', '/Wilhelmina?name=Wilhelmina');
  await owner.sendToFamily('GET', '/Wilhelmina%ff.jpg');
  server.mailer.isDown = true;
  await owner.send('POST', '/account/deletion-code');

  const signInCode = server.mailer.codeFor(owner.account.email);
  const secrets = ['wilhelmina', `\\b${signInCode}\\b`, joinCode, owner.accessToken, owner.refreshToken];
  expect(server.logLines.join('')).not.toMatch(new RegExp(secrets.join('|'), 'i'));
});

test('a database error is logged by its code, without the value that it quotes', async () => {
  const { db, log } = server.context;
  const failing = sql`select ${'Wilhelmina\n    at bedtime'}::uuid`.execute(db);

  await failing.catch((error: unknown) => log.error({ err: error }, 'A query failed'));

  expect(logged().at(-1)).toMatchObject({ err: { type: 'DatabaseError', code: '22P02' } });
  expect(server.logLines.at(-1)).not.toMatch(/Wilhelmina|bedtime/);
});
