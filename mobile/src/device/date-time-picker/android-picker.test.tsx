import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { AndroidPicker } from './android-picker.tsx';

const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
const dismiss = jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);

beforeEach(() => jest.clearAllMocks());

function picker(props = {}) {
  return (
    <AndroidPicker
      title="Started"
      mode="time"
      value="2027-03-02T19:00"
      onPick={() => {}}
      onCancel={() => {}}
      {...props}
    />
  );
}

test('OK picks the wall time that the dialog showed', async () => {
  const onPick = jest.fn();
  await render(picker({ onPick }));

  await act(() => open.mock.calls[0][0].onValueChange({}, new Date('2027-03-02T19:25Z')));

  expect(onPick).toHaveBeenCalledWith('2027-03-02T19:25');
});

test('a redraw of the screen opens no second dialog', async () => {
  await render(picker());

  await screen.rerender(picker({ value: '2027-03-02T19:01' }));

  expect(open).toHaveBeenCalledTimes(1);
});

test('the dialog goes when its screen does', async () => {
  await render(picker());

  await screen.unmount();

  expect(dismiss).toHaveBeenCalledWith('time');
});
