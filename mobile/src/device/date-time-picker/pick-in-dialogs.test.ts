import { pickInDialogs } from './pick-in-dialogs.ts';

const OPENED_AT = '2027-03-02T19:00';

function dialogsAnswering(...answers) {
  return vi.fn(async () => answers.shift());
}

test('a date and time opens on the time, and offers to change the day', async () => {
  const show = dialogsAnswering({ button: 'cancel' });

  await pickInDialogs('datetime', OPENED_AT, show);

  expect(show).toHaveBeenCalledExactlyOnceWith({ mode: 'time', value: OPENED_AT, offersChangeDay: true });
});

test.each(['date', 'time'])('a %s alone is one plain dialog', async (mode) => {
  const show = dialogsAnswering({ button: 'ok', value: OPENED_AT });

  await pickInDialogs(mode, OPENED_AT, show);

  expect(show).toHaveBeenCalledExactlyOnceWith({ mode, value: OPENED_AT, offersChangeDay: false });
});

test('OK gives what the dialog showed', async () => {
  const show = dialogsAnswering({ button: 'ok', value: '2027-03-02T19:25' });

  expect(await pickInDialogs('datetime', OPENED_AT, show)).toBe('2027-03-02T19:25');
});

test('after changing the day, the time is asked for on that day', async () => {
  const show = dialogsAnswering(
    { button: 'change-day' },
    { button: 'ok', value: '2027-03-01T19:00' },
    { button: 'cancel' },
  );

  await pickInDialogs('datetime', OPENED_AT, show);

  expect(show).toHaveBeenLastCalledWith({ mode: 'time', value: '2027-03-01T19:00', offersChangeDay: true });
});

test('cancelling the change of day goes back to the time', async () => {
  const show = dialogsAnswering({ button: 'change-day' }, { button: 'cancel' }, { button: 'cancel' });

  await pickInDialogs('datetime', OPENED_AT, show);

  expect(show).toHaveBeenNthCalledWith(3, { mode: 'time', value: OPENED_AT, offersChangeDay: true });
});

test('cancelling the time drops a changed day too', async () => {
  const show = dialogsAnswering(
    { button: 'change-day' },
    { button: 'ok', value: '2027-03-01T19:00' },
    { button: 'cancel' },
  );

  expect(await pickInDialogs('datetime', OPENED_AT, show)).toBeUndefined();
});
