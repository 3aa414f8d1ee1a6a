import { aBook, aMember } from '../../test/documents.ts';
import { BEFORE_THE_WAIT_ENDS, dumpDatabase, startWaitingPull } from '../../test/inspect.ts';
import { backUp } from '../../test/nights.ts';
import { uploadPhoto } from '../../test/photos.ts';
import { serverForThisFile } from '../../test/server-fixtures.ts';
import { deleteAccountOf, newOwner, newPartner, signIn, type SignedIn } from '../../test/sign-in.ts';

const server = await serverForThisFile();

const confirm = (adult: SignedIn) =>
  adult.send('POST', '/account/delete', { code: server.mailer.codeFor(adult.account.email) });

test('a sign-in code does not confirm a deletion', async () => {
  const adult = await signIn(server);
  await adult.send('POST', '/account/deletion-code');
  await adult.send('POST', '/auth/code', { email: adult.account.email });

  expect((await confirm(adult)).error?.code).toBe('wrong-code');
});

test('a deleted account’s address leaves the database', async () => {
  const adult = await signIn(server);

  await deleteAccountOf(server, adult);

  expect(await dumpDatabase(server)).not.toContain(adult.account.email);
});

test('a deleted account’s phones cannot refresh', async () => {
  const adult = await signIn(server);

  await deleteAccountOf(server, adult);

  const reply = await adult.send('POST', '/auth/refresh', { refreshToken: adult.refreshToken });
  expect(reply.error?.code).toBe('sign-in-expired');
});

test('a deleted account’s last access token starts no family', async () => {
  const adult = await signIn(server);

  await deleteAccountOf(server, adult);

  expect((await adult.send('POST', '/families')).error?.code).toBe('sign-in-expired');
});

test('a deletion can be repeated after a lost reply', async () => {
  const adult = await signIn(server);
  await deleteAccountOf(server, adult);

  expect((await confirm(adult)).status).toBe(204);
});

test('the account’s other phone hears that it has lost the family', BEFORE_THE_WAIT_ENDS, async () => {
  const owner = await newOwner(server);
  const { reply } = await startWaitingPull(server, owner);

  await deleteAccountOf(server, owner);

  expect((await reply).error?.code).toBe('family-access-lost');
});

test('if another adult remains, they own the family and its journal', async () => {
  const owner = await newOwner(server);
  const partner = await newPartner(server, owner);
  const mia = aMember(owner);
  await owner.push([mia]);

  await deleteAccountOf(server, owner);

  expect(await partner.pull()).toMatchObject({ documents: [mia], family: { ownerUserId: partner.account.id } });
});

test('with the last adult, every row of the family goes', async () => {
  const owner = await newOwner(server);
  const { key } = await uploadPhoto(owner);
  await owner.push([aMember(owner), aBook(owner, { coverImageKey: key })]);
  await backUp(server, owner);

  await deleteAccountOf(server, owner);

  expect(await dumpDatabase(server)).not.toContain(owner.family.id);
});
