import { MINUTE_MS } from '@journal/domain/days';
import { act, screen } from '@testing-library/react-native';
import { comeBack } from '../../../test/actions.ts';
import { aCheckIn, evenings, mia } from '../../../test/journal.ts';
import { openApp } from '../../../test/render-app.tsx';
import { testServices } from '../../../test/stand-ins/test-services.tsx';

function phoneAt(wallTime: string, zone = 'Europe/London') {
  const services = testServices();
  services.clock.setZone(zone);
  services.clock.set(wallTime);
  return services;
}

describe('the short day when Amsterdam’s clocks go forward', () => {
  function openOnThirdEvening() {
    const journal = [
      mia,
      aCheckIn({ start: '2026-03-28T19:00', utcOffsetMin: 60 }),
      aCheckIn({ start: '2026-03-29T19:00', utcOffsetMin: 120 }),
      aCheckIn({ start: '2026-03-30T19:00', utcOffsetMin: 120 }),
    ];
    return openApp({ journal, services: phoneAt('2026-03-30T20:00', 'Europe/Amsterdam') });
  }

  test('does not break the streak', async () => {
    await openOnThirdEvening();

    expect(await screen.findByText('3-day streak')).toBeOnTheScreen();
  });

  test('counts toward the badge', async () => {
    await openOnThirdEvening();

    expect(await screen.findByText('1 of 9 earned')).toBeOnTheScreen();
  });
});

describe('reading from 23:50 on Tuesday to 00:20', () => {
  function openJustAfter() {
    const journal = [
      mia,
      aCheckIn({ start: '2027-03-01T19:00' }),
      aCheckIn({ start: '2027-03-02T23:50', minutes: 30 }),
    ];
    return openApp({ journal, services: phoneAt('2027-03-03T00:21') });
  }

  test('gives Wednesday no minutes and no day of the streak', async () => {
    await openJustAfter();

    expect(await screen.findByLabelText(/^0 min today, 2-day streak/)).toBeOnTheScreen();
  });

  test('gives Tuesday all 30 minutes', async () => {
    await openJustAfter();

    expect(await screen.findByRole('button', { name: /30 min, Yesterday/ })).toBeOnTheScreen();
  });
});

describe('a phone that moves from London to Los Angeles time at 15:00', () => {
  async function flyWest(checkIns) {
    const phone = await openApp({ journal: [mia, ...checkIns], services: phoneAt('2027-03-02T15:00') });
    await screen.findByText('Latest check-ins');
    phone.clock.setZone('America/Los_Angeles');
    await comeBack();
  }

  test('keeps a streak that ran up to yesterday', async () => {
    await flyWest(evenings({ count: 5 }));

    expect(screen.getByText('5-day streak')).toBeOnTheScreen();
  });

  test('keeps this morning’s check-in on today, though it was yesterday there', async () => {
    await flyWest([aCheckIn({ start: '2027-03-02T07:00' })]);

    expect(screen.getByRole('button', { name: /20 min, Today/ })).toBeOnTheScreen();
  });
});

describe('today', () => {
  const journal = [mia, aCheckIn({ start: '2027-03-02T19:00', minutes: 25 })];

  afterEach(() => jest.useRealTimers());

  test('moves at midnight while Home is open', async () => {
    jest.useFakeTimers();
    const phone = await openApp({ journal, services: phoneAt('2027-03-02T23:59') });
    await screen.findByText('25 min today');

    phone.clock.advance(MINUTE_MS);
    await act(() => jest.advanceTimersByTime(MINUTE_MS));

    expect(await screen.findByText('0 min today')).toBeOnTheScreen();
  });

  test('moves when the app comes back the next morning', async () => {
    const phone = await openApp({ journal });
    await screen.findByText('25 min today');

    phone.clock.set('2027-03-03T07:00');
    await comeBack();

    expect(await screen.findByText('0 min today')).toBeOnTheScreen();
  });
});
