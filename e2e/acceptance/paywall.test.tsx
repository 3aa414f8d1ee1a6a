import { screen, waitFor } from '@testing-library/react-native';
import { choose, openTab, tap } from '../../mobile/test/actions.ts';
import { dad, mia } from '../../mobile/test/journal.ts';
import { testServices } from '../../mobile/test/stand-ins/test-services.tsx';
import { server } from '../support/server.ts';
import { openPaywall, phoneThatOncePaid, SUBSCRIBED } from './support/buying.ts';
import { newFamily, openFamily } from './support/phones.ts';

test('check 2: Add member in a free family of two opens the Paywall, and no member is created', async () => {
  await openFamily({ journal: [mia, dad], active: null });

  await tap('Add member');

  expect(await screen.findByRole('heading', { name: 'Premium' })).toBeOnTheScreen();
  await tap('Close');
  await tap('Family settings');
  expect(await screen.findAllByRole('button', { name: /, (Child|Parent)$/ })).toHaveLength(2);
});

describe('the Paywall', () => {
  test('sells the period that was chosen, at the store’s price, to this family', async () => {
    const { owner, phone } = await openPaywall();

    await choose(/^Quarterly, \$7.99 every 3 months/);
    await tap('Buy');

    await screen.findByText(SUBSCRIBED);
    expect(phone.purchases.paid).toMatchObject([{ period: 'quarterly', familyId: owner.family.id, isFinished: true }]);
  });

  test('makes room for a third member at once', async () => {
    await openPaywall();
    await tap('Buy');
    await tap('Done');

    await openTab('Me');
    await tap('Add member');

    expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
  });

  test('changes nothing when the purchase is cancelled', async () => {
    const { owner, phone } = await openPaywall();
    phone.purchases.willAnswer('cancelled');

    await tap('Buy');

    await screen.findByRole('button', { name: 'Buy', disabled: false });
    expect((await owner.pull()).family.memberTier).toBe('free');
  });

  test('says so when the store fails', async () => {
    const { phone } = await openPaywall();
    phone.purchases.willAnswer('failed');

    await tap('Buy');

    expect(await screen.findByText(/could not complete the purchase/)).toBeOnTheScreen();
  });

  test('sells nothing that the server could not verify', async () => {
    const withNoStores = async (url, init) =>
      url.endsWith('/purchases/stores') ? { status: 200, text: async () => '{"stores":[]}' } : fetch(url, init);

    await openPaywall(testServices({ serverUrl: server.url, fetch: withNoStores }));

    expect(await screen.findByText(/^Purchases are unavailable/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Buy' })).not.toBeOnTheScreen();
  });

  test('links to the operator’s terms', async () => {
    const { phone } = await openPaywall();

    await tap('Terms');

    await waitFor(() => expect(phone.sharing.openedLinks).toEqual(['https://example.com/terms']));
  });
});

describe('Restore', () => {
  test('brings back a subscription that no family holds', async () => {
    const { phone } = await phoneThatOncePaid();
    await openPaywall(phone);

    await tap('Restore');

    expect(await screen.findByText(SUBSCRIBED)).toBeOnTheScreen();
  });

  test('does not take another family’s subscription', async () => {
    const { phone, purchase } = await phoneThatOncePaid();
    await (await newFamily()).sendToFamily('POST', '/purchases', purchase);
    await openPaywall(phone);

    await tap('Restore');

    expect(await screen.findByText('This subscription belongs to another family.')).toBeOnTheScreen();
  });
});
