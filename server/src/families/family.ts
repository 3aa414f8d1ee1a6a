import type { Family } from '@journal/domain/api/families';
import type { Selectable } from 'kysely';
import type { Db, DbTransaction } from '../db/database.ts';
import type { Tables } from '../db/tables.ts';

export type FamilyRow = Selectable<Tables['families']>;

/** The tier follows from the date, so a lapse needs no job. */
export function toFamily(row: FamilyRow, nowMs: number): Family {
  return {
    id: row.id,
    ownerUserId: row.ownerUserId,
    createdAt: row.createdAt.toISOString(),
    memberTier: row.premiumExpiresAt && row.premiumExpiresAt.getTime() > nowMs ? 'premium' : 'free',
    premiumExpiresAt: row.premiumExpiresAt?.toISOString() ?? null,
  };
}

export function findFamilyOf(db: Db, accountId: string): Promise<FamilyRow | undefined> {
  return db
    .selectFrom('families')
    .innerJoin('adults', 'adults.familyId', 'families.id')
    .selectAll('families')
    .where('adults.accountId', '=', accountId)
    .executeTakeFirst();
}

/** Whatever writes to a family holds this lock, so its commits become visible in the order of their numbers. */
export function lockFamily(trx: DbTransaction, familyId: string): Promise<FamilyRow | undefined> {
  return trx.selectFrom('families').selectAll().where('id', '=', familyId).forNoKeyUpdate().executeTakeFirst();
}
