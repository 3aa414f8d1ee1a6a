import { MIA } from '../../domain/test/builders.ts';
import { addCheckIn, remove, stored } from '../../mobile/test/open-test-store.ts';
import { aMember } from '../../server/test/documents.ts';
import { backUp, passNights } from '../../server/test/nights.ts';
import { parentAt, signIn } from '../../server/test/sign-in.ts';
import { ownerPhone, partnerPhone, serverForTests, syncAll, syncAndPart } from '../sync/support/phone.ts';

const server = await serverForTests();

test('a server restored to before a member was brought back does not take her reading from the family', async () => {
  const mum = await ownerPhone(server);
  const owner = parentAt(server, { ...(await signIn(server.running(), mum.email)), family: mum.inFamily.family });
  await owner.push([{ ...aMember(owner), id: MIA }]);
  const checkInId = await addCheckIn(mum.store, { thoughts: 'Again!' });
  await mum.sync();
  const backupId = await backUp(server.running(), owner);

  await remove(mum.store, MIA);
  await mum.sync();
  await passNights(server.running(), owner, 1);
  const copyWithoutMia = await server.copyDatabase();
  await owner.sendToFamily('POST', `/backups/${backupId}/restore`);
  await syncAndPart(mum);

  await server.restore(copyWithoutMia);
  await passNights(server.running(), owner, 31);
  await syncAll(mum);

  const newPhone = await partnerPhone(mum);
  expect(await stored(newPhone.store, checkInId)).toMatchObject({ thoughts: 'Again!' });
});
