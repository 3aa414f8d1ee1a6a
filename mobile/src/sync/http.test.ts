import { z } from 'zod';
import { testNetwork } from '../../test/stand-ins/network.ts';
import { send } from './http.ts';

function sendThrough(fetch) {
  const services = { serverUrl: 'https://journal.invalid', network: testNetwork(fetch) };
  return send(services, { method: 'GET', path: '/about', reply: z.object({ termsUrl: z.string() }) });
}

afterEach(() => void vi.useRealTimers());

test("our server's refusal keeps its code and message", async () => {
  const error = { code: 'rate-limited', message: 'Too many tries.' };

  await expect(sendThrough(async () => Response.json({ error }, { status: 429 }))).rejects.toMatchObject(error);
});

test.each([
  [200, '<h1>Welcome to the hotel</h1>'],
  [200, '{"portal":true}'],
  [403, '{"error":"Forbidden"}'],
  [502, 'Bad gateway'],
])('a %i that says %s is not from our server', async (status, body) => {
  await expect(sendThrough(async () => new Response(body, { status }))).rejects.toMatchObject({ code: 'unreachable' });
});

test('a request that hangs fails after 20 seconds', async () => {
  vi.useFakeTimers();
  const hang = (_, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject));
  const failure = sendThrough(hang).catch((error) => error);

  await vi.advanceTimersByTimeAsync(20_000);

  expect(await failure).toMatchObject({ code: 'unreachable' });
});
