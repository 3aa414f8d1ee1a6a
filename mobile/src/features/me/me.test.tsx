import { screen } from '@testing-library/react-native';
import { openTab, tap, toggle, type } from '../../../test/actions.ts';
import { mia } from '../../../test/journal.ts';
import { addBook } from '../../../test/open-test-store.ts';
import { openApp } from '../../../test/render-app.tsx';

async function openMe(options = {}) {
  const phone = await openApp({ journal: [mia], ...options });
  await openTab('Me');
  return phone;
}

describe('when the server cannot be reached', () => {
  test('Me shows the offline badge, the pending count and the last sync', async () => {
    await openMe({ prepare: addBook });

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('1 change waiting')).toBeOnTheScreen();
    expect(screen.getByText('Last synced: Today, 20:00')).toBeOnTheScreen();
  });

  test('Me shows "Backup off"', async () => {
    await openMe();

    expect(await screen.findByText('Backup off')).toBeOnTheScreen();
  });

  test('Sign out warns of what is unsent', async () => {
    const phone = await openMe({ prepare: addBook });

    await tap(/^Sign out/);

    expect((await phone.dialogs.find()).message).toMatch('1 change has not been synced.');
  });
});

test('a family with no members can sign out from the Profile Picker', async () => {
  const phone = await openApp();

  await tap('Family settings');
  await tap(/^Sign out/);
  await phone.dialogs.answer('Sign out');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

test('crash reports can be switched off', async () => {
  const phone = await openMe();

  await toggle('Send crash reports');

  expect(phone.monitor.isEnabled()).toBe(false);
});

describe('feedback', () => {
  test('past the limit is refused with the limit', async () => {
    await openMe();
    await tap(/^Feedback/);

    await type('Your feedback', 'a'.repeat(1001));

    expect(await screen.findByText('Keep your feedback within 1,000 characters.')).toBeOnTheScreen();
  });

  test('can be written twice in a row', async () => {
    await openMe();
    await tap(/^Feedback/);
    await type('Your feedback', 'More animals, please');
    await tap('Send');
    await screen.findByText('Queued');

    await type('Your feedback', 'A hedgehog');
    await tap('Send');

    expect(await screen.findByText('A hedgehog')).toBeOnTheScreen();
  });
});
