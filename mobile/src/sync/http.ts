import { errorReplySchema, type ErrorCode } from '@journal/domain/api/errors';
import { attempt } from 'es-toolkit/util';
import type { z } from 'zod';
import type { Network } from '../ports/network.ts';

const DEFAULT_TIMEOUT_MS = 20_000;

export type HttpServices = { serverUrl: string; network: Network };

export type ApiRequest<Reply> = {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  body?: unknown;
  /** `z.undefined()` for a route that answers 204. */
  reply: z.ZodType<Reply>;
  timeoutMs?: number;
  signal?: AbortSignal;
};

/** Its message is written for the user. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: string;

  constructor(code: string, message: string) {
    super(message);
    this.code = code;
  }
}

export function isApiError(error: unknown, ...codes: (ErrorCode | 'unreachable')[]): boolean {
  return error instanceof ApiError && codes.some((code) => code === error.code);
}

/** No connection, or a lock-out: neither is a fault of the app's. */
export function isEverydayFailure(error: unknown): boolean {
  return isApiError(error, 'unreachable', 'unavailable', 'sign-in-expired', 'family-access-lost');
}

export function unreachable(): ApiError {
  return new ApiError('unreachable', 'The server cannot be reached. Check your connection and try again.');
}

export async function send<Reply>(
  { serverUrl, network }: HttpServices,
  request: ApiRequest<Reply>,
  headers: Record<string, string> = {},
): Promise<Reply> {
  if (request.signal?.aborted) throw unreachable();

  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, request.timeoutMs ?? DEFAULT_TIMEOUT_MS);
  request.signal?.addEventListener('abort', abort);

  try {
    const response = await network.fetch(serverUrl + request.path, {
      method: request.method,
      headers: request.body === undefined ? headers : { ...headers, 'content-type': 'application/json' },
      body: JSON.stringify(request.body),
      signal: controller.signal,
    });
    return readReply(request.reply, response.status, await response.text());
  } catch (error) {
    throw error instanceof ApiError ? error : unreachable();
  } finally {
    clearTimeout(timer);
    request.signal?.removeEventListener('abort', abort);
  }
}

function readReply<Reply>(schema: z.ZodType<Reply>, status: number, text: string): Reply {
  if (status >= 300) throw refusalIn(text);
  return schema.parse(status === 204 ? undefined : JSON.parse(text));
}

/** A refusal without one of our codes is not our server's: a hotel's Wi-Fi portal can answer 403 too. */
export function refusalIn(body: string): ApiError {
  const [, reply] = attempt(() => errorReplySchema.parse(JSON.parse(body)));
  return reply ? new ApiError(reply.error.code, reply.error.message) : unreachable();
}
