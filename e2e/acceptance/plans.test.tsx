import { screen } from '@testing-library/react-native';
import { choose, goTo, tap } from '../../mobile/test/actions.ts';
import { mia } from '../../mobile/test/journal.ts';
import { openFamily } from './support/phones.ts';

test('check 11: with a plan of 20 minutes a day, logging 20 minutes marks today as met', async () => {
  await openFamily({ journal: [mia] });
  await goTo('/plans');
  await tap('New plan');
  await choose('20 min');
  await tap('Save');
  await screen.findByText('20 min to go today');

  await goTo('/check-in');
  await choose(/^20 min/);
  await tap('Save');

  expect(await screen.findByLabelText('Today, met, 20 min')).toBeOnTheScreen();
});
