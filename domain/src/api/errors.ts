import { z } from 'zod';

/** Every refusal of ours has one of these codes. A reply without one came from something else on the network. */
export const ERROR_STATUS = {
  'invalid-request': 400,
  'wrong-code': 400,
  'invalid-purchase': 400,
  /** The access token is missing or past its time: refresh it and try again. */
  unauthenticated: 401,
  /** The refresh token no longer works: the user signs in again. */
  'sign-in-expired': 401,
  /** The account is not in this family. The phone signs out. */
  'family-access-lost': 403,
  'owner-only': 403,
  'not-found': 404,
  conflict: 409,
  /** The server has lost a commit that the phone saw. The phone pushes all it has and pulls from zero. */
  'unknown-commit': 409,
  'purchase-taken': 409,
  'too-large': 413,
  'quota-exceeded': 413,
  'rate-limited': 429,
  internal: 500,
  /** Something that the server needs (its database, mail, a store, the catalogue) did not answer. */
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** `code` is any string, since a newer server may know more. `message` is written for the user. */
export const errorReplySchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
