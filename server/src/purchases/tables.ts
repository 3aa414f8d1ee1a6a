import type { StoreName } from '@journal/domain/api/purchases';
import type { Generated } from 'kysely';

export type PurchaseTables = {
  subscriptions: {
    store: StoreName;
    id: string;
    /** Null until a family claims it, and again once that family is erased. */
    familyId: string | null;
    lastBoughtAt: Date;
    isReplaced: Generated<boolean>;
  };
  subscriptionTerms: {
    store: StoreName;
    subscriptionId: string;
    id: string;
    premiumUntil: Date | null;
    statedAt: Date;
  };
};
