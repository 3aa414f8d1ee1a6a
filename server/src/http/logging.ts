import type { FastifyRequest, FastifyServerOptions } from 'fastify';
import type { Config } from '../config.ts';
import type { Services } from '../services.ts';

type LoggedError = { type: string; message: string; stack: string; code?: string; cause?: LoggedError };

/** The log holds nothing that a user wrote, so it names a request by its route and an error by its kind. */
export function loggerOptions(config: Config, services: Services): FastifyServerOptions['logger'] {
  return {
    level: config.LOG_LEVEL,
    stream: services.logStream,
    serializers: { req: describeRequest, err: describeError },
  };
}

function describeRequest(request: FastifyRequest): Record<string, string | undefined> {
  return { method: request.method, route: request.routeOptions.url, ip: request.ip };
}

/** An error's message can quote a row, a piece of JSON or an address. Its class, code and call stack cannot. */
function describeError(error: unknown): LoggedError {
  const message = '[withheld]';
  if (!(error instanceof Error)) return { type: typeof error, message, stack: '' };

  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    message,
    stack: lines.filter((line) => line.startsWith('    at ')).join('\n'),
    code: 'code' in error ? String(error.code) : undefined,
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}
