import type { OAuth2Client } from 'google-auth-library';
import { z } from 'zod';
import { readSubscription, type PlayApp } from './google-subscription.ts';
import type { Store } from './store.ts';

export type GoogleOptions = PlayApp & {
  /** Checks the token that Pub/Sub sends with each push. */
  idTokens: OAuth2Client;
  pushAudience: string;
  pushAccount: string;
};

const GOOGLE_ISSUERS = ['accounts.google.com', 'https://accounts.google.com'];

const pushSchema = z.object({ message: z.object({ data: z.string() }) });

const aboutPurchaseSchema = z.object({ purchaseToken: z.string() }).optional();
const notificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: aboutPurchaseSchema,
  voidedPurchaseNotification: aboutPurchaseSchema,
});

export function googleStore(options: GoogleOptions): Store {
  return {
    verifyProof: (token) => readSubscription(options, token),

    // A notification only says which token to ask about, so neither its order nor a repeat matters.
    async verifyNotification({ authorization, body }) {
      if (!(await isFromOurPubSub(options, authorization))) return 'invalid';

      const token = purchaseTokenIn(body, options.packageName);
      if (!token) return 'irrelevant';

      const statement = await readSubscription(options, token);
      return statement === 'invalid' ? 'irrelevant' : statement;
    },
  };
}

/** Anyone can have Google sign a token for our audience, so it must name our own service account too. */
async function isFromOurPubSub(options: GoogleOptions, authorization: string | undefined): Promise<boolean> {
  const { idTokens, pushAudience, pushAccount } = options;
  const idToken = authorization?.match(/^Bearer (.+)$/)?.[1];
  if (!idToken) return false;

  // These are the two steps of verifyIdToken, taken apart so that a Google out of reach is not called a forgery.
  const { certs } = await idTokens.getFederatedSignonCertsAsync();
  try {
    const ticket = await idTokens.verifySignedJwtWithCertsAsync(idToken, certs, pushAudience, GOOGLE_ISSUERS);
    const claims = ticket.getPayload();
    return claims?.email === pushAccount && claims.email_verified === true;
  } catch {
    return false;
  }
}

function purchaseTokenIn(body: unknown, packageName: string): string | undefined {
  try {
    const json = Buffer.from(pushSchema.parse(body).message.data, 'base64').toString();
    const notification = notificationSchema.parse(JSON.parse(json));
    if (notification.packageName !== packageName) return undefined;
    return (notification.subscriptionNotification ?? notification.voidedPurchaseNotification)?.purchaseToken;
  } catch {
    // Some other message on the topic. Refusing it would have Pub/Sub send it again for days.
    return undefined;
  }
}
