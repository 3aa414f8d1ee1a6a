import { generateKeyPairSync, randomUUID, X509Certificate, type KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import { KJUR } from 'jsrsasign';
import { appleStore, type AppleOptions } from '../../src/purchases/apple-store.ts';

const BUNDLE_ID = 'com.example.journal';
const APP_APPLE_ID = 1234;

// Apple's library accepts only a chain whose certificates carry these.
const INTERMEDIATE_MARK = { extname: '1.2.840.113635.100.6.2.1', extn: { null: '' } };
const LEAF_MARK = { extname: '1.2.840.113635.100.6.11.1', extn: { null: '' } };
const AUTHORITY = { extname: 'basicConstraints', cA: true };

type Signer = { name: string; privateKey: KeyObject; certificate: Buffer };

function issue(name: string, extensions: object[], issuer?: Signer): Signer {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const pem = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: '200101000000Z',
    notafter: '20991231000000Z',
    sbjpubkey: publicKey.export({ type: 'spki', format: 'pem' }),
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: (issuer?.privateKey ?? privateKey).export({ type: 'pkcs8', format: 'pem' }),
  }).getPEM();
  return { name, privateKey, certificate: new X509Certificate(pem).raw };
}

/** Signs as the App Store does, under a root of its own. `revocationUrl` is where its certificates say to ask. */
export function testApple({ revocationUrl }: { revocationUrl?: string } = {}) {
  const revocation = revocationUrl ? [{ extname: 'authorityInfoAccess', array: [{ ocsp: revocationUrl }] }] : [];
  const root = issue('Test Root', [AUTHORITY]);
  const intermediate = issue('Test Intermediate', [AUTHORITY, INTERMEDIATE_MARK, ...revocation], root);
  const leaf = issue('Test Leaf', [LEAF_MARK, ...revocation], intermediate);
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  const sign = (payload: object) =>
    new SignJWT({ ...payload }).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey);

  return {
    sign,
    rootCertificate: root.certificate,

    /** Our verifier, trusting this root. */
    store: (options: Partial<AppleOptions> = {}) =>
      appleStore({
        bundleId: BUNDLE_ID,
        appAppleId: APP_APPLE_ID,
        rootCertificates: [root.certificate],
        acceptsSandbox: true,
        checksRevocation: false,
        ...options,
      }),

    /** The body of a notification, signed at the same moment as its transaction. */
    async notification(
      notificationType: string,
      transaction: AppleTransaction,
      { status, gracePeriodExpiresDate }: { status?: number; gracePeriodExpiresDate?: number } = {},
    ) {
      const { bundleId, environment, signedDate } = transaction;
      const data = {
        bundleId,
        environment,
        appAppleId: environment === 'Production' ? APP_APPLE_ID : undefined,
        status,
        signedTransactionInfo: await sign(transaction),
        signedRenewalInfo: await sign({ environment, signedDate, gracePeriodExpiresDate }),
      };
      return { signedPayload: await sign({ notificationType, version: '2.0', signedDate, data }) };
    },

    /** What Apple sends when asked to try the address. */
    async testNotification() {
      const data = { bundleId: BUNDLE_ID, environment: 'Production', appAppleId: APP_APPLE_ID };
      return { signedPayload: await sign({ notificationType: 'TEST', version: '2.0', signedDate: Date.now(), data }) };
    },
  };
}

export type AppleTransaction = ReturnType<typeof appleTransaction>;

/** The first payment of a new subscription. */
export function appleTransaction(fields: { expiresDate: number; [name: string]: unknown }) {
  const transactionId = randomUUID();
  return {
    bundleId: BUNDLE_ID,
    environment: 'Production',
    type: 'Auto-Renewable Subscription',
    productId: 'premium.monthly',
    transactionId,
    originalTransactionId: transactionId,
    purchaseDate: Date.now(),
    signedDate: Date.now(),
    ...fields,
  };
}

/** The same payment, as Apple describes it a little later. */
export function restated(transaction: AppleTransaction, changes: object = {}): AppleTransaction {
  return { ...transaction, signedDate: transaction.signedDate + 1000, ...changes };
}

export function refunded(transaction: AppleTransaction): AppleTransaction {
  return restated(transaction, { revocationDate: transaction.signedDate + 1000, revocationReason: 0 });
}

/** The next payment of the same subscription. */
export function renewed(transaction: AppleTransaction, changes: object): AppleTransaction {
  return restated(transaction, {
    transactionId: randomUUID(),
    purchaseDate: transaction.purchaseDate + 1000,
    ...changes,
  });
}
