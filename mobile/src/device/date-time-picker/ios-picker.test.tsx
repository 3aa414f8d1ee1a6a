import { fireEvent, render, screen } from '@testing-library/react-native';
import { IosPicker } from './ios-picker.tsx';

jest.mock('@react-native-community/datetimepicker', () => 'Wheels');

async function turnWheelsTo(wallTime) {
  const onPick = jest.fn();
  await render(
    <IosPicker title="Started" mode="datetime" value="2027-03-02T19:00" onPick={onPick} onCancel={() => {}} />,
  );

  const [wheels] = screen.container.queryAll((element) => element.type === 'Wheels');
  await fireEvent(wheels, 'valueChange', {}, new Date(`${wallTime}Z`));
  return onPick;
}

test('Done picks what the wheels show', async () => {
  const onPick = await turnWheelsTo('2027-03-01T19:25');

  await fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onPick).toHaveBeenCalledWith('2027-03-01T19:25');
});

test('Cancel picks nothing, though the wheels were turned', async () => {
  const onPick = await turnWheelsTo('2027-03-01T19:25');

  await fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onPick).not.toHaveBeenCalled();
});
