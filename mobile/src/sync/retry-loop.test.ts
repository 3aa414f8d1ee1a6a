import { startRetryLoop } from './retry-loop.ts';

const fail = () => Promise.reject(new Error('No network'));
const hang = (signal) => new Promise((_, reject) => signal.addEventListener('abort', reject));

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function loopOver(work) {
  const step = vi.fn(work);
  const onFailure = vi.fn();
  return { step, onFailure, loop: startRetryLoop(step, onFailure) };
}

test('an idle loop rests until it is woken', async () => {
  const { step } = loopOver(async () => 'idle');

  await vi.advanceTimersByTimeAsync(600_000);

  expect(step).toHaveBeenCalledTimes(1);
});

test('a wake during a step is not missed', async () => {
  const { step, loop } = loopOver(async () => 'idle');

  loop.wake();
  await vi.advanceTimersByTimeAsync(0);

  expect(step).toHaveBeenCalledTimes(2);
});

test('a failing step is tried only a few times in its first minute', async () => {
  const { step } = loopOver(fail);

  await vi.advanceTimersByTimeAsync(60_000);

  expect(step.mock.calls.length).toBeLessThan(10);
});

test('after an hour of failures the next try is within 30 seconds', async () => {
  const { step } = loopOver(fail);
  await vi.advanceTimersByTimeAsync(3_600_000);
  step.mockClear();

  await vi.advanceTimersByTimeAsync(30_000);

  expect(step).toHaveBeenCalled();
});

test('a restart tries at once and resets the backoff', async () => {
  const { step, loop } = loopOver(fail);
  await vi.advanceTimersByTimeAsync(3_600_000);
  step.mockClear();

  loop.restart();
  await vi.advanceTimersByTimeAsync(1_000);

  expect(step).toHaveBeenCalledTimes(2);
});

test('a step that a restart cuts short is no failure', async () => {
  const { onFailure, loop } = loopOver(hang);

  loop.restart();
  await vi.advanceTimersByTimeAsync(0);

  expect(onFailure).not.toHaveBeenCalled();
});

test('stopping ends a hanging step and starts no other', async () => {
  const { step, loop } = loopOver(hang);

  await loop.stop();
  loop.restart();

  expect(step).toHaveBeenCalledTimes(1);
});
