import { NO_ANSWER } from '../../ports/files.ts';
import { explainFailedDownload } from './failed-download.ts';

const REQUEST = { url: 'https://journal.invalid/export', headers: { authorization: 'Bearer old' } };
const REFUSED_ON_ANDROID = new Error('Unable to download a file: HTTP 401');
const REFUSED_ON_IOS = new Error('Unable to download a file: server returned HTTP 401');

const answering = (status, body) => vi.fn(async () => new Response(body, { status }));

test.each([REFUSED_ON_ANDROID, REFUSED_ON_IOS])('"$message" gives the server’s status and body', async (error) => {
  const result = await explainFailedDownload(error, REQUEST, answering(401, 'expired'));

  expect(result).toEqual({ ok: false, status: 401, body: 'expired' });
});

test('the refusal is read with the same headers', async () => {
  const fetch = answering(401, 'expired');

  await explainFailedDownload(REFUSED_ON_IOS, REQUEST, fetch);

  expect(fetch).toHaveBeenCalledWith(REQUEST.url, expect.objectContaining({ headers: REQUEST.headers }));
});

test('a download that broke off is not asked for again', async () => {
  const fetch = answering(200, 'zip');

  await explainFailedDownload(new Error('Unable to download a file: timeout'), REQUEST, fetch);

  expect(fetch).not.toHaveBeenCalled();
});

test('if the server sends the file after all, it is not read into memory', async () => {
  const fetch = answering(200, 'zip');

  await explainFailedDownload(REFUSED_ON_IOS, REQUEST, fetch);

  expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
});

test('going offline before the refusal is read is no answer', async () => {
  const offline = () => Promise.reject(new TypeError('Network request failed'));

  expect(await explainFailedDownload(REFUSED_ON_IOS, REQUEST, offline)).toBe(NO_ANSWER);
});
