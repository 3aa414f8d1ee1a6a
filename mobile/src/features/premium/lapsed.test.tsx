import { screen } from '@testing-library/react-native';
import { openTab, tap } from '../../../test/actions.ts';
import { aCheckIn, dad, leo, mia } from '../../../test/journal.ts';
import { openApp } from '../../../test/render-app.tsx';
import { testServices } from '../../../test/stand-ins/test-services.tsx';

// These phones are offline, and last heard that Premium lasts until 1 January 2030.
function openFamilyOfThree(now) {
  const services = testServices();
  services.clock.set(now);
  const lastNight = aCheckIn({ readers: [leo], start: '2029-12-30T19:00', minutes: 15 });
  return openApp({ services, premium: true, journal: [mia, dad, leo, lastNight], active: leo });
}

describe('until Premium expires', () => {
  test('Me shows its expiry', async () => {
    await openFamilyOfThree('2029-12-31T20:00');

    await openTab('Me');

    expect(await screen.findByText('Paid until 1 January 2030')).toBeOnTheScreen();
  });

  test('Me links to the store, to manage it', async () => {
    const phone = await openFamilyOfThree('2029-12-31T20:00');
    await openTab('Me');

    await tap('Manage subscription');

    expect(phone.purchases.timesManagementOpened()).toBe(1);
  });
});

describe('a lapsed family', () => {
  test('keeps all of its members', async () => {
    await openFamilyOfThree('2030-01-02T20:00');

    await openTab('Me');

    await screen.findByText('Renew Premium');
    expect(screen.getAllByRole('button', { name: /^(Mia|Dad|Leo), / })).toHaveLength(3);
  });

  test('still logs reading for its third member', async () => {
    await openFamilyOfThree('2030-01-02T20:00');

    await tap('Start check-in');
    await tap('Save');

    expect(await screen.findByRole('button', { name: 'Unknown book, 15 min, Today' })).toBeOnTheScreen();
  });

  test('cannot add another member', async () => {
    await openFamilyOfThree('2030-01-02T20:00');
    await openTab('Me');

    await tap('Add member');

    expect(await screen.findByRole('heading', { name: 'Premium' })).toBeOnTheScreen();
  });
});
