import { goTo } from '../../../mobile/test/actions.ts';
import { dad, mia } from '../../../mobile/test/journal.ts';
import { newPhone, openFamily } from './phones.ts';

export const SUBSCRIBED = 'Your family has Premium';

export async function openPaywall(services = buyersPhone()) {
  const family = await openFamily({ services, journal: [mia, dad] });
  await goTo('/paywall');
  return family;
}

/** A phone whose store account has a subscription that no app will be offered again unless it asks. */
export async function phoneThatOncePaid() {
  const phone = buyersPhone();
  const { transaction } = await phone.purchases.purchase('yearly', 'an-earlier-family');
  await transaction.finish();
  return { phone, purchase: { store: 'apple', proof: transaction.proof } };
}

/** The fake store dates a purchase by the phone's clock, and the server judges it by the real one. */
function buyersPhone() {
  const phone = newPhone();
  phone.clock.advance(Date.now() - phone.clock.nowMs());
  return phone;
}
