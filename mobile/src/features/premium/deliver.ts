import { familySchema, type Family } from '@journal/domain/api/families';
import type { PurchaseRequest } from '@journal/domain/api/purchases';
import type { PurchaseService, Transaction } from '../../ports/purchases.ts';
import { AWAITED_PURCHASE } from '../../store/awaited-purchase.ts';
import { FAMILY } from '../../store/replica-state.ts';
import type { Store } from '../../store/store.ts';
import type { Api } from '../../sync/api.ts';
import { isApiError } from '../../sync/http.ts';

export type DeliveryContext = { api: Api; store: Store; purchases: PurchaseService };

/** Our server's last word on a proof. `ended` has expired or was refunded, and `taken` is another family's. */
export type Verdict = 'granted' | 'ended' | 'taken' | 'invalid';

/** Gives a purchase to our server. Rejects if there is no verdict yet, and it is then safe to try again. */
export async function deliver(context: DeliveryContext, transaction: Transaction): Promise<Verdict> {
  const { verdict, family } = await present(context, transaction.proof);

  await context.store.transact('server', async ({ saveSetting }) => {
    if (family) await saveSetting(FAMILY, family);
    await saveSetting(AWAITED_PURCHASE, null);
  });

  // Only an invalid proof goes unrecorded. Left unfinished, it is refunded by Google and offered again by Apple.
  if (verdict !== 'invalid') await transaction.finish();
  return verdict;
}

async function present(context: DeliveryContext, proof: string): Promise<{ verdict: Verdict; family?: Family }> {
  const path = `/families/${context.store.familyId}/purchases`;
  const body: PurchaseRequest = { store: context.purchases.store, proof };

  try {
    const family = await context.api.call({ method: 'POST', path, body, reply: familySchema });
    return { verdict: family.memberTier === 'premium' ? 'granted' : 'ended', family };
  } catch (error) {
    if (isApiError(error, 'purchase-taken')) return { verdict: 'taken' };
    if (isApiError(error, 'invalid-purchase')) return { verdict: 'invalid' };
    throw error;
  }
}
