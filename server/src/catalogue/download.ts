import { LIMITS } from '@journal/domain/limits';

const MOST_REDIRECTS = 3;

export type DownloadOptions = {
  userAgent: string;
  /** For the whole download, with its redirects and its body. */
  timeoutMs: number;
  /** A redirect could name any host, one on this server's own network included. */
  mayRedirectTo: (url: URL) => boolean;
};

/** Null for a 404. Any other failure throws. */
export async function download(firstUrl: URL, options: DownloadOptions): Promise<Buffer | null> {
  const signal = AbortSignal.timeout(options.timeoutMs);

  let url = firstUrl;
  for (let redirects = 0; redirects <= MOST_REDIRECTS; redirects++) {
    const response = await fetch(url, { headers: { 'user-agent': options.userAgent }, redirect: 'manual', signal });
    if (response.ok && response.body) return readWithinLimit(response.body);

    await response.body?.cancel();
    if (response.status === 404) return null;

    const location = response.headers.get('location');
    if (!location) throw new Error(`${url.host} answered ${response.status}.`);

    url = new URL(location, url);
    if (!options.mayRedirectTo(url)) throw new Error(`A redirect to ${url.host} is not allowed.`);
  }
  throw new Error(`${firstUrl.host} redirected more than ${MOST_REDIRECTS} times.`);
}

async function readWithinLimit(body: AsyncIterable<Uint8Array>): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;
  for await (const chunk of body) {
    sizeBytes += chunk.length;
    if (sizeBytes > LIMITS.photoBytes) throw new Error(`The reply is longer than ${LIMITS.photoBytes} bytes.`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
