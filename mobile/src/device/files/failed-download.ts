import { NO_ANSWER, type FailedTransfer } from '../../ports/files.ts';
import type { Network } from '../../ports/network.ts';

const TIMEOUT_MS = 20_000;

/**
 * Of a refusal, the native download keeps only "HTTP 401" in its error's message. Only the body tells an expired token
 * from lost access, so the same request is made again to read it.
 */
export async function explainFailedDownload(
  error: unknown,
  { url, headers }: { url: string; headers: Record<string, string> },
  fetch: Network['fetch'],
): Promise<FailedTransfer> {
  if (!/\bHTTP \d{3}\b/.test(String(error))) return NO_ANSWER;

  const request = new AbortController();
  const timer = setTimeout(() => request.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(url, { headers, signal: request.signal });
    return response.ok ? NO_ANSWER : { ok: false, status: response.status, body: await response.text() };
  } catch {
    return NO_ANSWER;
  } finally {
    clearTimeout(timer);
    // If the server has relented, the whole file is on its way into memory.
    request.abort();
  }
}
