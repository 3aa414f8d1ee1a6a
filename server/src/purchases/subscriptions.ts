import type { StoreName } from '@journal/domain/api/purchases';
import { sql, type Selectable } from 'kysely';
import type { DbTransaction } from '../db/database.ts';
import type { Statement } from './store.ts';
import type { PurchaseTables } from './tables.ts';

export function findSubscription(
  trx: DbTransaction,
  store: StoreName,
  id: string,
): Promise<Selectable<PurchaseTables['subscriptions']> | undefined> {
  return trx
    .selectFrom('subscriptions')
    .selectAll()
    .where((eb) => eb.and({ store, id }))
    .executeTakeFirst();
}

/** The terms that result are the same in whichever order, and however often, statements are saved. */
export async function saveStatement(
  trx: DbTransaction,
  store: StoreName,
  { subscriptionId, boughtAt, terms, replaces }: Statement,
  familyId: string | null,
): Promise<void> {
  await trx
    .insertInto('subscriptions')
    .values({ store, id: subscriptionId, familyId, lastBoughtAt: boughtAt })
    .onConflict((conflict) =>
      conflict
        .columns(['store', 'id'])
        .doUpdateSet({ familyId, lastBoughtAt: sql`greatest(subscriptions.last_bought_at, excluded.last_bought_at)` }),
    )
    .execute();

  for (const term of terms) {
    await trx
      .insertInto('subscriptionTerms')
      .values({ store, subscriptionId, ...term })
      .onConflict((conflict) =>
        conflict
          .columns(['store', 'subscriptionId', 'id'])
          .doUpdateSet(term)
          .where('subscriptionTerms.statedAt', '<=', term.statedAt),
      )
      .execute();
  }

  // An insert, since the replaced one may reach us only after its replacement.
  if (replaces) {
    await trx
      .insertInto('subscriptions')
      .values({ store, id: replaces, familyId, lastBoughtAt: boughtAt, isReplaced: true })
      .onConflict((conflict) => conflict.columns(['store', 'id']).doUpdateSet({ isReplaced: true }))
      .execute();
  }
}

/** The end of the family's last term, from either store. */
export async function premiumExpiryOf(trx: DbTransaction, familyId: string): Promise<Date | null> {
  const { expiresAt } = await trx
    .selectFrom('subscriptions')
    .innerJoin('subscriptionTerms as terms', (join) =>
      join.onRef('terms.store', '=', 'subscriptions.store').onRef('terms.subscriptionId', '=', 'subscriptions.id'),
    )
    .select((eb) => eb.fn.max('terms.premiumUntil').as('expiresAt'))
    .where((eb) => eb.and({ familyId, isReplaced: false }))
    .executeTakeFirstOrThrow();
  return expiresAt;
}
