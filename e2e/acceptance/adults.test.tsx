import { screen, waitFor } from '@testing-library/react-native';
import { openTab, tap } from '../../mobile/test/actions.ts';
import { mia } from '../../mobile/test/journal.ts';
import { newPartner, signIn } from '../../server/test/sign-in.ts';
import { server } from '../support/server.ts';
import { newFamily, openFamily, openPhoneOf } from './support/phones.ts';

async function twoParents() {
  const owner = await newFamily({ journal: [mia] });
  return { owner, partner: await newPartner(server, owner) };
}

async function openAdultsAs(parent) {
  const phone = await openPhoneOf(parent);
  await openTab('Me');
  await tap(/^Adults/);
  return phone;
}

test('the code that the owner shares lets another adult in', async () => {
  const { owner, phone } = await openFamily({ journal: [mia] });
  await openTab('Me');
  await tap(/^Invite an adult/);

  await tap('Make a code');
  await tap('Share the code');

  const code = phone.sharing.sharedTexts[0].slice(-6);
  const joined = await (await signIn(server)).send('POST', '/families/join', { code });
  expect(joined.body).toMatchObject({ id: owner.family.id });
});

test('the owner removes an adult', async () => {
  const { owner, partner } = await twoParents();
  const phone = await openAdultsAs(owner);

  await tap(`Remove ${partner.account.email}`);
  await phone.dialogs.answer('Remove');

  await waitFor(() => expect(screen.queryByText(partner.account.email)).not.toBeOnTheScreen());
  expect((await partner.sendToFamily('GET', '/adults')).status).toBe(403);
});

test('a removed adult’s phone signs out with "Access to family lost"', async () => {
  const { owner, partner } = await twoParents();
  await openPhoneOf(partner);

  await owner.sendToFamily('DELETE', `/adults/${partner.account.id}`);

  expect(await screen.findByText('Access to family lost')).toBeOnTheScreen();
});

test('an adult who is not the owner can neither invite nor remove', async () => {
  const { owner, partner } = await twoParents();

  await openAdultsAs(partner);

  await screen.findByText(owner.account.email);
  expect(screen.queryByRole('button', { name: /^(Invite|Remove)/ })).not.toBeOnTheScreen();
});

test('an adult who leaves can start or join another family', async () => {
  const { partner } = await twoParents();
  const phone = await openAdultsAs(partner);

  await tap('Leave this family');
  await phone.dialogs.answer('Leave');

  expect(await screen.findByRole('button', { name: 'Start a family' })).toBeOnTheScreen();
});
