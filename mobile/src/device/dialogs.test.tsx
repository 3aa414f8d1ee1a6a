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
