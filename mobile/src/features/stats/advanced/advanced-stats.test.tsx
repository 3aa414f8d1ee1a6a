import { screen } from '@testing-library/react-native';
import { choose, comeBack, openTab, tap } from '../../../../test/actions.ts';
import { findChart, readBar } from '../../../../test/charts.ts';
import { aCheckIn, dad, mia } from '../../../../test/journal.ts';
import { openApp } from '../../../../test/render-app.tsx';
import { testServices } from '../../../../test/stand-ins/test-services.tsx';

const JOURNAL = [
  mia,
  dad,
  aCheckIn({ start: '2026-09-01T19:00', minutes: 15, mode: 'read-to', readers: [mia, dad] }),
  aCheckIn({ start: '2027-03-01T07:00', minutes: 10, mode: 'read-to', readers: [mia, dad] }),
  aCheckIn({ start: '2027-03-01T19:00', minutes: 30, mode: 'alone' }),
];

async function openStats(options) {
  const phone = await openApp({ journal: JOURNAL, ...options });
  await openTab('Stats');
  await screen.findByText('40 min this week');
  return phone;
}

describe('a free family', () => {
  test('sees none of the Premium charts', async () => {
    await openStats({ premium: false });
    await screen.findByText('Advanced stats');

    expect(screen.queryByText(/^(Advanced|From listening to reading)$/)).toBeNull();
  });

  test('is led to the Paywall by the locked card', async () => {
    await openStats({ premium: false });

    await tap(/^Advanced stats/);

    expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
  });

  test('gets “From listening to reading” once its early access is over', async () => {
    const phone = await openStats({ premium: false });

    phone.clock.set('2027-07-01T08:00');
    await comeBack();

    expect(await screen.findByText('From listening to reading')).toBeOnTheScreen();
  });
});

describe('with Premium', () => {
  test('the time of day reads as the phone’s clock does', async () => {
    await openStats({ premium: true, services: testServices({ locale: { tag: 'en-US', uses24HourClock: false } }) });

    expect(await findChart(/favourite hour starts at 7:00\sPM/)).toBeOnTheScreen();
  });

  test('members are compared over the chosen days', async () => {
    await openStats({ premium: true });

    await choose('Last 365 days');

    expect(await screen.findByRole('img', { name: 'Minutes by member: Mia 55 min, Dad 25 min' })).toBeOnTheScreen();
  });

  test('the calendar marks the days with reading', async () => {
    await openStats({ premium: true });

    expect(await screen.findByRole('img', { name: /, read$/ })).toHaveAccessibleName('1 Mar, read');
  });

  test('a child’s shift from listening to reading is put in words', async () => {
    await openStats({ premium: true });

    const sentence = 'In March 2027, Mia did 75% of the reading, up from 0% in September 2026.';
    expect(await screen.findByText(sentence)).toBeOnTheScreen();
  });

  test('each month of that shift tells a screen reader its shares', async () => {
    await openStats({ premium: true });

    expect(await readBar(/^Ways of reading/, 12)).toBe(
      'March 2027, 40 min, Read to 25%, Read together 0%, Read back 0%, Read alone 75%',
    );
  });
});
