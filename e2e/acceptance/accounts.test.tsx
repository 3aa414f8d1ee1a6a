import { screen, waitFor } from '@testing-library/react-native';
import { REMINDER_TIMES } from '../../mobile/src/features/plans/reminders.ts';
import { openTab, tap, type } from '../../mobile/test/actions.ts';
import { aPlan, dad, mia } from '../../mobile/test/journal.ts';
import { killApp, renderApp } from '../../mobile/test/render-app.tsx';
import { newEmail, newPartner, signIn } from '../../server/test/sign-in.ts';
import { server } from '../support/server.ts';
import { newFamily, newPhone, openFamily, signInAs } from './support/phones.ts';

async function signOut(phone) {
  await openTab('Me');
  await tap(/^Sign out/);
  await phone.dialogs.answer('Sign out');
  await screen.findByLabelText('Email');
}

async function addLeoOffline(phone) {
  phone.network.setOnline(false);
  await openTab('Me');
  await tap('Add member');
  await type('Name', 'Leo');
  await tap('Save');
  await screen.findByText('1 change waiting');
}

function expectOnServer(parent, name) {
  return waitFor(async () => expect((await parent.pull()).documents).toContainEqual(expect.objectContaining({ name })));
}

test('an expired sign-in keeps unsent work, and sends it after signing in again', async () => {
  const { owner, phone } = await openFamily({ journal: [mia] });
  await addLeoOffline(phone);
  await killApp(phone);
  await owner.send('POST', '/auth/sign-out', { refreshToken: owner.refreshToken });

  phone.network.setOnline(true);
  await renderApp(phone);
  await screen.findByText(/^Your sign-in has expired/);
  await signInAs(owner.account.email);

  await expectOnServer(owner, 'Leo');
});

describe('after Sign out', () => {
  test('the next account sees nothing of the last, not even its unsent work', async () => {
    const next = await newFamily({ journal: [dad] });
    const { phone } = await openFamily({ journal: [mia] });
    await addLeoOffline(phone);
    await signOut(phone);

    phone.network.setOnline(true);
    await signInAs(next.account.email);

    await screen.findByRole('button', { name: 'Dad' });
    expect(screen.queryAllByText(/Mia|Leo/, { includeHiddenElements: true })).toEqual([]);
  });

  test('no plan reminder is left', async () => {
    const plan = aPlan();
    const services = newPhone();
    services.permissions.set('notifications', true);
    const { phone } = await openFamily({
      services,
      journal: [mia, plan],
      prepare: (store) => store.write(({ saveSetting }) => saveSetting(REMINDER_TIMES, { [plan.id]: '21:00' })),
    });
    await waitFor(() => expect(phone.reminders.scheduled()).not.toEqual([]));

    await signOut(phone);

    await waitFor(() => expect(phone.reminders.scheduled()).toEqual([]));
  });
});

describe('deleting an account', () => {
  async function askForDeletionCode() {
    await tap('Delete account');
    await tap('Email me a code');
    await screen.findByLabelText('Code');
  }

  async function confirmDeletion(email) {
    await type('Code', await server.mailer.codeFor(email));
    await tap('Delete my account');
    await screen.findByText('Your account is deleted');
  }

  async function openMe() {
    const family = await openFamily({ journal: [mia] });
    await openTab('Me');
    return family;
  }

  test('warns that the store keeps billing', async () => {
    await openMe();

    await tap('Delete account');

    expect(await screen.findByText(/the App Store keeps billing you/)).toBeOnTheScreen();
  });

  test('of the only adult erases the family, on the server and on the phone', async () => {
    const { owner, phone } = await openMe();
    await askForDeletionCode();
    await screen.findByText(/the whole journal will be erased/);

    await confirmDeletion(owner.account.email);

    expect((await signIn(server, owner.account.email)).family).toBeNull();
    expect(phone.databases.fileNames()).toEqual([]);
  });

  test('leaves the journal to the other adult', async () => {
    const { owner } = await openMe();
    const partner = await newPartner(server, owner);
    await askForDeletionCode();
    await screen.findByText(`The journal stays with ${partner.account.email}.`, { exact: false });

    await confirmDeletion(owner.account.email);

    expect(await partner.pull()).toMatchObject({
      family: { ownerUserId: partner.account.id },
      documents: [{ name: 'Mia' }],
    });
  });

  test('is refused with a wrong code', async () => {
    const { owner } = await openMe();
    await askForDeletionCode();
    const code = await server.mailer.codeFor(owner.account.email);

    await type('Code', code === '000000' ? '111111' : '000000');
    await tap('Delete my account');

    await screen.findByText(/That code/);
    await expectOnServer(owner, 'Mia');
  });

  test('that has no family leads back to sign-in', async () => {
    const email = newEmail();
    await renderApp(newPhone());
    await signInAs(email);
    await askForDeletionCode();

    await confirmDeletion(email);

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });
});
