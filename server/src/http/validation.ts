import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';
import { ApiError, NOT_UNDERSTOOD } from './api-error.ts';

/** A schema's own message is for what a user types. Any other fault is the app's, and zod's words would mean nothing. */
export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (input: unknown) => {
    const { data, error } = schema.safeParse(input, { error: describeIssue });
    return error
      ? { error: new ApiError('invalid-request', error.issues[0]?.message ?? NOT_UNDERSTOOD) }
      : { value: data };
  };

function describeIssue(issue: z.core.$ZodRawIssue): string {
  return issue.code === 'too_big' ? `That is too much to send at once. The limit is ${issue.maximum}.` : NOT_UNDERSTOOD;
}
