import { accountSchema, type Account } from '@journal/domain/api/auth';
import { familySchema, type Family } from '@journal/domain/api/families';
import { z } from 'zod';
import type { SecureStore } from '../ports/storage.ts';
import { createApi, type Api, type LockOut } from './api.ts';
import { send, type HttpServices } from './http.ts';

const SECURE_KEY = 'signIn';

const savedSignInSchema = z.object({
  account: accountSchema,
  refreshToken: z.string(),
  family: familySchema.nullable(),
});
export type SavedSignIn = z.infer<typeof savedSignInSchema>;

export type SignInServices = HttpServices & { secureStore: SecureStore };

/** One account's sign-in on this phone, kept in secure storage so that the app opens with no network. */
export type SignIn = {
  account: Account;
  api: Api;
  saveFamily: (family: Family | null) => Promise<void>;
  forget: () => Promise<void>;
  revoke: () => Promise<void>;
};

export async function readSavedSignIn(secureStore: SecureStore): Promise<SavedSignIn | undefined> {
  const text = await secureStore.get(SECURE_KEY);
  return text === null ? undefined : savedSignInSchema.parse(JSON.parse(text));
}

export function createSignIn(
  services: SignInServices,
  { accessToken, ...initial }: SavedSignIn & { accessToken?: string },
  onLockedOut: (reason: LockOut) => void,
): SignIn {
  let saved = initial;
  // A request that is still in flight at sign-out must not touch the sign-in that comes next.
  let isForgotten = false;

  async function save(changes: Partial<SavedSignIn>): Promise<void> {
    saved = { ...saved, ...changes };
    if (!isForgotten) await services.secureStore.set(SECURE_KEY, JSON.stringify(saved));
  }

  const api = createApi(services, {
    accessToken,
    refreshToken: saved.refreshToken,
    saveRefreshToken: (refreshToken) => save({ refreshToken }),
    onLockedOut(reason) {
      if (!isForgotten) onLockedOut(reason);
    },
  });

  return {
    account: saved.account,
    api,
    saveFamily: (family) => save({ family }),
    forget() {
      isForgotten = true;
      return services.secureStore.remove(SECURE_KEY);
    },
    revoke() {
      const body = { refreshToken: saved.refreshToken };
      return send(services, { method: 'POST', path: '/auth/sign-out', body, reply: z.undefined() });
    },
  };
}
