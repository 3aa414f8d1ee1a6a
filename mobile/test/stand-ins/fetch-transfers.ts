// Transfers by way of fetch and memory, for the tests and the browser preview. A phone streams from and to its disk.
import {
  NO_ANSWER,
  uploadResultOf,
  type DownloadOptions,
  type FailedTransfer,
  type TransferOptions,
  type UploadResult,
} from '../../src/ports/files.ts';
import type { Network } from '../../src/ports/network.ts';

export type Server = { serverUrl: string; network: Pick<Network, 'fetch'> };
export type Bytes = Uint8Array<ArrayBuffer>;

export async function uploadJpeg(
  server: Server,
  path: string,
  jpeg: Bytes | Blob,
  options: TransferOptions,
): Promise<UploadResult> {
  const headers = { ...options.headers, 'content-type': 'image/jpeg' };
  try {
    const response = await server.network.fetch(server.serverUrl + path, {
      method: 'PUT',
      headers,
      body: jpeg,
      signal: options.signal,
    });
    return uploadResultOf(response.status, await response.text());
  } catch {
    return NO_ANSWER;
  }
}

export async function downloadBytes(
  server: Server,
  path: string,
  { headers, signal, onProgress }: DownloadOptions,
): Promise<{ ok: true; bytes: Bytes } | FailedTransfer> {
  try {
    const response = await server.network.fetch(server.serverUrl + path, { headers, signal });
    if (!response.ok) return { ok: false, status: response.status, body: await response.text() };

    const totalBytes = Number(response.headers.get('content-length')) || undefined;
    onProgress?.({ receivedBytes: 0, totalBytes });
    const bytes = new Uint8Array(await response.arrayBuffer());
    onProgress?.({ receivedBytes: bytes.length, totalBytes });
    return { ok: true, bytes };
  } catch {
    return NO_ANSWER;
  }
}
