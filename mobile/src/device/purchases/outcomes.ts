import type { UnpaidOutcome } from '../../ports/purchases.ts';
import { errorCodeOf } from '../error-code.ts';

/** expo-iap reports every outcome but a payment as an error. */
export function outcomeOfError(error: unknown): UnpaidOutcome {
  switch (errorCodeOf(error)) {
    case 'user-cancelled':
      return 'cancelled';
    case 'deferred-payment': // Ask to Buy
    case 'pending':
      return 'pending';
    case 'already-owned':
    case 'duplicate-purchase':
      return 'already-owned';
    default:
      return 'failed';
  }
}
