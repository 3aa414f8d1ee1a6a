import { screen } from '@testing-library/react-native';
import { tap } from '../../../test/actions.ts';
import { aCheckIn, aPlan, dad, evenings, gruffalo, leo, mia, onShelf } from '../../../test/journal.ts';
import { openApp } from '../../../test/render-app.tsx';
import { testServices } from '../../../test/stand-ins/test-services.tsx';
import { RUNNING_TIMER } from '../../store/timer.ts';

function findLevelBar() {
  return screen.findByRole('progressbar', { name: 'Progress to the next level' });
}

describe('the level card', () => {
  test('its bar shows the way through this level', async () => {
    await openApp({ journal: [mia, aCheckIn({ minutes: 525 })] });

    expect(await findLevelBar()).toHaveAccessibilityValue({ now: 25 });
  });

  test('it says how many hours are left', async () => {
    await openApp({ journal: [mia, aCheckIn({ minutes: 480 })] });

    expect(await screen.findByText('12 hours to Sapling')).toBeOnTheScreen();
  });
});

test('Home lists the three latest check-ins', async () => {
  await openApp({ journal: [mia, ...evenings({ count: 5 })] });

  const rows = await screen.findAllByRole('button', { name: /^Unknown book/ });

  expect(rows).toHaveLength(3);
  expect(rows[0]).toHaveTextContent(/Yesterday/);
});

test('a new reader’s Home says what to do', async () => {
  await openApp({ journal: [mia] });

  expect(await screen.findByText(/Read a story, then check in/)).toBeOnTheScreen();
});

test.each([
  [1, /this week on Monday$/],
  [0, /this week on Sunday and Monday$/],
])('the week starts on the phone’s first weekday (%i)', async (firstWeekday, label) => {
  const services = testServices({ locale: { tag: 'en-GB', language: 'en', uses24HourClock: true, firstWeekday } });

  await openApp({ services, journal: [mia, ...evenings({ count: 3 })] });

  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

test('a plan for one book counts only that book’s minutes', async () => {
  const start = '2027-03-02T18:00';
  const checkIns = [aCheckIn({ start, book: gruffalo, minutes: 5 }), aCheckIn({ start, minutes: 30 })];

  await openApp({ journal: [mia, gruffalo, onShelf(mia, gruffalo), aPlan({ bookId: gruffalo.id }), ...checkIns] });

  expect(await screen.findByLabelText('Plans, Goal: 5 of 20 min, 0 of 30 days · The Gruffalo')).toBeOnTheScreen();
});

describe('a timer', () => {
  function openWithTimer(timer) {
    const running = { memberId: mia.id, startMs: Date.parse('2027-03-02T19:48Z'), ...timer };
    return openApp({
      journal: [mia],
      prepare: (store) => store.write(({ saveSetting }) => saveSetting(RUNNING_TIMER, running)),
    });
  }

  test('that is running shows its time', async () => {
    await openWithTimer({});

    expect(await screen.findByRole('button', { name: 'Timer, Mia is reading' })).toHaveTextContent(/12:00/);
  });

  test('that was forgotten asks when the reading ended', async () => {
    await openWithTimer({ startMs: Date.parse('2027-03-01T19:30Z') });

    expect(await screen.findByText('When did Mia’s reading end?')).toBeOnTheScreen();
  });
});

describe('the children', () => {
  const family = [dad, mia, leo, aPlan(), ...evenings({ count: 4, until: '2027-03-02', minutes: 75 })];

  test('a parent sees each one’s level, today, streak and plan, for free', async () => {
    await openApp({ journal: family, premium: false });

    const [miasCard, leosCard] = await screen.findAllByRole('button', { name: /’s progress/ });

    expect(miasCard).toHaveTextContent(/Mia.*1 h 15 min today.*Sprout.*4-day streak.*Today’s goal met/);
    expect(leosCard).toHaveTextContent(/Leo.*0 min today.*Seed/);
  });

  test('a child does not see the others', async () => {
    await openApp({ journal: family, active: leo });
    await findLevelBar();

    expect(screen.queryByRole('button', { name: /’s progress/ })).not.toBeOnTheScreen();
  });

  test('a card leads to that child’s own Journey', async () => {
    await openApp({ journal: family });
    await tap(/^Mia’s progress/);

    await tap(/^Journey, Sprout/);

    expect(await screen.findByText('5 h of reading so far')).toBeOnTheScreen();
  });
});
