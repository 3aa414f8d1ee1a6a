import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { androidpublisher } from '@googleapis/androidpublisher';
import { fastify } from 'fastify';
import { OAuth2Client } from 'google-auth-library';
import { SignJWT } from 'jose';
import { googleStore } from '../../src/purchases/google-store.ts';

const PACKAGE_NAME = 'com.example.journal';
const PUSH_AUDIENCE = 'https://journal.example/purchases/notifications/google';
const PUSH_ACCOUNT = 'play-push@journal.example';
const PURCHASES_PATH = '/androidpublisher/v3/applications/:packageName/purchases';

type Sale = {
  expiresAtMs: number;
  familyId?: string;
  state?: string;
  productId?: string;
  packageName?: string;
  linkedPurchaseToken?: string;
  expiredPurchaseToken?: string;
  isAcknowledged?: boolean;
  failure?: { status: number; reason: string };
};

function asSubscription({ state = 'ACTIVE', productId = 'premium.monthly', ...sale }: Sale) {
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    startTime: '2026-01-01T00:00:00.000Z',
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${sale.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    externalAccountIdentifiers: sale.familyId && { obfuscatedExternalAccountId: sale.familyId },
    linkedPurchaseToken: sale.linkedPurchaseToken,
    outOfAppPurchaseContext: sale.expiredPurchaseToken && { expiredPurchaseToken: sale.expiredPurchaseToken },
    lineItems: [{ productId, expiryTime: new Date(sale.expiresAtMs).toISOString() }],
  };
}

function failureOf(sale: Sale | undefined, packageName: string) {
  if (!sale) return { status: 400, reason: 'invalid' };
  if ((sale.packageName ?? PACKAGE_NAME) === packageName) return sale.failure;
  return { status: 400, reason: 'purchaseTokenDoesNotMatchPackageName' };
}

/** The Play Developer API and Google's signing keys, on loopback. Google's own libraries talk to it. */
export async function startTestGoogle() {
  const sales = new Map<string, Sale>();
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

  const app = fastify();
  app.get('/certs', () => ({ 'test-key': publicKey.export({ type: 'spki', format: 'pem' }) }));
  app.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, ({ params }, reply) => {
    const sale = sales.get(params.token);
    const failure = failureOf(sale, params.packageName);
    if (!failure) return asSubscription(sale);

    const { status, reason } = failure;
    return reply.code(status).send({ error: { code: status, message: reason, errors: [{ reason }] } });
  });
  app.post(`${PURCHASES_PATH}/subscriptions/:productId/tokens/:call`, ({ params }, reply) => {
    sales.get(params.call.replace(/:acknowledge$/, '')).isAcknowledged = true;
    return reply.code(204).send();
  });
  const rootUrl = await app.listen({ host: '127.0.0.1', port: 0 });

  const auth = new OAuth2Client({ credentials: { access_token: 'test' } });
  return {
    close: () => app.close(),

    /** Our verifier, pointed here. */
    store: googleStore({
      publisher: androidpublisher({ version: 'v3', auth, rootUrl, retry: false }),
      packageName: PACKAGE_NAME,
      idTokens: new OAuth2Client({ endpoints: { oauth2FederatedSignonPemCertsUrl: `${rootUrl}/certs` } }),
      pushAudience: PUSH_AUDIENCE,
      pushAccount: PUSH_ACCOUNT,
    }),

    /** Gives the purchase token. */
    sell(sale: Sale) {
      const token = `token.${randomUUID()}`;
      sales.set(token, sale);
      return token;
    },
    change: (token: string, changes: Partial<Sale>) => Object.assign(sales.get(token), changes),
    isAcknowledged: (token: string) => sales.get(token)?.isAcknowledged ?? false,

    /** A request as Pub/Sub pushes it. */
    async push(notification: object, { claims = {}, key = privateKey } = {}) {
      const ours = {
        iss: 'https://accounts.google.com',
        aud: PUSH_AUDIENCE,
        email: PUSH_ACCOUNT,
        email_verified: true,
      };
      const nowSeconds = Math.floor(Date.now() / 1000);
      const idToken = await new SignJWT({ ...ours, iat: nowSeconds, exp: nowSeconds + 3600, ...claims })
        .setProtectedHeader({ alg: 'RS256', kid: 'test-key' })
        .sign(key);

      const data = btoa(JSON.stringify({ version: '1.0', packageName: PACKAGE_NAME, ...notification }));
      return { headers: { authorization: `Bearer ${idToken}` }, body: { message: { data, messageId: randomUUID() } } };
    },
  };
}
