import { appleProduct, googleOffer, googleProduct } from '../../../test/stand-ins/expo-iap.ts';
import { offersIn } from './offers.ts';

test('our products come from the shortest period to the longest', () => {
  const offers = offersIn(['premium.yearly', 'coins', 'premium.monthly', 'premium.quarterly'].map(appleProduct));

  expect(offers.map(({ product }) => product.period)).toEqual(['monthly', 'quarterly', 'yearly']);
});

test('on Google Play the base plan is sold, even when a free trial is listed first', () => {
  const monthly = googleProduct('premium.monthly', [googleOffer('trial', 0, 2.99), googleOffer('base-plan', 2.99)]);

  const product = { period: 'monthly', displayPrice: '£2.99', price: 2.99, currency: 'GBP' };
  expect(offersIn([monthly])).toEqual([{ product, googleToken: 'base-plan' }]);
});

test('a product that Google Play lists with no offer is left out', () => {
  expect(offersIn([googleProduct('premium.monthly', [])])).toEqual([]);
});
