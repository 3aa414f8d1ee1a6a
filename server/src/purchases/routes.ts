import type { Family } from '@journal/domain/api/families';
import { purchaseRequestSchema, storeNameSchema, type StoreName } from '@journal/domain/api/purchases';
import { MINUTE_MS } from '@journal/domain/days';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { familyOf } from '../families/access.ts';
import { toFamily } from '../families/family.ts';
import { ApiError } from '../http/api-error.ts';
import type { App } from '../http/app.ts';
import { recordStatement } from './record-statement.ts';
import type { Store } from './store.ts';

/** Each Google proof spends some of the daily quota that all families share. */
const PROOFS_PER_ACCOUNT = { name: 'purchase-proofs', tries: 60, periodMs: 10 * MINUTE_MS };

const STORE_TITLES = { apple: 'The App Store', google: 'Google Play' };

export function storeListRoutes(app: App, { stores }: Context): void {
  app.get('/purchases/stores', () => ({ stores: storeNameSchema.options.filter((name) => stores[name]) }));
}

export function purchaseRoutes(familyScope: App, context: Context): void {
  const schema = { body: purchaseRequestSchema };

  familyScope.post('/purchases', { schema }, async ({ caller, body: { store, proof } }): Promise<Family> => {
    await context.rateLimits.spend(PROOFS_PER_ACCOUNT, caller.accountId);

    const statement = await askStore(context, store, ({ verifyProof }) => verifyProof(proof));
    if (statement === 'invalid') {
      throw new ApiError('invalid-purchase', `${STORE_TITLES[store]} did not confirm this purchase.`);
    }

    const holderId = await recordStatement(context, store, statement, caller.familyId);
    const family = await familyOf(context.db, caller);
    if (family.id !== holderId) throw new ApiError('purchase-taken', 'This subscription belongs to another family.');
    return toFamily(family, context.clock.nowMs());
  });
}

/** Anyone can call these, so each store checks that the caller is the store. Both send again after a failure. */
export function storeNotificationRoutes(app: App, context: Context): void {
  const schema = { params: z.object({ store: storeNameSchema }) };

  app.post('/purchases/notifications/:store', { schema }, async ({ params: { store }, headers, body }, reply) => {
    const notification = { authorization: headers.authorization, body };
    const statement = await askStore(context, store, ({ verifyNotification }) => verifyNotification(notification));
    if (statement === 'invalid') {
      throw new ApiError('unauthenticated', `${STORE_TITLES[store]} did not send this notification for this app.`);
    }

    if (statement !== 'irrelevant') {
      const holderId = await recordStatement(context, store, statement);
      // The phone does this too, but it may not be opened in the three days after which Google refunds.
      if (holderId) await statement.acknowledge?.();
    }
    return reply.status(204).send();
  });
}

async function askStore<T>({ stores }: Context, name: StoreName, ask: (store: Store) => Promise<T>): Promise<T> {
  const store = stores[name];
  if (!store) throw new ApiError('unavailable', 'Purchases are unavailable.');

  try {
    return await ask(store);
  } catch (cause) {
    throw new ApiError('unavailable', `${STORE_TITLES[name]} did not answer. Try again in a moment.`, { cause });
  }
}
