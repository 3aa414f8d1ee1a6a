import { countBy } from 'es-toolkit';
import { aMember } from '../../test/documents.ts';
import { BEFORE_THE_WAIT_ENDS, dumpDatabase, startWaitingPull } from '../../test/inspect.ts';
import { serverForThisFile } from '../../test/server-fixtures.ts';
import { inviteCodeOf, newOwner, newPartner, type Parent } from '../../test/sign-in.ts';
import { push } from '../sync/push.ts';

const server = await serverForThisFile();

const remove = (by: Parent, adult: Parent) => by.sendToFamily('DELETE', `/adults/${adult.account.id}`);
const leave = (adult: Parent) => remove(adult, adult);

async function twoParents() {
  const owner = await newOwner(server);
  return { owner, partner: await newPartner(server, owner) };
}

test('the adults are listed in the order in which they joined', async () => {
  const { owner, partner } = await twoParents();

  expect((await owner.sendToFamily('GET', '/adults')).body).toMatchObject({ adults: [owner.account, partner.account] });
});

test('a removed adult loses access at once, though their token is still good', async () => {
  const { owner, partner } = await twoParents();

  await remove(owner, partner);

  const { error } = await partner.sendToFamily('GET', '/adults');
  expect(error).toEqual({ code: 'family-access-lost', message: 'Access to family lost' });
});

test('a removed adult’s waiting pull is refused', BEFORE_THE_WAIT_ENDS, async () => {
  const { owner, partner } = await twoParents();
  const { reply } = await startWaitingPull(server, partner);

  await remove(owner, partner);

  expect((await reply).error?.code).toBe('family-access-lost');
});

test('a push that was already on its way is refused too', async () => {
  const { owner, partner } = await twoParents();
  const caller = { accountId: partner.account.id, familyId: partner.family.id };
  await remove(owner, partner);

  const pushing = push(server.context, caller, { seenCommits: [], documents: [aMember(partner)] });

  await expect(pushing).rejects.toThrow('Access to family lost');
});

test('only the owner can remove another adult', async () => {
  const { owner, partner } = await twoParents();

  expect((await remove(partner, owner)).error?.code).toBe('owner-only');
});

test('an owner cannot remove an adult of another family', async () => {
  const { partner } = await twoParents();

  await remove(await newOwner(server), partner);

  expect((await partner.sendToFamily('GET', '/adults')).status).toBe(200);
});

test('an adult who has left can join another family', async () => {
  const { partner } = await twoParents();
  const other = await newOwner(server);
  await leave(partner);

  const reply = await partner.send('POST', '/families/join', { code: await inviteCodeOf(other) });

  expect(reply.body).toEqual(other.family);
});

test(
  'when the owner leaves, the first to have joined hears that they own the family',
  BEFORE_THE_WAIT_ENDS,
  async () => {
    const { owner, partner } = await twoParents();
    await newPartner(server, owner);
    const { reply } = await startWaitingPull(server, partner);

    await leave(owner);

    expect((await reply).body).toMatchObject({ family: { ownerUserId: partner.account.id } });
  },
);

test('an owner who has left cannot come back by an invite of their own', async () => {
  const { owner } = await twoParents();
  const code = await inviteCodeOf(owner);

  await leave(owner);

  expect((await owner.send('POST', '/families/join', { code })).error?.code).toBe('wrong-code');
});

test('the last adult cannot leave a family that has members', async () => {
  const owner = await newOwner(server);
  await owner.push([aMember(owner)]);

  expect((await leave(owner)).error?.code).toBe('conflict');
});

test('when both adults leave at the same moment, one stays with the journal', async () => {
  const { owner, partner } = await twoParents();
  await owner.push([aMember(owner)]);

  const replies = await Promise.all([leave(owner), leave(partner)]);

  expect(countBy(replies, (reply) => reply.status)).toEqual({ 204: 1, 409: 1 });
});

test('an empty family is erased when its last adult leaves', async () => {
  const owner = await newOwner(server);

  await leave(owner);

  expect(await dumpDatabase(server)).not.toContain(owner.family.id);
});
