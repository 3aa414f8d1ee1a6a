import { androidpublisher } from '@googleapis/androidpublisher';
import { JWT, OAuth2Client } from 'google-auth-library';
import { appleStore } from './apple-store.ts';
import { googleStore } from './google-store.ts';
import type { AppleSettings, GoogleSettings, StoreSettings } from './settings.ts';
import type { Store, Stores } from './store.ts';

const GOOGLE_TIMEOUT_MS = 8_000;

/** The real stores. */
export function appStores({ apple, google }: StoreSettings): Stores {
  return { apple: apple && connectToApple(apple), google: google && connectToGoogle(google) };
}

function connectToApple(settings: AppleSettings): Store {
  return appleStore({
    bundleId: settings.APPLE_BUNDLE_ID,
    appAppleId: settings.APPLE_APP_ID,
    rootCertificates: settings.APPLE_ROOT_CERTIFICATE_FILES,
    acceptsSandbox: settings.APPLE_ACCEPT_SANDBOX,
    checksRevocation: true,
  });
}

function connectToGoogle(settings: GoogleSettings): Store {
  const key = settings.GOOGLE_PLAY_KEY_FILE;
  const transporterOptions = { timeout: GOOGLE_TIMEOUT_MS };
  const auth = new JWT({
    email: key.client_email,
    key: key.private_key,
    scopes: 'https://www.googleapis.com/auth/androidpublisher',
    transporterOptions,
  });

  return googleStore({
    publisher: androidpublisher({ version: 'v3', auth }),
    packageName: settings.GOOGLE_PLAY_PACKAGE_NAME,
    idTokens: new OAuth2Client({ transporterOptions }),
    pushAudience: settings.GOOGLE_PLAY_PUSH_AUDIENCE,
    pushAccount: settings.GOOGLE_PLAY_PUSH_ACCOUNT,
  });
}
