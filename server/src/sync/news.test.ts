import { PULL_WAIT_MS } from '@journal/domain/api/sync';
import { News } from './news.ts';

test('a watch that hears nothing ends after the pull’s wait', async () => {
  vi.useFakeTimers({ now: 0 });
  onTestFinished(() => void vi.useRealTimers());
  const endedAtMs = new News().watch('family', 0).ended.then(() => Date.now());

  await vi.runAllTimersAsync();

  expect(await endedAtMs).toBe(PULL_WAIT_MS);
});
