import { unlessAborted } from './unless-aborted.ts';

test('work that ends gives its result', async () => {
  expect(await unlessAborted(Promise.resolve('file'), new AbortController().signal)).toBe('file');
});

test('an abort ends the wait for work that never settles', async () => {
  const download = new AbortController();
  const waiting = unlessAborted(new Promise(() => {}), download.signal);

  download.abort();

  await expect(waiting).rejects.toThrow('Aborted');
});
