import { screen } from '@testing-library/react-native';
import { tap } from '../../../../test/actions.ts';
import { draftHolds, findButton, openNewCheckIn } from '../../../../test/check-in-screens.ts';
import { leo, mia } from '../../../../test/journal.ts';
import { openApp, restartApp } from '../../../../test/render-app.tsx';
import { startTimer } from '../data/timer.ts';

test('the draft of a discarded timer does not put the next evening’s reading on yesterday', async () => {
  const phone = await openNewCheckIn();
  await tap('Use the timer');
  await draftHolds(phone, '"timer":"started"');
  phone.clock.set('2027-03-03T20:00');
  await restartApp(phone);
  await tap(/^Timer, /);
  await tap('Discard');
  await phone.dialogs.answer('Discard');

  await tap('Start check-in');

  expect(await findButton('Finished, Today 20:00')).toBeOnTheScreen();
});

test('Mia’s editor does not offer the timer while it runs for Leo', async () => {
  await openApp({ journal: [mia, leo], prepare: (store) => store.write((writer) => startTimer(writer, leo.id)) });
  await findButton('Timer, Leo is reading');

  await tap('Start check-in');
  await findButton('Save');

  expect(screen.queryByRole('button', { name: 'Use the timer' })).not.toBeOnTheScreen();
});
