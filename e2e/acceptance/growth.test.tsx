import { screen, waitFor } from '@testing-library/react-native';
import { choose, tap } from '../../mobile/test/actions.ts';
import { aCheckIn, dad, evenings, mia } from '../../mobile/test/journal.ts';
import { renderApp } from '../../mobile/test/render-app.tsx';
import { newFamily, newPhone, openFamily, pushAs, signInAs } from './support/phones.ts';

async function log15Minutes() {
  await tap('Start check-in');
  await choose('15 minutes');
  await tap('Save');
}

async function badgesOnServer(owner) {
  return (await owner.pull()).documents.filter(({ type }) => type === 'badge');
}

test('check 4: 15 minutes on top of 290 make Mia a Sprout, with a toast', async () => {
  await openFamily({ journal: [mia, aCheckIn({ minutes: 290 })] });

  await log15Minutes();

  expect(await screen.findByText('Mia reached Sprout!')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^Journey, Sprout/ })).toBeOnTheScreen();
});

test('check 6: a check-in on the third day in a row earns STREAK_3', async () => {
  const { owner } = await openFamily({ journal: [mia, ...evenings({ count: 2 })] });

  await log15Minutes();

  expect(await screen.findByText('Little Spark · Read 3 days in a row')).toBeOnTheScreen();
  await waitFor(async () => expect(await badgesOnServer(owner)).toMatchObject([{ code: 'STREAK_3' }]));
});

test('check 6: deleting that check-in afterwards keeps the badge', async () => {
  const { phone } = await openFamily({ journal: [mia, ...evenings({ count: 2 })] });
  await log15Minutes();

  await tap(/15 min, Today/);
  await tap('Delete check-in');
  await phone.dialogs.answer('Delete');
  await screen.findByText('2-day streak');
  await tap(/^Badges/);

  expect(await screen.findByRole('button', { name: /3 days in a row, earned 2 March 2027/ })).toBeOnTheScreen();
});

test('a co-reader’s new level is announced by name', async () => {
  const dadAlone = aCheckIn({ readers: [dad], start: '2027-01-01T12:00', minutes: 270 });
  await openFamily({ journal: [mia, dad, dadAlone, aCheckIn({ readers: [mia, dad] })], active: mia });

  await log15Minutes();

  expect(await screen.findByText('Dad reached Sprout!')).toBeOnTheScreen();
});

test('a level and a badge from the other parent’s phone each get a toast and a haptic', async () => {
  const { owner, phone } = await openFamily({ journal: [mia] });

  await pushAs(owner, evenings({ count: 3, minutes: 100 }));
  await screen.findByText('Mia reached Sprout!');
  await screen.findByText('Mia earned a badge!');

  await waitFor(() => expect(phone.haptics.played).toEqual(['celebrated', 'celebrated']));
});

test('a new phone’s first sync awards the badges and celebrates nothing', async () => {
  const owner = await newFamily({ journal: [mia, ...evenings({ count: 3, minutes: 100 })] });
  const phone = await renderApp(newPhone());

  await signInAs(owner.account.email);
  await tap('Mia');
  await screen.findByText('1 of 9 earned');

  expect(phone.haptics.played).not.toContain('celebrated');
});
