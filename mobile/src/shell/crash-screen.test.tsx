import { screen } from '@testing-library/react-native';
import { goTo, tap } from '../../test/actions.ts';
import { aCheckIn, mia } from '../../test/journal.ts';
import { openApp, renderApp } from '../../test/render-app.tsx';
import { testServices } from '../../test/stand-ins/test-services.tsx';

// React logs each error that a boundary catches.
beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => jest.mocked(console.error).mockRestore());

function BrokenPicker(): never {
  throw new Error('Broken');
}

async function crashSchoolLog() {
  const services = { ...testServices(), DateTimePicker: BrokenPicker };
  await openApp({ journal: [mia, aCheckIn({ minutes: 20 })], services });
  await goTo('/school-log');

  await tap(/^From, /);
  await screen.findByText('We lost our place');
  return services;
}

test('a crashed screen leads back, with nothing lost', async () => {
  await crashSchoolLog();

  await tap('Go back');

  expect(await screen.findByRole('button', { name: /^Unknown book, 20 min/ })).toBeOnTheScreen();
});

test('a crashed screen can be tried again', async () => {
  await crashSchoolLog();

  await tap('Try again');

  expect(await screen.findByText('Mia read 20 min')).toBeOnTheScreen();
});

test('a crash is reported', async () => {
  const services = await crashSchoolLog();

  expect(services.monitor.reports).toMatchObject([{ area: 'screen' }]);
});

test('a launch that fails can be tried again', async () => {
  const services = testServices();
  jest.spyOn(services.secureStore, 'get').mockRejectedValueOnce(new Error('The keychain is locked'));
  await renderApp(services);

  await tap('Try again');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});
