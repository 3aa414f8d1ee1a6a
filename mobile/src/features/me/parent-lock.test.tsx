import { screen, waitFor } from '@testing-library/react-native';
import { goTo, isSwitchedOn, openTab, tap, toggle } from '../../../test/actions.ts';
import { mia } from '../../../test/journal.ts';
import { turnParentLockOn } from '../../../test/parent-lock.ts';
import { openApp } from '../../../test/render-app.tsx';

function openLockedApp() {
  return openApp({ journal: [mia], prepare: turnParentLockOn });
}

async function openMe() {
  await openTab('Me');
  await screen.findByText('Members');
}

describe('with the parent lock on', () => {
  test.each([
    '/me',
    '/settings',
    '/paywall',
    '/member?id=MIA',
    '/invite',
    '/adults',
    '/backups',
    '/restore?id=any',
    '/export',
    '/refused',
    '/feedback',
    '/credits',
    '/delete-account',
  ])('a child who follows a link to %s finds it shut', async (link) => {
    const phone = await openLockedApp();
    phone.parentLock.willAnswer('refused');

    await goTo(link.replace('MIA', mia.id));

    expect(await screen.findByText('For grown-ups')).toBeOnTheScreen();
  });

  test('a parent can unlock what a child could not', async () => {
    const phone = await openLockedApp();
    phone.parentLock.willAnswer('refused');
    await openTab('Me');
    await screen.findByText('For grown-ups');

    phone.parentLock.willAnswer('unlocked');
    await tap('Unlock');

    expect(await screen.findByText('Members')).toBeOnTheScreen();
  });

  test('one unlock lasts from Me to the Paywall and back', async () => {
    const phone = await openLockedApp();
    await openMe();

    await tap(/^Get Premium/);
    await screen.findByText('Unlimited members');
    await tap('Close');
    await screen.findByText('Members');

    expect(phone.parentLock.prompts).toHaveLength(1);
  });

  test('Me is shut again after a visit to another tab', async () => {
    const phone = await openLockedApp();
    await openMe();
    await openTab('Home');

    phone.parentLock.willAnswer('refused');
    await openTab('Me');

    expect(await screen.findByText('For grown-ups')).toBeOnTheScreen();
  });

  test('a delete asks even on an unlocked screen, and a child gets no further', async () => {
    const phone = await openLockedApp();
    await openMe();
    await tap('Mia, Child');

    phone.parentLock.willAnswer('refused');
    await tap('Delete member');

    await waitFor(() => expect(phone.parentLock.prompts).toContain('Unlock to delete'));
    expect(phone.dialogs.current()).toBeUndefined();
  });

  test('a child who finds Me open cannot turn the lock off', async () => {
    const phone = await openLockedApp();
    await openMe();

    phone.parentLock.willAnswer('refused');
    await toggle('Parent lock');
    await openTab('Home');
    await openTab('Me');

    expect(await screen.findByText('For grown-ups')).toBeOnTheScreen();
  });
});

describe('turning the parent lock on', () => {
  test('shuts Me from the next visit', async () => {
    const phone = await openApp({ journal: [mia] });
    await openMe();

    await toggle('Parent lock');
    await waitFor(() => expect(isSwitchedOn('Parent lock')).toBe(true));
    phone.parentLock.willAnswer('refused');
    await openTab('Home');
    await openTab('Me');

    expect(await screen.findByText('For grown-ups')).toBeOnTheScreen();
  });

  test('needs a phone that has a passcode', async () => {
    const phone = await openApp({ journal: [mia] });
    phone.parentLock.willAnswer('unavailable');
    await openMe();

    await toggle('Parent lock');

    expect(await screen.findByText(/give this phone a passcode/)).toBeOnTheScreen();
    expect(isSwitchedOn('Parent lock')).toBe(false);
  });
});
