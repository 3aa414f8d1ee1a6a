import { MINUTE_MS } from '@journal/domain/days';
import { screen } from '@testing-library/react-native';
import { choose, setTime, tap } from '../../../../test/actions.ts';
import { draftHolds, findButton, openMiasHome, openNewCheckIn } from '../../../../test/check-in-screens.ts';
import { restartApp } from '../../../../test/render-app.tsx';

/** From 20:00. */
async function readFor(minutes) {
  const phone = await openMiasHome();
  await tap('Start timer');
  await findButton('Stop');
  phone.clock.advance(minutes * MINUTE_MS);
  return phone;
}

async function stopAfter(minutes) {
  const phone = await readFor(minutes);
  await tap('Stop');
  return phone;
}

test('it runs on while the app is dead', async () => {
  await restartApp(await readFor(62.5));

  await tap(/^Timer, /);
  await findButton('Stop');

  expect(await screen.findByText('1:02:30')).toBeOnTheScreen();
});

test('Stop and Save log the timed minutes, and free the timer', async () => {
  await stopAfter(23);
  await findButton('Finished, Today 20:23');

  await tap('Save');

  expect(await findButton('The Gruffalo, 23 min, Today')).toBeOnTheScreen();
  expect(await findButton('Start timer')).toBeOnTheScreen();
});

test('started from the editor, it keeps what was chosen there', async () => {
  const phone = await openNewCheckIn();
  await choose('Dad');
  await tap('Use the timer');
  await findButton('Stop');
  phone.clock.advance(23 * MINUTE_MS);

  await tap('Stop');
  await tap('Save');

  expect(await findButton('The Gruffalo, 23 min, Today, with Dad')).toBeOnTheScreen();
});

describe('between Stop and Save', () => {
  test('a kill loses nothing', async () => {
    const phone = await stopAfter(23);
    await findButton('Save');
    phone.clock.set('2027-03-03T07:10');
    await restartApp(phone);

    await tap(/waiting to be saved/);
    await tap('Save');

    expect(await findButton('The Gruffalo, 23 min, Yesterday')).toBeOnTheScreen();
  });

  test('a corrected finish survives a kill', async () => {
    const phone = await stopAfter(23);
    await setTime('Finished', '20:12');
    await draftHolds(phone, String(Date.parse('2027-03-02T20:12Z')));
    await restartApp(phone);

    await tap(/waiting to be saved/);

    expect(await findButton('Finished, Today 20:12')).toBeOnTheScreen();
  });

  test('closing the editor asks, and Discard frees the timer', async () => {
    const phone = await stopAfter(23);
    await findButton('Started, Today 20:00');

    await tap('Close');
    await phone.dialogs.answer('Discard');

    expect(await findButton('Start timer')).toBeOnTheScreen();
  });
});

describe('under half a minute', () => {
  test('it offers one minute', async () => {
    const phone = await stopAfter(0.4);

    await phone.dialogs.answer('Log 1 minute');

    expect(await findButton('Finished, Today 20:01')).toBeOnTheScreen();
  });

  test('it offers to discard', async () => {
    const phone = await stopAfter(0.4);

    await phone.dialogs.answer('Discard');

    expect(await findButton('Start timer')).toBeOnTheScreen();
  });
});

describe('past two hours', () => {
  test('a reading that really was that long can end just now', async () => {
    await readFor(130);

    await tap('Just now');
    await tap('Continue');
    await tap('Save');

    expect(await findButton('The Gruffalo, 2 h 10 min, Today')).toBeOnTheScreen();
  });

  test('a finish past the limit is refused', async () => {
    await readFor(700);

    await setTime('Finished', '2027-03-03T07:40');

    expect(await screen.findByText('A check-in lasts up to 600 minutes.')).toBeOnTheScreen();
    expect(await findButton('Continue')).toBeDisabled();
  });
});
