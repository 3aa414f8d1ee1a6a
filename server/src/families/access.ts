import { z } from 'zod';
import { findAccount } from '../accounts/accounts.ts';
import { signInExpired } from '../auth/sessions.ts';
import type { Context } from '../context.ts';
import type { Db, DbTransaction } from '../db/database.ts';
import { ApiError } from '../http/api-error.ts';
import type { App } from '../http/app.ts';
import { findFamilyOf, lockFamily, type FamilyRow } from './family.ts';

/** A signed-in adult, and the family that they are in. */
export type Caller = {
  accountId: string;
  familyId: string;
};

const paramsSchema = z.object({ familyId: z.uuid().toLowerCase() });

/**
 * The refusal for an account that is not in the family. On `family-access-lost` a phone erases its copy, which may be
 * the only one if the database was restored from before the account existed. So that phone just signs in again.
 */
export async function refusalOfOutsider(db: Db, accountId: string): Promise<ApiError> {
  const known =
    (await findAccount(db, accountId)) ??
    (await db.selectFrom('deletedAccounts').select('id').where('id', '=', accountId).executeTakeFirst());
  return known ? new ApiError('family-access-lost', 'Access to family lost') : signInExpired();
}

/** Every route of `scope` then needs its account to be in the family that the path names. */
export function requireFamilyAccess(scope: App, { db }: Context): void {
  scope.decorateRequest('caller');
  scope.addHook('preParsing', async (request) => {
    const params = paramsSchema.safeParse(request.params);
    if (!params.success) throw await refusalOfOutsider(db, request.accountId);

    request.caller = { accountId: request.accountId, familyId: params.data.familyId };
    await assertInFamily(db, request.caller);
  });
}

export async function familyOf(db: Db, { accountId, familyId }: Caller): Promise<FamilyRow> {
  const family = await findFamilyOf(db, accountId);
  if (family?.id !== familyId) throw await refusalOfOutsider(db, accountId);
  return family;
}

/** Checks access again under the lock, since the caller may have been removed while their request was on its way. */
export async function lockFamilyOf(trx: DbTransaction, caller: Caller): Promise<FamilyRow> {
  const family = await lockFamily(trx, caller.familyId);
  if (!family) throw await refusalOfOutsider(trx, caller.accountId);

  await assertInFamily(trx, caller);
  return family;
}

/** `action` ends the sentence "Only the family's owner can…". */
export function assertOwner(family: { ownerUserId: string }, caller: Caller, action: string): void {
  if (family.ownerUserId !== caller.accountId) {
    throw new ApiError('owner-only', `Only the family’s owner can ${action}.`);
  }
}

export async function assertInFamily(db: Db, { accountId, familyId }: Caller): Promise<void> {
  const adult = await db
    .selectFrom('adults')
    .select('accountId')
    .where((eb) => eb.and({ accountId, familyId }))
    .executeTakeFirst();
  if (!adult) throw await refusalOfOutsider(db, accountId);
}
