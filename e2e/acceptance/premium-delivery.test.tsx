import { DAY_MS } from '@journal/domain/days';
import { screen } from '@testing-library/react-native';
import { openTab, tap } from '../../mobile/test/actions.ts';
import { mia } from '../../mobile/test/journal.ts';
import { restartApp } from '../../mobile/test/render-app.tsx';
import { newPartner } from '../../server/test/sign-in.ts';
import { server } from '../support/server.ts';
import { openPaywall, phoneThatOncePaid, SUBSCRIBED } from './support/buying.ts';
import { newFamily, openPhoneOf } from './support/phones.ts';

/** The connection goes while the store's payment sheet is up. */
async function payAndLoseTheServer() {
  const { phone } = await openPaywall();
  phone.purchases.willAnswer(async () => {
    phone.network.setOnline(false);
    return 'purchased';
  });
  await tap('Buy');
  await screen.findByText('Paid, and on its way');
  return phone;
}

describe('a pending purchase', () => {
  async function askToBuy() {
    const { phone } = await openPaywall();
    phone.purchases.willAnswer('pending');
    await tap('Buy');
    await screen.findByText('Awaiting approval');
    return phone;
  }

  test('gives Premium once it is approved', async () => {
    const phone = await askToBuy();

    phone.purchases.approvePending();

    expect(await screen.findByText(SUBSCRIBED)).toBeOnTheScreen();
  });

  test('that no one approves is forgotten after a day', async () => {
    const phone = await askToBuy();
    await tap('Close');

    phone.clock.advance(DAY_MS);
    await openTab('Me');

    expect(await screen.findByText('Get Premium')).toBeOnTheScreen();
  });
});

describe('a purchase that the server has not heard of', () => {
  test('is not finished', async () => {
    const phone = await payAndLoseTheServer();

    expect(phone.purchases.paid).toMatchObject([{ isFinished: false }]);
  });

  test('is delivered when the server is back', async () => {
    const phone = await payAndLoseTheServer();

    phone.network.setOnline(true);

    expect(await screen.findByText(SUBSCRIBED)).toBeOnTheScreen();
  });

  test('is delivered at the next launch, if the app was killed before the store answered', async () => {
    const { owner, phone } = await openPaywall();
    await screen.findByRole('button', { name: 'Buy' });
    await phone.purchases.purchase('yearly', owner.family.id);

    await restartApp(phone);
    await openTab('Me');

    expect(await screen.findByText(/^Paid until/)).toBeOnTheScreen();
  });
});

test('Premium reaches the other parent’s phone without a restart', async () => {
  const owner = await newFamily({ journal: [mia] });
  await openPhoneOf(await newPartner(server, owner));
  await openTab('Me');
  await screen.findByText('Get Premium');

  const { purchase } = await phoneThatOncePaid();
  await owner.sendToFamily('POST', '/purchases', purchase);

  expect(await screen.findByText(/^Paid until/)).toBeOnTheScreen();
});

test('a purchase that the server cannot verify is left unfinished, for the store to refund or offer again', async () => {
  const { owner, phone } = await openPaywall();
  phone.purchases.paid.push({ period: 'yearly', familyId: owner.family.id, proof: 'no proof', isFinished: false });

  await tap('Restore');

  await screen.findByText(/did not confirm this purchase/);
  expect(phone.purchases.paid).toMatchObject([{ isFinished: false }]);
});
