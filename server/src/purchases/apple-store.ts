import {
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { z } from 'zod';
import { isPremiumProduct, type Statement, type Store, type Term } from './store.ts';

export type AppleOptions = {
  bundleId: string;
  appAppleId: number;
  rootCertificates: Buffer[];
  /** App Review and TestFlight buy in the sandbox, with the same build and server as everyone else. */
  acceptsSandbox: boolean;
  /** Whether to ask Apple if a certificate was revoked. Only Apple's own chain can be asked about. */
  checksRevocation: boolean;
};

const premiumTransactionSchema = z.object({
  environment: z.string(),
  productId: z.string().refine(isPremiumProduct),
  originalTransactionId: z.string(),
  transactionId: z.string(),
  appAccountToken: z.string().optional(),
  purchaseDate: z.coerce.date(),
  expiresDate: z.coerce.date(),
  signedDate: z.coerce.date(),
  revocationDate: z.number().optional(),
  isUpgraded: z.boolean().optional(),
});

const notificationBodySchema = z.object({ signedPayload: z.string() });

export function appleStore(options: AppleOptions): Store {
  const { rootCertificates, checksRevocation, bundleId, appAppleId } = options;
  // Never add XCODE or LOCAL_TESTING: for those the library checks no signature.
  const environments = options.acceptsSandbox
    ? [Environment.PRODUCTION, Environment.SANDBOX]
    : [Environment.PRODUCTION];
  const verifiers = environments.map(
    (environment) => new SignedDataVerifier(rootCertificates, checksRevocation, environment, bundleId, appAppleId),
  );

  /** Apple signs the environment with the rest, so at most one verifier accepts. */
  async function inEitherEnvironment<T>(read: (verifier: SignedDataVerifier) => Promise<T>): Promise<T | 'invalid'> {
    for (const verifier of verifiers) {
      try {
        return await read(verifier);
      } catch (error) {
        if (!isRefusal(error)) throw error;
      }
    }
    return 'invalid';
  }

  return {
    verifyProof: (proof) => inEitherEnvironment((verifier) => readTransaction(verifier, proof)),

    async verifyNotification({ body }) {
      const { data } = notificationBodySchema.safeParse(body);
      if (!data) return 'invalid';
      return inEitherEnvironment((verifier) => readNotification(verifier, data.signedPayload));
    },
  };
}

function isRefusal(error: unknown): boolean {
  return error instanceof VerificationException && error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
}

/** Each renewal is a transaction and so a term of its own: refunding last month leaves this month alone. */
async function readTransaction(verifier: SignedDataVerifier, signed: string): Promise<Statement | 'invalid'> {
  const { data: transaction } = premiumTransactionSchema.safeParse(await verifier.verifyAndDecodeTransaction(signed));
  if (!transaction) return 'invalid';

  const isWithdrawn = transaction.revocationDate !== undefined || transaction.isUpgraded;
  return {
    subscriptionId: `${transaction.environment}:${transaction.originalTransactionId}`,
    boughtFor: transaction.appAccountToken ?? null,
    boughtAt: transaction.purchaseDate,
    terms: [
      {
        id: transaction.transactionId,
        premiumUntil: isWithdrawn ? null : transaction.expiresDate,
        statedAt: transaction.signedDate,
      },
    ],
  };
}

/** Reads the state that a notification carries and not its type, so a type that Apple adds later works too. */
async function readNotification(verifier: SignedDataVerifier, signed: string): Promise<Statement | 'irrelevant'> {
  const { data } = await verifier.verifyAndDecodeNotification(signed);
  if (!data?.signedTransactionInfo) return 'irrelevant';

  const statement = await readTransaction(verifier, data.signedTransactionInfo);
  if (statement === 'invalid') return 'irrelevant';
  if (!data.signedRenewalInfo) return statement;

  const { gracePeriodExpiresDate, signedDate = 0 } = await verifier.verifyAndDecodeRenewalInfo(data.signedRenewalInfo);
  const isInGrace = data.status === Status.BILLING_GRACE_PERIOD && gracePeriodExpiresDate !== undefined;
  const grace: Term = {
    id: 'grace',
    premiumUntil: isInGrace ? new Date(gracePeriodExpiresDate) : null,
    statedAt: new Date(signedDate),
  };
  return { ...statement, terms: [...statement.terms, grace] };
}
