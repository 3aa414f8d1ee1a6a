import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { zipStream } from './zip-stream.ts';

function zipOfEndlessEntry() {
  const entry = { readBytes: 0, isClosed: false };

  async function* open() {
    try {
      for (;;) {
        entry.readBytes += 65_536;
        yield await setImmediate(Buffer.alloc(65_536));
      }
    } finally {
      entry.isClosed = true;
    }
  }
  return { entry, zip: zipStream([{ name: 'endless', compress: false, open }]) };
}

test('an entry is read no further ahead than a few buffers', async () => {
  const { entry, zip } = zipOfEndlessEntry();

  for (let count = 0; count < 500; count++) await setImmediate();
  zip.destroy();

  expect(entry.readBytes).toBeLessThan(2_000_000);
});

test('a download that is abandoned closes the entry that was being read', async () => {
  const { entry, zip } = zipOfEndlessEntry();
  await vi.waitUntil(() => entry.readBytes > 0);

  await once(zip.destroy(), 'close');

  await expect.poll(() => entry.isClosed).toBe(true);
});

test('an entry that fails fails the whole zip', async () => {
  async function* open() {
    yield 'a start';
    throw new Error('The store went away.');
  }

  await expect(buffer(zipStream([{ name: 'photo', compress: true, open }]))).rejects.toThrow('The store went away.');
});
