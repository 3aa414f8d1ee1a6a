import type { Period } from '@journal/domain/stats/periods';
import type { SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from './tables.ts';

/** The start of a query on these members' check-ins in a period. */
export function readingsIn(
  db: Database,
  memberIds: readonly string[],
  { from, to }: Period,
): SelectQueryBuilder<Tables, 'readings', object> {
  return db
    .selectFrom('readings')
    .where('readings.memberId', 'in', memberIds)
    .where('readings.day', '>=', from)
    .where('readings.day', '<=', to);
}
