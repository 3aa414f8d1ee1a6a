import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ToastProvider, useToast } from './toasts.tsx';

const LEAVING_MS = 200;
const level = { title: 'A level', mustBeSeen: true };
const badge = { title: 'A badge', mustBeSeen: true };

async function show(...toasts) {
  const { result } = await renderHook(useToast, { wrapper: ToastProvider });
  for (const toast of toasts) await act(() => result.current(toast));
}

/** Lets the time pass, and then a toast that is leaving leave. */
async function wait(durationMs: number) {
  await act(() => jest.advanceTimersByTime(durationMs));
  await act(() => jest.advanceTimersByTime(LEAVING_MS));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a toast goes by itself', async () => {
  await show({ title: 'Saved' });

  await wait(3_500);

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('a screen reader says a toast', async () => {
  await show({ title: 'Saved', message: '25 minutes' });

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Saved. 25 minutes', {
    queue: true,
  });
});

test('an ordinary toast takes the place of the last', async () => {
  await show({ title: 'Saved' }, { title: 'Deleted' });

  expect(screen.getByRole('alert')).toHaveTextContent('Deleted');
});

test('toasts that must be seen take turns', async () => {
  await show(level, badge);
  expect(screen.getByRole('alert')).toHaveTextContent('A level');

  await wait(2_500);

  expect(screen.getByRole('alert')).toHaveTextContent('A badge');
});

test('a toast that must be seen comes back after an interruption', async () => {
  await show(level, { title: 'Saved' });

  await wait(1_000);

  expect(screen.getByRole('alert')).toHaveTextContent('A level');
});

test('a toast with an action is not hurried by one that waits', async () => {
  await show({ title: 'Deleted', action: { label: 'Undo', onPress: jest.fn() } }, level);

  await wait(7_000);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();
});

test('a tap moves on to the next toast', async () => {
  await show(level, badge);

  await fireEvent.press(screen.getByText('A level'));
  await wait(0);

  expect(screen.getByRole('alert')).toHaveTextContent('A badge');
});

test('a double tap on an action acts once', async () => {
  const undo = jest.fn();
  await show({ title: 'Deleted', action: { label: 'Undo', onPress: undo } });

  await fireEvent.press(screen.getByText('Undo'));
  await fireEvent.press(screen.getByText('Undo'));

  expect(undo).toHaveBeenCalledTimes(1);
});
