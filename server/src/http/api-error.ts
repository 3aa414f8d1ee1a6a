import type { ErrorCode } from '@journal/domain/api/errors';

export const NOT_UNDERSTOOD = 'The server did not understand the app. Update the app and try again.';

/** A refusal. The phone shows `message`, so it is written for a parent. */
export class ApiError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}
