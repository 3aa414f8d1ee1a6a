import type { Account } from '@journal/domain/api/auth';
import { signInExpired } from '../auth/sessions.ts';
import type { Context } from '../context.ts';
import type { Db, DbTransaction } from '../db/database.ts';

export function findAccount(db: Db, accountId: string): Promise<Account | undefined> {
  return db.selectFrom('accounts').select(['id', 'email']).where('id', '=', accountId).executeTakeFirst();
}

export function findOrCreateAccount({ clock, db }: Context, email: string): Promise<Account> {
  return db
    .insertInto('accounts')
    .values({ email, createdAt: new Date(clock.nowMs()) })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning(['id', 'email'])
    .executeTakeFirstOrThrow();
}

/** Makes starting a family, joining one and deleting the account take turns. Lock the account before its family. */
export async function lockAccount(trx: DbTransaction, accountId: string): Promise<void> {
  await trx
    .selectFrom('accounts')
    .select('id')
    .where('id', '=', accountId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => signInExpired());
}
