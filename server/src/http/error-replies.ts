import { ERROR_STATUS } from '@journal/domain/api/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isConnectionError } from '../db/database.ts';
import { ApiError, NOT_UNDERSTOOD } from './api-error.ts';

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message } = toApiError(error, request);
  const status = ERROR_STATUS[code];

  if (status >= 500) request.log.error({ err: error }, 'A request failed');
  reply.status(status).type('application/json').send({ error: { code, message } });
}

export function refuseUnknownRoute(): never {
  throw new ApiError('not-found', NOT_UNDERSTOOD);
}

/** flydrive wraps each failure of its store in an error with a code such as E_CANNOT_WRITE_FILE. */
function isFileStoreError(error: Error): boolean {
  return 'code' in error && String(error.code).startsWith('E_CANNOT_');
}

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;

  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const limitMb = request.routeOptions.bodyLimit / 1024 ** 2;
    return new ApiError('too-large', `That is too large to send. The limit is ${limitMb} MB.`);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) return new ApiError('invalid-request', NOT_UNDERSTOOD);
  if (isConnectionError(error) || isFileStoreError(error)) {
    return new ApiError('unavailable', 'The server is busy. Try again in a moment.');
  }
  return new ApiError('internal', 'Something went wrong on our side. Try again in a moment.');
}
