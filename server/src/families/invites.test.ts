import { DAY_MS, MINUTE_MS } from '@journal/domain/days';
import { countBy, range } from 'es-toolkit';
import { dumpDatabase } from '../../test/inspect.ts';
import { serverForThisFile } from '../../test/server-fixtures.ts';
import { inviteCodeOf, newOwner, newPartner, signIn, type SignedIn } from '../../test/sign-in.ts';

const server = await serverForThisFile();

const join = (adult: SignedIn, code: string) => adult.send('POST', '/families/join', { code });

test('whoever starts a family owns it, on the free tier', async () => {
  const { account, family } = await newOwner(server);

  expect(family).toMatchObject({ ownerUserId: account.id, memberTier: 'free', premiumExpiresAt: null });
});

test('starting a family twice at the same moment gives one family', async () => {
  const adult = await signIn(server);

  const [first, second] = await Promise.all([adult.send('POST', '/families'), adult.send('POST', '/families')]);

  expect(second).toMatchObject({ status: 200, body: first.body });
});

test('a join code may be typed in any case, with stray spaces', async () => {
  const owner = await newOwner(server);
  const code = await inviteCodeOf(owner);

  const reply = await join(await signIn(server), ` ${code.slice(0, 3)} ${code.slice(3)} `.toLowerCase());

  expect(reply.body).toEqual(owner.family);
});

test('only the owner can invite', async () => {
  const partner = await newPartner(server, await newOwner(server));

  expect((await partner.sendToFamily('POST', '/invites')).error?.code).toBe('owner-only');
});

test('a join code lets one adult in, even when two try it at the same moment', async () => {
  const code = await inviteCodeOf(await newOwner(server));
  const adults = [await signIn(server), await signIn(server)];

  const replies = await Promise.all(adults.map((adult) => join(adult, code)));

  expect(countBy(replies, (reply) => reply.status)).toEqual({ 200: 1, 400: 1 });
});

test('joining can be repeated after a lost reply', async () => {
  const owner = await newOwner(server);
  const code = await inviteCodeOf(owner);
  const adult = await signIn(server);
  await join(adult, code);

  expect((await join(adult, code)).body).toEqual(owner.family);
});

test.each([
  { after: 'just under 24 hours', afterMs: DAY_MS - 5 * MINUTE_MS, status: 200 },
  { after: '24 hours', afterMs: DAY_MS, status: 400 },
])('after $after, a join code gets $status', async ({ afterMs, status }) => {
  const code = await inviteCodeOf(await newOwner(server));

  server.clock.advance(afterMs);

  expect((await join(await signIn(server), code)).status).toBe(status);
});

test('a new invite replaces the last', async () => {
  const owner = await newOwner(server);
  const firstCode = await inviteCodeOf(owner);
  await inviteCodeOf(owner);

  expect((await join(await signIn(server), firstCode)).error?.code).toBe('wrong-code');
});

test('an account is in one family at a time', async () => {
  const code = await inviteCodeOf(await newOwner(server));

  expect((await join(await newOwner(server), code)).error?.code).toBe('conflict');
});

test('after ten wrong join codes even the right one has to wait', async () => {
  const code = await inviteCodeOf(await newOwner(server));
  const guesser = await signIn(server);
  await Promise.all(range(10).map(() => join(guesser, '000000')));

  expect((await join(guesser, code)).error?.code).toBe('rate-limited');
});

test('the database holds no join code as it was shown', async () => {
  const code = await inviteCodeOf(await newOwner(server));

  expect(await dumpDatabase(server)).not.toContain(code);
});
