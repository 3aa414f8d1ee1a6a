import { Alert } from 'react-native';
import { deviceDialogs } from './dialogs.ts';

function askToDelete() {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const answer = deviceDialogs.ask({ title: 'Delete?', choices: [{ value: 'delete', label: 'Delete' }] });

  const [, , buttons, options] = alert.mock.lastCall;
  return { answer, press: (label) => buttons.find(({ text }) => text === label).onPress(), goBack: options.onDismiss };
}

test('a choice gives its value', async () => {
  const { answer, press } = askToDelete();

  press('Delete');

  expect(await answer).toBe('delete');
});

test('Cancel gives nothing', async () => {
  const { answer, press } = askToDelete();

  press('Cancel');

  expect(await answer).toBeUndefined();
});

test('Android’s back button cancels', async () => {
  const { answer, goBack } = askToDelete();

  goBack();

  expect(await answer).toBeUndefined();
});

function defaultAmong(...choices) {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  void deviceDialogs.ask({ title: 'Delete?', choices });

  const [, , buttons] = alert.mock.lastCall;
  return buttons.find(({ isPreferred }) => isPreferred)?.text;
}

const deleteAll = { value: 'delete', label: 'Delete all', destructive: true };

test('the last choice is the default', () => {
  expect(defaultAmong(deleteAll, { value: 'keep', label: 'Keep the history' })).toBe('Keep the history');
});

test('a destructive choice is never the default', () => {
  expect(defaultAmong(deleteAll)).toBeUndefined();
});
