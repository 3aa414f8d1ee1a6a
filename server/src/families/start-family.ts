import type { Family } from '@journal/domain/api/families';
import { lockAccount } from '../accounts/accounts.ts';
import type { Context } from '../context.ts';
import { findFamilyOf, toFamily } from './family.ts';

/** An account that has a family gets that one, so a repeat after a lost reply starts no second. */
export function startFamily({ clock, db }: Context, accountId: string): Promise<Family> {
  return db.transaction().execute(async (trx) => {
    await lockAccount(trx, accountId);
    const existing = await findFamilyOf(trx, accountId);
    if (existing) return toFamily(existing, clock.nowMs());

    const family = await trx
      .insertInto('families')
      .values({ ownerUserId: accountId, createdAt: new Date(clock.nowMs()) })
      .returningAll()
      .executeTakeFirstOrThrow();
    await trx.insertInto('commits').values({ familyId: family.id, token: family.headCommit }).execute();
    await trx.insertInto('adults').values({ accountId, familyId: family.id, joinedAt: family.createdAt }).execute();
    return toFamily(family, clock.nowMs());
  });
}
