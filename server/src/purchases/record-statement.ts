import type { StoreName } from '@journal/domain/api/purchases';
import { compact, isEqual, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../context.ts';
import type { DbTransaction } from '../db/database.ts';
import { lockFamily, type FamilyRow } from '../families/family.ts';
import { commit } from '../sync/commit.ts';
import type { Statement } from './store.ts';
import { findSubscription, premiumExpiryOf, saveStatement } from './subscriptions.ts';

// The store passes on whatever the phone gave it.
const familyIdSchema = z.uuid().toLowerCase();

/**
 * The one place where a tier changes. `presentedBy` is the family whose phone sent the proof, if one did. Gives the id
 * of the family that holds the subscription afterwards.
 */
export function recordStatement(
  { clock, db }: Context,
  store: StoreName,
  statement: Statement,
  presentedBy?: string,
): Promise<string | null> {
  return db.transaction().execute(async (trx) => {
    // A statement can touch two subscriptions and several families. Taking turns rules out both races and deadlocks,
    // and costs little at a statement or two for each subscriber a month.
    await sql`select pg_advisory_xact_lock(hashtext('purchases'))`.execute(trx);

    const claimants: FamilyRow[] = [];
    for (const familyId of await claimsInOrder(trx, store, statement, presentedBy)) {
      const family = await lockFamily(trx, familyId);
      if (family) claimants.push(family);
    }

    const holderId = claimants[0]?.id ?? null;
    await saveStatement(trx, store, statement, holderId);
    for (const family of claimants) await updateTier(trx, family, clock.nowMs());
    return holderId;
  });
}

/**
 * The first of these families that still exists holds the subscription. The newest payment comes first because Apple
 * keeps one subscription for a buyer for good, even if they pay again years later for another family.
 */
async function claimsInOrder(
  trx: DbTransaction,
  store: StoreName,
  statement: Statement,
  presentedBy: string | undefined,
): Promise<string[]> {
  const known = await findSubscription(trx, store, statement.subscriptionId);
  const replaced = statement.replaces ? await findSubscription(trx, store, statement.replaces) : undefined;

  const isNewestPayment = !known || statement.boughtAt >= known.lastBoughtAt;
  const boughtFor = isNewestPayment ? familyIdSchema.safeParse(statement.boughtFor).data : undefined;
  return uniq(compact([boughtFor, known?.familyId, replaced?.familyId, presentedBy]));
}

async function updateTier(trx: DbTransaction, family: FamilyRow, nowMs: number): Promise<void> {
  const premiumExpiresAt = await premiumExpiryOf(trx, family.id);
  const staysFree = [family.premiumExpiresAt, premiumExpiresAt].every((date) => !date || date.getTime() <= nowMs);
  if (staysFree || isEqual(premiumExpiresAt, family.premiumExpiresAt)) return;

  await trx.updateTable('families').set({ premiumExpiresAt }).where('id', '=', family.id).execute();
  await commit(trx, family, []);
}
