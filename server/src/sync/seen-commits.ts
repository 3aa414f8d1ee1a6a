import { sql, type RawBuilder } from 'kysely';
import { ApiError } from '../http/api-error.ts';

/** False after the database was restored from a copy that is older than what the phone has seen. */
export function hasCommits(familyId: string, tokens: string[]): RawBuilder<boolean> {
  return sql`${tokens}::uuid[] <@ array(
    select token from commits where family_id = ${familyId} and token = any(${tokens})
  )`;
}

export function unknownCommit(): ApiError {
  return new ApiError('unknown-commit', 'The server has lost recent changes. This phone will send them again.');
}
