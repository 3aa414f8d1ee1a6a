import type { Account } from '@journal/domain/api/auth';
import { ACCESS_TOKEN_LIFE_MS } from '../auth/access-tokens.ts';
import type { Context } from '../context.ts';
import { takeOutOfFamily } from '../families/adults.ts';
import { findFamilyOf, lockFamily } from '../families/family.ts';
import { lockAccount } from './accounts.ts';

export function deleteAccount(context: Context, account: Account): Promise<void> {
  return context.db.transaction().execute(async (trx) => {
    await lockAccount(trx, account.id);

    const found = await findFamilyOf(trx, account.id);
    const family = found && (await lockFamily(trx, found.id));
    if (family) await takeOutOfFamily(context, trx, family, account.id);

    await trx.deleteFrom('emailedCodes').where('email', '=', account.email).execute();
    await trx.deleteFrom('accounts').where('id', '=', account.id).execute();
    await trx
      .insertInto('deletedAccounts')
      .values({ id: account.id, expiresAt: new Date(context.clock.nowMs() + ACCESS_TOKEN_LIFE_MS) })
      .execute();
  });
}
