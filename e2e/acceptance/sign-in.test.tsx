import { screen } from '@testing-library/react-native';
import { tap, type } from '../../mobile/test/actions.ts';
import { mia } from '../../mobile/test/journal.ts';
import { renderApp, restartApp } from '../../mobile/test/render-app.tsx';
import { inviteCodeOf, newEmail } from '../../server/test/sign-in.ts';
import { server } from '../support/server.ts';
import { askForCode, newFamily, newPhone, signInAs } from './support/phones.ts';

async function startFamilyOnNewPhone() {
  const phone = await renderApp(newPhone());
  await signInAs(newEmail());
  await tap('Start a family');
  return phone;
}

async function addMia() {
  await tap('Add member');
  await type('Name', 'Mia');
  await tap('Save');
}

async function joinOnNewPhone(code: string) {
  await renderApp(newPhone());
  await signInAs(newEmail());
  await tap('Join with a code');
  await type('Join code', code);
  await tap('Join');
}

test('check 1: a member added on a fresh install is in the Profile Picker, and her Home shows Seed at 0%', async () => {
  await startFamilyOnNewPhone();

  await addMia();
  await tap('Mia');

  expect(await screen.findByText('Seed')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Progress to the next level' })).toHaveAccessibilityValue({ now: 0 });
});

test('a second parent joins by the code, typed in any case, and sees the members', async () => {
  const code = await inviteCodeOf(await newFamily({ journal: [mia] }));

  await joinOnNewPhone(` ${code.toLowerCase()} `);

  expect(await screen.findByRole('button', { name: 'Mia' })).toBeOnTheScreen();
});

test('a join code that no family has is explained', async () => {
  await joinOnNewPhone('AAAAAA');

  expect(await screen.findByText(/That code/)).toBeOnTheScreen();
});

test('a parent who has a family goes straight to it', async () => {
  const owner = await newFamily({ journal: [mia] });
  await renderApp(newPhone());

  await signInAs(owner.account.email);

  expect(await screen.findByRole('button', { name: 'Mia' })).toBeOnTheScreen();
});

test('after a wrong code, the right one still signs in', async () => {
  const email = newEmail();
  await renderApp(newPhone());
  await askForCode(email);
  const code = await server.mailer.codeFor(email);
  await type('Code', code === '000000' ? '111111' : '000000');
  await tap('Sign in');
  await screen.findByText(/That code/);

  await type('Code', code);
  await tap('Sign in');

  expect(await screen.findByText('Welcome')).toBeOnTheScreen();
});

test('asking for a code offline says that the server cannot be reached', async () => {
  const phone = await renderApp(newPhone());
  phone.network.setOnline(false);

  await type('Email', newEmail());
  await tap('Email me a code');

  expect(await screen.findByText(/The server cannot be reached/)).toBeOnTheScreen();
});

test('a signed-in phone opens and works with no network', async () => {
  const phone = await startFamilyOnNewPhone();
  await screen.findByText('Add member');
  phone.network.setOnline(false);

  await restartApp(phone);
  await addMia();

  expect(await screen.findByRole('button', { name: 'Mia' })).toBeOnTheScreen();
});
