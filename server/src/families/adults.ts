import type { Adult } from '@journal/domain/api/families';
import type { Context } from '../context.ts';
import type { Db, DbTransaction } from '../db/database.ts';
import { ApiError } from '../http/api-error.ts';
import { commit } from '../sync/commit.ts';
import { assertOwner, lockFamilyOf, type Caller } from './access.ts';
import { eraseFamily } from './erase-family.ts';
import type { FamilyRow } from './family.ts';
import { NO_INVITE } from './invites.ts';

/** In the order in which they joined. */
export async function listAdults(db: Db, familyId: string): Promise<Adult[]> {
  const rows = await db
    .selectFrom('adults')
    .innerJoin('accounts', 'accounts.id', 'adults.accountId')
    .select(['id', 'email', 'joinedAt'])
    .where('familyId', '=', familyId)
    .orderBy('joinedAt')
    .execute();
  return rows.map((row) => ({ ...row, joinedAt: row.joinedAt.toISOString() }));
}

/** The owner removes another adult, or the caller leaves. */
export function removeAdult(context: Context, caller: Caller, accountId: string): Promise<void> {
  return context.db.transaction().execute(async (trx) => {
    const family = await lockFamilyOf(trx, caller);
    if (accountId === caller.accountId) await assertMayLeave(trx, family.id);
    else assertOwner(family, caller, 'remove an adult');

    await takeOutOfFamily(context, trx, family, accountId);
  });
}

/** An owner is followed by whoever joined first. A family with no adult left is erased. `family` must be locked. */
export async function takeOutOfFamily(
  context: Context,
  trx: DbTransaction,
  family: FamilyRow,
  accountId: string,
): Promise<void> {
  const removal = await trx
    .deleteFrom('adults')
    .where((eb) => eb.and({ accountId, familyId: family.id }))
    .executeTakeFirst();
  if (!removal.numDeletedRows) return;

  const [firstToJoin] = await listAdults(trx, family.id);
  if (!firstToJoin) return eraseFamily(context, trx, family.id);

  // An open invite goes too, or whoever left could come back with it.
  const ownerUserId = family.ownerUserId === accountId ? firstToJoin.id : family.ownerUserId;
  await trx
    .updateTable('families')
    .set({ ownerUserId, ...NO_INVITE })
    .where('id', '=', family.id)
    .execute();
  await commit(trx, family, []);
}

async function assertMayLeave(db: Db, familyId: string): Promise<void> {
  const adults = await listAdults(db, familyId);
  if (adults.length > 1) return;

  const member = await db
    .selectFrom('documents')
    .select('id')
    .where((eb) => eb.and({ familyId, type: 'member', isDeleted: false }))
    .executeTakeFirst();
  if (member) {
    throw new ApiError(
      'conflict',
      'You are the only adult, so the journal would be lost. Invite another adult first, or delete your account.',
    );
  }
}
